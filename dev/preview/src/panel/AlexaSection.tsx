import type { ReactElement } from 'react';
import useSWR from 'swr';
import { emitDeviceEvent } from '../device-events';
import { getSpokenPhrase, setSpokenPhrase } from '../spoken-phrase';
import { Switch } from './Switch';

interface FakeAlexaState {
  isUnavailable: boolean;
  phrases: string[];
}

/** Controls the fake of Amazon, which all devices share. */
export function AlexaSection({ controlUrl }: { controlUrl: string }): ReactElement | null {
  const url = `${controlUrl}/alexa`;
  const { data: state, mutate } = useSWR(url, async () => {
    const response = await fetch(url);
    return (await response.json()) as FakeAlexaState;
  });

  async function setUnavailable(isUnavailable: boolean): Promise<void> {
    const headers = { 'content-type': 'application/json' };
    await fetch(url, { method: 'PATCH', headers, body: JSON.stringify({ isUnavailable }) });
    await mutate();
  }

  async function revokeLinks(): Promise<void> {
    await fetch(`${url}/grants`, { method: 'DELETE' });
    emitDeviceEvent('activity', 'Revoked all Alexa links');
  }

  if (!state) return null;
  return (
    <section id="alexa">
      <h2>Alexa</h2>
      <div className="card">
        <label className="row">
          Say
          <select
            aria-label="Phrase spoken"
            defaultValue={getSpokenPhrase()}
            onChange={(event) => setSpokenPhrase(event.target.value)}
          >
            <option value="">Use the microphone</option>
            {state.phrases.map((phrase) => (
              <option key={phrase}>{phrase}</option>
            ))}
          </select>
        </label>
        <div className="row note">Choose a phrase, then hold the talk button for two seconds.</div>
        <Switch
          label="Alexa unavailable"
          isOn={state.isUnavailable}
          onChange={(isOn) => void setUnavailable(isOn)}
        />
        <div className="row">
          <span className="note">The next request finds the link expired.</span>
          <button onClick={() => void revokeLinks()}>Revoke link</button>
        </div>
      </div>
    </section>
  );
}
