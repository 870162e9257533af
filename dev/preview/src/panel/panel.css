.panel header {
  position: sticky;
  top: 0;
  z-index: 1;
  margin-bottom: -8px;
  padding-bottom: 8px;
  background: var(--page);
}

.panel .section-links {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 8px;
}

.panel .section-links a {
  flex: auto;
  padding: 3px 8px;
  border-radius: 13px;
  background: var(--card);
  font-size: 12px;
  text-align: center;
}

.panel h1 {
  margin: 8px 14px 0;
  font:
    22px/28px Inter_700Bold,
    sans-serif;
}

.panel h2 {
  margin: 0 14px 6px;
  color: var(--secondary-text);
  font:
    13px/18px Inter_600SemiBold,
    sans-serif;
}

.panel .card {
  margin: 0;
  padding: 0;
  border-radius: 14px;
  background: var(--card);
}

.panel .card > * + * {
  border-top: 1px solid var(--separator);
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 14px;
  overflow-wrap: anywhere;
}

.panel .row.wrapping {
  flex-wrap: wrap;
  justify-content: start;
}

.panel .row.position {
  align-items: end;
}

.panel .row.position input {
  box-sizing: border-box;
  width: 100%;
  padding-inline: 6px;
  appearance: textfield;
}

.panel .note {
  color: var(--secondary-text);
  font-size: 12px;
}

.panel code {
  font:
    18px/24px Inter_600SemiBold,
    monospace;
  letter-spacing: 2px;
}

.panel a {
  color: var(--accent);
  text-decoration: none;
}

.panel summary {
  padding: 10px 14px;
  cursor: pointer;
  overflow-wrap: anywhere;
}

.panel .story-links {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0 14px 12px;
}

.panel button,
.panel .story-links a {
  flex: none;
  padding: 6px 12px;
  border: 0;
  border-radius: 9px;
  background: var(--accent-tint);
  color: var(--accent);
  font:
    13px/20px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}

.panel button:active,
.panel .story-links a[aria-current='true'] {
  background: var(--accent-fill);
  color: white;
}

.panel [type='text'] {
  flex: 1;
  min-width: 0;
}

.panel [type='text'],
.panel [type='number'],
.panel select {
  padding: 6px 10px;
  border: 0;
  border-radius: 9px;
  background: var(--input);
  font: inherit;
}

.panel [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, white 9.5px, transparent 10.5px) left / 24px no-repeat #8d93a5;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: var(--accent-fill);
  background-position: right;
}
