import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishEvents } from '../../infrastructure/events/publish-event';
import { deleteConversation } from '../conversations/conversation-repository';
import { createAssistantConversation } from '../conversations/create-conversation';
import { lockConversation } from '../memberships/membership-access';
import { publishConversationChange } from '../memberships/membership-repository';
import { lockUserForUpdate } from '../users/user-repository';
import { publishStatusChange } from './assistant-status';
import { type AssistantLink, findLink, updateLink } from './link-repository';

type Grant = Pick<AssistantLink, 'authorizationId' | 'refreshTokenEncrypted' | 'linkedAt'>;

/** Creates the link with its conversation. Reconnecting keeps the conversation. */
export async function saveLink(
  transaction: Transaction,
  userId: string,
  grant: Grant,
): Promise<void> {
  // The user's row lock orders linking with disconnecting and with account deletion.
  await lockUserForUpdate(transaction, userId);
  const link = await findLink(transaction, userId);
  if (link) return updateLink(transaction, link, { ...grant, registration: null });

  const conversationId = await createAssistantConversation(transaction, userId, grant.linkedAt);
  await transaction
    .insertInto('assistantLinks')
    .values({ ...grant, userId, conversationId })
    .execute();
}

/** Erases the refresh token. The conversation remains. */
export function expireLink(database: Database, link: AssistantLink): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await updateLink(transaction, link, { refreshTokenEncrypted: null });
    await publishStatusChange(transaction, link.userId);
  });
}

/** Deletes the link, its conversation and any authorization. The user's row must be locked. */
export async function deleteAssistantData(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('assistantAuthorizations').where('userId', '=', userId).execute();
  const link = await findLink(transaction, userId);
  if (!link) return;

  await lockConversation(transaction, link.conversationId);
  // The deletion cascades to the link and its requests.
  await deleteConversation(transaction, link.conversationId);
  await publishConversationChange(transaction, link.conversationId, [userId]);
  await publishEvents(transaction, [{ type: 'assistantLinkChanged', userId }]);
}

export function disconnectAssistant(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUserForUpdate(transaction, userId);
    await deleteAssistantData(transaction, userId);
    await publishStatusChange(transaction, userId);
  });
}
