import { ApiError } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import {
  assertGroupOwner,
  findMembership,
  type Membership,
  runAsMember,
} from '../memberships/membership-access';
import {
  listMemberIds,
  publishConversationChange,
  updateMembershipRow,
} from '../memberships/membership-repository';
import { addSystemMessage } from '../messages/system-messages';
import { deleteConversation } from './conversation-repository';

/** Passes ownership to the longest-standing member. Deletes a conversation that has no member left. */
async function endMembership(
  transaction: Transaction,
  membership: Membership,
  now: Date,
): Promise<void> {
  const { conversationId, userId } = membership;
  const memberIds = await listMemberIds(transaction, conversationId);
  await publishConversationChange(transaction, conversationId, memberIds);
  await publishEvents(transaction, [{ type: 'roomAccessChanged', userIds: [userId] }]);

  const successorId = memberIds.find((memberId) => memberId !== userId);
  if (!successorId) return deleteConversation(transaction, conversationId);
  if (membership.role === 'owner') {
    await updateMembershipRow(
      transaction,
      { conversationId, userId: successorId },
      { role: 'owner' },
    );
    await addSystemMessage(
      transaction,
      membership,
      { type: 'owner_changed', userId: successorId },
      now,
    );
  }

  await transaction
    .deleteFrom('memberships')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
  const leftSequence = transaction
    .selectFrom('conversations')
    .select('revision')
    .where('id', '=', conversationId);
  await transaction
    .insertInto('formerMembers')
    .values({ conversationId, userId, leftSequence })
    .execute();
}

/** Removes a user from a locked conversation at their own request. */
export async function leaveConversation(
  transaction: Transaction,
  membership: Membership,
  now: Date,
): Promise<void> {
  if (membership.type === 'group') {
    await addSystemMessage(transaction, membership, { type: 'member_left' }, now);
  }
  await endMembership(transaction, membership, now);
}

/** Any member of a group can remove themselves. Only the owner can remove others. */
export function removeMember(
  { clock, database }: ServerContext,
  conversationId: string,
  callerId: string,
  userId: string,
): Promise<void> {
  return runAsMember(database, conversationId, callerId, async (transaction, caller) => {
    if (caller.type !== 'group') {
      throw new ApiError('forbidden', `conversationId=${conversationId} has type=${caller.type}`);
    }
    if (userId === callerId) return leaveConversation(transaction, caller, clock.now());

    assertGroupOwner(caller);
    const membership = await findMembership(transaction, conversationId, userId);
    if (!membership) return;
    await addSystemMessage(transaction, caller, { type: 'member_removed', userId }, clock.now());
    await endMembership(transaction, membership, clock.now());
  });
}
