import type { ReactElement } from 'react';
import type {
  DeskPhoneAction,
  DeskPhoneFields,
  DeskPhoneState,
} from '../../../desk-phone/desk-phone-state';
import { DeskPhoneForm } from './DeskPhoneForm';
import { usePolledJson } from './use-polled-json';
import './desk-phone.css';

const POLL_INTERVAL_MS = 300;

export function DeskPhoneSection({ controlUrl }: { controlUrl: string }): ReactElement {
  const url = `${controlUrl}/desk-phone`;
  const { data: state, error, mutate } = usePolledJson<DeskPhoneState>(url, POLL_INTERVAL_MS);

  function runAction(action: DeskPhoneAction, fields: DeskPhoneFields): void {
    const body = new Blob([JSON.stringify(fields)], { type: 'application/json' });
    // If the control server is unreachable, the next poll shows that.
    fetch(`${url}/${action}`, { method: 'POST', body }).then(() => mutate(), console.error);
  }

  return (
    <section id="desk-phone" aria-label="Desk phone" className="desk-phone">
      <h2>Desk phone</h2>
      {error && <p className="card row note">Can't reach {controlUrl}</p>}
      {state && !error && <DeskPhoneForm state={state} onAction={runAction} />}
    </section>
  );
}
