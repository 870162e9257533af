import type { CurrentCall } from '@all-one/client';
import { listPeerStatuses, type ParticipantStatus } from './call-participants';

export type CallStatus =
  'incoming' | 'calling' | 'ringing' | 'connecting' | 'live' | 'reconnecting' | 'ended';

const CONNECTED_STATUSES: ParticipantStatus[] = ['muted', 'speaking', 'silent'];

/** A call is `live` while this device and at least one other participant are connected. */
export function getCallStatus(currentCall: CurrentCall, currentUserId: string): CallStatus {
  const { call, phase } = currentCall;
  if (phase === 'ended' || phase === 'reconnecting') return phase;
  if (!call) return 'calling';

  const otherStatuses = listPeerStatuses(currentCall, currentUserId);
  if (otherStatuses.every((status) => status === 'ringing')) {
    return phase === 'connecting' ? 'calling' : 'ringing';
  }
  if (phase === 'connecting') return 'connecting';
  if (otherStatuses.some((status) => CONNECTED_STATUSES.includes(status))) return 'live';
  return otherStatuses.includes('reconnecting') ? 'reconnecting' : 'connecting';
}
