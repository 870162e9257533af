import type { Database, Transaction } from '../../infrastructure/database/database';
import { addJob } from '../../infrastructure/jobs';
import type { ServerContext } from '../../infrastructure/server-context';
import { deleteAssistantData } from '../assistant/link-service';
import { releaseAttachments } from '../attachments/attachment-references';
import { revokeAllDevices } from '../auth/device-service';
import { eraseUserCalls } from '../calls/erase-user-calls';
import { deleteUserLocations } from '../circles/delete-locations';
import { leaveAllCircles } from '../circles/leave-circle';
import { leaveConversation } from '../conversations/remove-member';
import { findMembership, lockConversation } from '../memberships/membership-access';
import { publishConversationChange } from '../memberships/membership-repository';
import { eraseOlderUserMessages, eraseUserMessages } from '../messages/erase-user-messages';
import { eraseUserSipData } from '../sip-endpoints/erase-user-sip-data';
import {
  listPastAndPresentConversationIds,
  publishProfileChange,
} from '../users/publish-profile-change';
import { lockUserForUpdate } from '../users/user-repository';

const DELETED_USER_VALUES = {
  email: null,
  displayName: null,
  bio: '',
  avatarId: null,
  discoverable: false,
  defaultTtlSeconds: null,
  isDeleted: true,
};

async function deleteRelationships(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .deleteFrom('contacts')
    .where((builder) => builder.or({ ownerId: userId, contactId: userId }))
    .execute();
  await transaction
    .deleteFrom('blocks')
    .where((builder) => builder.or({ blockerId: userId, blockedId: userId }))
    .execute();
  await transaction
    .deleteFrom('reports')
    .where((builder) => builder.or({ reporterId: userId, reportedId: userId }))
    .execute();
}

/** Ends access and erases the profile at once, and queues the deletion of the user's content. */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { email } = await lockUserForUpdate(transaction, userId);
    await transaction
      .updateTable('users')
      .set(DELETED_USER_VALUES)
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    await revokeAllDevices(transaction, userId);
    await deleteAssistantData(transaction, userId);
    await publishProfileChange(transaction, userId);
    await deleteRelationships(transaction, userId);
    await deleteUserLocations(transaction, userId);
    await addJob(transaction, 'deleteAccountContent', { userId });
  });
}

/** Uses many short transactions, so that no conversation stays locked for long. */
export async function deleteAccountContent(
  { clock, database }: ServerContext,
  userId: string,
): Promise<void> {
  await eraseUserSipData(database, userId, clock.now());
  await leaveAllCircles(database, userId);
  for (const conversationId of await listPastAndPresentConversationIds(database, userId)) {
    const newestRange = await eraseOlderUserMessages(database, conversationId, userId, clock.now());
    await database.transaction().execute(async (transaction) => {
      await lockConversation(transaction, conversationId);
      await eraseUserCalls(transaction, conversationId, userId, clock.now());
      await eraseUserMessages(transaction, newestRange, userId, clock.now());
      await publishConversationChange(transaction, conversationId);
      const membership = await findMembership(transaction, conversationId, userId);
      if (membership) await leaveConversation(transaction, membership, clock.now());
    });
  }

  await database.transaction().execute(async (transaction) => {
    const uploads = await transaction
      .selectFrom('attachments')
      .select('id')
      .where('ownerId', '=', userId)
      .execute();
    await releaseAttachments(
      transaction,
      uploads.map((upload) => upload.id),
    );
  });
}
