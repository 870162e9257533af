import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { emitDeviceEvent, type DeviceEventType } from '../device-events';

interface DeviceEventFormProps {
  type: DeviceEventType;
  label: string;
  submitLabel: string;
}

export function DeviceEventForm({ type, label, submitLabel }: DeviceEventFormProps): ReactElement {
  const [text, setText] = useState('');

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    emitDeviceEvent(type, text);
  }

  return (
    <form className="row" onSubmit={handleSubmit}>
      <input
        type="text"
        required
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button>{submitLabel}</button>
    </form>
  );
}
