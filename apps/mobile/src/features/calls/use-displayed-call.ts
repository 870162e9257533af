import type { CurrentCall } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { useSyncExternalStore } from 'react';
import { useDebounce } from 'use-debounce';
import { useSession } from '../../session/use-session';
import { useConversation } from '../conversations/use-conversation';
import { getCallStatus, type CallStatus } from './call-status';
import {
  getDisplayedCurrentCall,
  getDisplayedIncomingCall,
  type DisplayedCall,
} from './displayed-call';
import { useCallConversationId, useCurrentCall, useIncomingCall } from './use-device-call';

const RECONNECTING_DELAY_MS = 500;
/** Shorter than a second, so that a late timer never skips one. */
const CLOCK_INTERVAL_MS = 250;

/** Returns null while the call's conversation is being read. */
export function useDisplayedCall(): DisplayedCall | null {
  const { userId: currentUserId } = useSession();
  const incomingCall = useIncomingCall();
  const currentCall = useCurrentCall();
  const status = useCallStatus(currentCall);
  const durationSeconds = useElapsedSeconds(currentCall?.call?.answeredAt);
  const { data: conversation = null, isLoading } = useConversation(useCallConversationId());

  if (isLoading) return null;
  const context = { conversation, currentUserId };
  if (incomingCall) return getDisplayedIncomingCall(incomingCall, context);
  return currentCall && getDisplayedCurrentCall(currentCall, context, status, durationSeconds);
}

/** Delays `reconnecting`, because a peer who hangs up leaves the room just before the call ends. */
function useCallStatus(currentCall: CurrentCall | null): CallStatus {
  const { userId } = useSession();
  const status = currentCall ? getCallStatus(currentCall, userId) : 'connecting';
  const [debouncedStatus] = useDebounce(status, RECONNECTING_DELAY_MS);
  return status === 'reconnecting' ? debouncedStatus : status;
}

function useElapsedSeconds(startedAt: string | null | undefined): number {
  const { serverClock } = useSession();
  return useSyncExternalStore(subscribeToClock, () => {
    const elapsedMs = startedAt ? serverClock.now() - Date.parse(startedAt) : 0;
    return Math.max(Math.floor(elapsedMs / SECOND_MS), 0);
  });
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}
