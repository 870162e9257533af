import type { ReactElement } from 'react';
import { usePolledJson } from './use-polled-json';

const POLL_INTERVAL_MS = 1000;
const MAX_CODE_COUNT = 3;

interface SignInCode {
  email: string;
  code: string;
  receivedAt: string;
}

export function SignInCodeList({ controlUrl }: { controlUrl: string }): ReactElement {
  const { data: codes = [], error } = usePolledJson<SignInCode[]>(
    `${controlUrl}/sign-in-codes`,
    POLL_INTERVAL_MS,
  );
  return (
    <section>
      <h2>Sign-in codes</h2>
      <ul className="card" aria-label="Sign-in codes">
        {error && <li className="row note">Can't reach {controlUrl}</li>}
        {!error && codes.length === 0 && <li className="row note">Emailed codes appear here.</li>}
        {codes.slice(0, MAX_CODE_COUNT).map(({ email, code, receivedAt }) => (
          <li key={`${receivedAt} ${code}`} className="row">
            <div>
              <code>{code}</code>
              <div className="note">
                {email} · {new Date(receivedAt).toLocaleTimeString()}
              </div>
            </div>
            <button onClick={() => void navigator.clipboard.writeText(code)}>Copy</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
