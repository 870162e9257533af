import { type CallEndReason, type CallParticipant, SECOND_MS } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import { publishEvents, publishFrame } from '../../infrastructure/events/publish-event';
import { listMemberIds } from '../memberships/membership-repository';
import { addSystemMessage } from '../messages/system-messages';
import { pushRingEnd } from './call-push';
import {
  type CallRow,
  listParticipants,
  type ParticipantRow,
  updateParticipant,
} from './call-repository';
import { getCallTransition } from './call-transition';

export function isActiveParticipant({ state }: ParticipantRow): boolean {
  return state === 'ringing' || state === 'joined';
}

/** Ends an active participant's part in the call, and removes them from its room. */
export async function endParticipation(
  transaction: Transaction,
  participant: ParticipantRow,
  unansweredState: 'missed' | 'declined' = 'missed',
): Promise<void> {
  const state = participant.state === 'joined' ? 'left' : unansweredState;
  await updateParticipant(transaction, participant, { state, deviceId: null, deadlineAt: null });
  await pushRingEnd(transaction, participant);
  if (state === 'left') {
    await publishEvents(transaction, [
      { type: 'roomAccessChanged', userIds: [participant.userId] },
    ]);
  }
}

async function publishCallChange(
  transaction: Transaction,
  { id: callId, conversationId, source }: CallRow,
  participants: ParticipantRow[],
): Promise<void> {
  const hiddenIds = participants.filter(({ isHidden }) => isHidden).map(({ userId }) => userId);
  const memberIds = conversationId ? await listMemberIds(transaction, conversationId) : [];
  // Tells also those whose membership has ended during the call, so that their phones stop ringing.
  const userIds = new Set([...memberIds, ...participants.map(({ userId }) => userId)]);
  const recipientIds = [...userIds].filter((userId) => !hiddenIds.includes(userId));
  await publishFrame(transaction, recipientIds, { type: 'call.changed', callId });
  if (source === 'sip') {
    await publishEvents(transaction, [{ type: 'sipSessionChanged', sessionId: callId }]);
  }
}

/** Ends the call for everyone, and tells them. Requires the call's lock. */
export async function endCall(
  transaction: Transaction,
  call: CallRow,
  endReason: CallEndReason,
  now: Date,
): Promise<void> {
  const participants = await listParticipants(transaction, call.id);
  for (const participant of participants.filter(isActiveParticipant)) {
    await endParticipation(transaction, participant);
  }
  await transaction
    .updateTable('calls')
    .set({ state: 'ended', endReason, endedAt: now })
    .where('id', '=', call.id)
    .execute();
  await transaction.deleteFrom('rooms').where('id', '=', call.id).execute();

  if (call.conversationId) {
    const durationSeconds =
      call.answeredAt && Math.round((now.getTime() - call.answeredAt.getTime()) / SECOND_MS);
    const initiator = { conversationId: call.conversationId, userId: call.initiatorId };
    const event = { type: 'call_ended', endReason, durationSeconds } as const;
    await addSystemMessage(transaction, initiator, event, now);
  }
  await publishCallChange(transaction, call, participants);
}

/**
 * Applies the state machine after a change to the participants, and tells the members. Requires
 * the call's lock. `hasFailed` makes `failed` the reason if the call ends now.
 */
export async function advanceCall(
  transaction: Transaction,
  call: CallRow,
  now: Date,
  hasFailed = false,
): Promise<void> {
  const participants = await listParticipants(transaction, call.id);
  // A SIP endpoint has no participant row, and stays joined for as long as its call lasts.
  const sipCallers: CallParticipant[] =
    call.source === 'sip' ? [{ userId: call.initiatorId, state: 'joined' }] : [];
  const transition = getCallTransition(call.state, [...sipCallers, ...participants]);
  if (transition?.state === 'ended') {
    return endCall(transaction, call, hasFailed ? 'failed' : transition.endReason, now);
  }
  if (transition?.state === 'live') {
    await transaction
      .updateTable('calls')
      .set({ state: 'live', answeredAt: now })
      .where('id', '=', call.id)
      .execute();
  }
  await publishCallChange(transaction, call, participants);
}
