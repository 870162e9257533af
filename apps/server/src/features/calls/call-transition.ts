import type { Call, CallEndReason, CallParticipant } from '@all-one/protocol';

export type CallTransition = { state: 'live' } | { state: 'ended'; endReason: CallEndReason };

function getUnansweredReason(participants: CallParticipant[]): CallEndReason {
  const inviteeStates = participants
    .filter(({ state }) => state !== 'joined')
    .map(({ state }) => state);
  if (inviteeStates.length === 0 || inviteeStates.includes('missed')) return 'missed';
  return inviteeStates.includes('declined') ? 'declined' : 'busy';
}

/** The call state machine: a call's state follows from its participants'. Null means no change. */
export function getCallTransition(
  state: Call['state'],
  participants: CallParticipant[],
): CallTransition | null {
  const joinedCount = participants.filter((participant) => participant.state === 'joined').length;
  const isAnyoneRinging = participants.some((participant) => participant.state === 'ringing');

  if (joinedCount >= 2) return state === 'ringing' ? { state: 'live' } : null;
  if (joinedCount === 1 && isAnyoneRinging) return null;
  if (state === 'live') return { state: 'ended', endReason: 'completed' };
  return {
    state: 'ended',
    endReason: joinedCount === 0 ? 'cancelled' : getUnansweredReason(participants),
  };
}
