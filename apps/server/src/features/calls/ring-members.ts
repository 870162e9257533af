import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import { type RawBuilder, sql } from 'kysely';
import { addMilliseconds } from '../../infrastructure/clock';
import { matchAnyId, type Transaction } from '../../infrastructure/database/database';
import { buildBlockCondition } from '../contacts/block-service';
import { pushRingStart } from './call-push';
import { type CallRow, saveParticipant } from './call-repository';

// A silenced or hidden call does not occupy its invitee.
const IS_BUSY = sql<boolean>`EXISTS (
  SELECT FROM call_participants
  WHERE call_participants.user_id = memberships.user_id
    AND (state = 'joined' OR (state = 'ringing' AND NOT is_silenced AND NOT is_hidden))
)`;

function buildSilenceCondition(inviterId: string): RawBuilder<boolean> {
  return sql`is_muted OR NOT has_call_notifications OR (
    is_silencing_unknown_callers
    AND NOT EXISTS (SELECT FROM contacts WHERE owner_id = users.id AND contact_id = ${inviterId})
  )`;
}

/** Rings those of `userIds` who are members. A member who is in another call becomes `busy`. */
export async function ringMembers(
  transaction: Transaction,
  call: CallRow,
  inviterId: string,
  userIds: string[],
  now: Date,
): Promise<void> {
  const members = await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([
      'userId',
      buildSilenceCondition(inviterId).as('isSilenced'),
      IS_BUSY.as('isBusy'),
      buildBlockCondition(inviterId, sql.ref('memberships.userId')).as('isBlocked'),
    ])
    .where('conversationId', '=', call.conversationId)
    .where('userId', '=', matchAnyId(userIds))
    .execute();

  for (const { userId, isSilenced, isBusy, isBlocked } of members) {
    // Under a block the call always seems to ring, so the inviter learns nothing.
    const isRinging = isBlocked || !isBusy;
    await saveParticipant(transaction, {
      callId: call.id,
      userId,
      inviterId,
      state: isRinging ? 'ringing' : 'busy',
      deviceId: null,
      deadlineAt: isRinging ? addMilliseconds(now, CALL_RING_TIMEOUT_MS) : null,
      hasEnteredRoom: false,
      isSilenced,
      isHidden: isBlocked,
    });
  }
  await pushRingStart(transaction, call.id, userIds);
}
