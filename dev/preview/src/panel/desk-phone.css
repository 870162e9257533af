.desk-phone {
  min-width: 0;
}

.desk-phone .field-label {
  flex: none;
  width: 76px;
}

.panel .desk-phone button,
.panel .desk-phone select {
  flex: auto;
}

.panel .desk-phone button:disabled {
  background: var(--input);
  color: var(--secondary-text);
  opacity: 0.6;
  cursor: default;
}
