import { ApiError, MAX_GROUP_MEMBERS } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { assertGroupOwner, runAsMember } from '../memberships/membership-access';
import { listMemberIds, publishConversationChange } from '../memberships/membership-repository';
import { addSystemMessage } from '../messages/system-messages';
import { insertMembers, prepareInvitees } from './invitees';

/** Adds users to a group. Skips current members and, silently, users with a block either way. */
export async function addMembers(
  context: ServerContext,
  conversationId: string,
  ownerId: string,
  requestedIds: string[],
): Promise<void> {
  const invitees = await prepareInvitees(context, ownerId, requestedIds);

  // The conversation's lock serializes concurrent requests, so memberCount cannot exceed the limit.
  await runAsMember(context.database, conversationId, ownerId, async (transaction, owner) => {
    assertGroupOwner(owner);
    const memberIds = await listMemberIds(transaction, conversationId);
    const newMembers = invitees.filter(
      ({ userId, isBlocked }) => !isBlocked && !memberIds.includes(userId),
    );
    if (newMembers.length === 0) return;

    const memberCount = memberIds.length + newMembers.length;
    if (memberCount > MAX_GROUP_MEMBERS) {
      throw new ApiError(
        'group_full',
        `conversationId=${conversationId} would have ${memberCount} members; the limit is ${MAX_GROUP_MEMBERS}`,
      );
    }

    await insertMembers(transaction, owner, newMembers);
    await publishConversationChange(transaction, conversationId);
    const userIds = newMembers.map((member) => member.userId);
    await addSystemMessage(
      transaction,
      owner,
      { type: 'members_added', userIds },
      context.clock.now(),
    );
  });
}
