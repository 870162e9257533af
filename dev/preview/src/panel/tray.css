.panel .tray {
  display: grid;
  gap: 14px;
  margin: 0;
  padding: 10px 14px;
}

.panel .tray:empty::before {
  content: 'No notifications';
  color: var(--secondary-text);
  font-size: 12px;
}

.panel .tray-entry {
  display: grid;
  gap: 6px;
}

.panel .tray-entry > :is(div, form) {
  display: flex;
  gap: 6px;
}

.panel .tray-entry input {
  width: 0;
}

.panel button.tray-content {
  display: grid;
  padding: 8px 10px;
  background: var(--input);
  color: inherit;
  font: inherit;
  text-align: start;
  overflow-wrap: anywhere;
}

.panel .tray-content strong {
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}
