import type { ReactElement } from 'react';
import useSWR from 'swr';
import type {
  DeskPhoneAction,
  DeskPhoneFields,
  DeskPhoneState,
} from '../../../desk-phone/desk-phone-state';
import { DeskPhoneForm } from './DeskPhoneForm';
import './desk-phone.css';

const POLL_INTERVAL_MS = 300;

export function DeskPhoneSection({ controlUrl }: { controlUrl: string }): ReactElement {
  const url = `${controlUrl}/desk-phone`;
  const {
    data: state,
    error,
    mutate,
  } = useSWR<DeskPhoneState, Error>(url, fetchState, {
    refreshInterval: POLL_INTERVAL_MS,
    refreshWhenOffline: true,
    dedupingInterval: 0,
  });

  function runAction(action: DeskPhoneAction, fields: DeskPhoneFields): void {
    const body = new Blob([JSON.stringify(fields)], { type: 'application/json' });
    // If the control server is unreachable, the next poll shows that.
    fetch(`${url}/${action}`, { method: 'POST', body }).then(() => mutate(), console.error);
  }

  return (
    <section aria-label="Desk phone" className="desk-phone">
      <h2>Desk phone</h2>
      {error && <p className="card row note">Can't reach {controlUrl}</p>}
      {state && !error && <DeskPhoneForm state={state} onAction={runAction} />}
    </section>
  );
}

async function fetchState(url: string): Promise<DeskPhoneState> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
  return (await response.json()) as DeskPhoneState;
}
