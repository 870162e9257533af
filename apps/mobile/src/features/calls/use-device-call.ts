import type { CurrentCall } from '@all-one/client';
import type { Call } from '@all-one/protocol';
import { useSessionValue } from '../../session/use-session-value';

export function useIncomingCall(): Call | null {
  return useSessionValue('currentCallChanged', ({ calls }) => calls.getIncomingCall());
}

export function useCurrentCall(): CurrentCall | null {
  return useSessionValue('currentCallChanged', ({ calls }) => calls.getCurrentCall());
}

export function useHasDeviceCall(): boolean {
  return useSessionValue(
    'currentCallChanged',
    ({ calls }) => (calls.getIncomingCall() ?? calls.getCurrentCall()) !== null,
  );
}

/** The conversation of the incoming call, or else of the current one. A SIP call has none. */
export function useCallConversationId(): string | null {
  return useSessionValue(
    'currentCallChanged',
    ({ calls }) => (calls.getIncomingCall() ?? calls.getCurrentCall())?.conversationId ?? null,
  );
}
