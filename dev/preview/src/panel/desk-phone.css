.desk-phone .field-label {
  width: 76px;
}

.panel .desk-phone button {
  flex: auto;
}

.panel .desk-phone button:disabled {
  background: var(--input);
  color: var(--secondary-text);
  opacity: 0.6;
  cursor: default;
}
