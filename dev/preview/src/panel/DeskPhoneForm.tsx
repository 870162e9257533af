import { useState, type ReactElement, type SyntheticEvent } from 'react';
import type {
  DeskPhoneAction,
  DeskPhoneFields,
  DeskPhoneState,
} from '../../../desk-phone/desk-phone-state';

const MAX_FIELD_LENGTH = 64;
const FIELD_LABELS: [keyof DeskPhoneFields, string][] = [
  ['sipUsername', 'Username'],
  ['password', 'Password'],
  ['dialledNumber', 'Number'],
];

interface DeskPhoneFormProps {
  state: DeskPhoneState;
  onAction: (action: DeskPhoneAction, fields: DeskPhoneFields) => void;
}

export function DeskPhoneForm({ state, onAction }: DeskPhoneFormProps): ReactElement {
  const [fields, setFields] = useState(state.initialFields);

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onAction('dial', fields);
  }

  return (
    <form className="card" onSubmit={handleSubmit}>
      {FIELD_LABELS.map(([name, label]) => (
        <label key={name} className="row">
          <span className="field-label">{label}</span>
          <input
            type="text"
            required
            maxLength={MAX_FIELD_LENGTH}
            spellCheck={false}
            value={fields[name]}
            onChange={(event) => setFields({ ...fields, [name]: event.target.value })}
          />
        </label>
      ))}
      <label className="row">
        <span className="field-label">Speed dial</span>
        <select
          value={fields.dialledNumber}
          onChange={(event) => setFields({ ...fields, dialledNumber: event.target.value })}
        >
          <option value="">Other</option>
          {state.speedDials.map(({ name, phoneNumber }) => (
            <option key={phoneNumber} value={phoneNumber}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        <button
          type="button"
          disabled={state.isInCall}
          onClick={() => onAction('register', fields)}
        >
          Register
        </button>
        <button disabled={state.isInCall}>Dial</button>
        <button
          type="button"
          disabled={!state.isConnected}
          onClick={() => onAction('press-star', fields)}
        >
          *
        </button>
        <button
          type="button"
          disabled={!state.isInCall}
          onClick={() => onAction('hang-up', fields)}
        >
          Hang up
        </button>
      </div>
      <label className="row">
        Status
        <output>{state.statusText}</output>
      </label>
      <label className="row">
        Earpiece
        <output>{state.heardToneHz ? `${state.heardToneHz} Hz` : 'No tone'}</output>
      </label>
      {state.talkKeyText && (
        <label className="row">
          Walkie-talkie
          <output>{state.talkKeyText}</output>
        </label>
      )}
      <div className="row note">
        Sends a {state.sentToneHz} Hz tone. Dial a person's number to ring them, or a group's to
        join its walkie-talkie, where * starts and stops talking.
      </div>
    </form>
  );
}
