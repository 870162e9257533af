import type { CurrentCall } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useSession } from '../../session/use-session';
import { useConversation } from '../conversations/use-conversation';
import { getCallStatus } from './call-status';
import { describeCurrentCall, describeIncomingCall, type DisplayedCall } from './displayed-call';
import { useCurrentCall, useIncomingCall } from './use-device-call';

const RECONNECTING_DELAY_MS = 500;

/** Returns null while the call's conversation is being read. */
export function useDisplayedCall(conversationId: string): DisplayedCall | null {
  const { userId: currentUserId } = useSession();
  const incomingCall = useIncomingCall();
  const currentCall = useDebouncedCurrentCall();
  const nowMs = useServerTime();
  const { data: conversation = null, isLoading } = useConversation(conversationId);

  if (isLoading) return null;
  const context = { conversation, currentUserId };
  if (incomingCall) return describeIncomingCall(incomingCall, context);
  return currentCall && describeCurrentCall(currentCall, context, nowMs);
}

/** Delays "Reconnecting", because a peer who hangs up leaves the room just before the call ends. */
function useDebouncedCurrentCall(): CurrentCall | null {
  const { userId } = useSession();
  const currentCall = useCurrentCall();
  const [debouncedCall] = useDebounce(currentCall, RECONNECTING_DELAY_MS, {
    maxWait: RECONNECTING_DELAY_MS,
  });
  const isReconnecting = currentCall && getCallStatus(currentCall, userId) === 'reconnecting';
  return isReconnecting && debouncedCall ? debouncedCall : currentCall;
}

function useServerTime(): number {
  const { serverClock } = useSession();
  const [nowMs, setNowMs] = useState(() => serverClock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverClock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [serverClock]);
  return nowMs;
}
