import type { SessionProblem } from '@all-one/client';
import { useState, type ReactElement } from 'react';
import { useErrorToast } from '../session/use-error-toast';
import { useSession } from '../session/use-session';
import { useSessionValue } from '../session/use-session-value';
import { Overlay } from '../ui/Overlay';
import { SessionProblemView } from './SessionProblemView';

/** Shows each problem once. After a dismissal, only the connection label reports it. */
export function SessionProblemOverlay(): ReactElement | null {
  const session = useSession();
  const showErrorToast = useErrorToast();
  const problem = useSessionValue('problemChanged', ({ health }) => health.getProblem());
  const [dismissedProblem, setDismissedProblem] = useState<SessionProblem | null>(null);

  if (dismissedProblem && !problem) setDismissedProblem(null);
  if (!problem || problem === dismissedProblem) return null;
  return (
    <Overlay label="Problem" onClose={() => setDismissedProblem(problem)}>
      <SessionProblemView
        problem={problem}
        onRetry={() => session.connection.reconnect()}
        onErase={() => void session.signOut().catch(showErrorToast)}
        onDismiss={() => setDismissedProblem(problem)}
      />
    </Overlay>
  );
}
