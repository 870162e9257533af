import { addMilliseconds } from '@all-one/node-service';
import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import { type RawBuilder, sql } from 'kysely';
import { matchAnyId, type Transaction } from '../../infrastructure/database/database';
import { buildBlockCondition } from '../contacts/block-service';
import { pushRingStart } from './call-push';
import { type CallRow, saveParticipant } from './call-repository';

// A silenced or hidden call does not occupy its invitee.
const IS_BUSY = sql<boolean>`EXISTS (
  SELECT FROM call_participants
  WHERE call_participants.user_id = users.id
    AND (state = 'joined' OR (state = 'ringing' AND NOT is_silenced AND NOT is_hidden))
)`;

function buildSilenceCondition(inviterId: string): RawBuilder<boolean> {
  return sql`is_muted IS TRUE OR NOT has_call_notifications OR (
    is_silencing_unknown_callers AND users.id <> ${inviterId}
    AND NOT EXISTS (SELECT FROM contacts WHERE owner_id = users.id AND contact_id = ${inviterId})
  )`;
}

/**
 * Rings those of `userIds` who are members, or all of them if the call has no conversation. A user
 * who is in another call becomes `busy`.
 */
export async function ringMembers(
  transaction: Transaction,
  call: CallRow,
  inviterId: string,
  userIds: string[],
  now: Date,
): Promise<void> {
  const members = await transaction
    .selectFrom('users')
    .leftJoin('memberships', (join) =>
      join.onRef('userId', '=', 'users.id').on('conversationId', '=', call.conversationId),
    )
    .select([
      'users.id as userId',
      buildSilenceCondition(inviterId).as('isSilenced'),
      IS_BUSY.as('isBusy'),
      buildBlockCondition(inviterId, sql.ref('users.id')).as('isBlocked'),
    ])
    .where('users.id', '=', matchAnyId(userIds))
    .where('conversationId', 'is not distinct from', call.conversationId)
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
