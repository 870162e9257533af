import { useEffect } from 'react';
import { useSession } from '../../session/use-session';
import { useSessionValue } from '../../session/use-session-value';
import { getCallEnding } from './call-ending';
import { useIncomingCall } from './use-device-call';

const NORMAL_ENDING_TIMEOUT_MS = 1200;
const MINIMIZED_FAILURE_TIMEOUT_MS = 4000;

/** Removes an ended call once it has been shown. On the Call screen, a failure waits for the user. */
export function useEndedCallDismissal(isMinimized: boolean): void {
  const { calls } = useSession();
  const isRinging = useIncomingCall() !== null;
  const endReason = useSessionValue('currentCallChanged', () => calls.getCurrentCall()?.endReason);

  useEffect(() => {
    if (!endReason) return;
    if (isRinging) return calls.dismissEndedCall();

    const isNormal = getCallEnding(endReason).kind === 'normal';
    if (!isNormal && !isMinimized) return;
    const timeoutMs = isNormal ? NORMAL_ENDING_TIMEOUT_MS : MINIMIZED_FAILURE_TIMEOUT_MS;
    const timer = setTimeout(() => calls.dismissEndedCall(), timeoutMs);
    return () => clearTimeout(timer);
  }, [calls, endReason, isMinimized, isRinging]);
}
