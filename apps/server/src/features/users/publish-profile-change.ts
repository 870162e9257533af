import { type Database, matchAnyId } from '../../infrastructure/database/database';
import { publishEvents, publishFrame } from '../../infrastructure/events/publish-event';

/** Lists the conversations that the user is or was a member of. */
export async function listPastAndPresentConversationIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('conversationId')
    .where('userId', '=', userId)
    .union(
      database.selectFrom('formerMembers').select('conversationId').where('userId', '=', userId),
    )
    .execute();
  return rows.map((row) => row.conversationId);
}

async function notifyConversations(database: Database, userId: string): Promise<void> {
  const conversationIds = await listPastAndPresentConversationIds(database, userId);
  const rows = await database
    .selectFrom('memberships')
    .select(({ fn }) => ['conversationId', fn.agg<string[]>('array_agg', ['userId']).as('userIds')])
    .where('conversationId', '=', matchAnyId(conversationIds))
    .groupBy('conversationId')
    .execute();
  await publishEvents(
    database,
    rows.map(({ conversationId, userIds }) => ({
      type: 'frame',
      userIds,
      frame: { type: 'conversation.changed', conversationId },
    })),
  );
}

async function notifyContactLists(database: Database, userId: string): Promise<void> {
  const rows = await database
    .selectFrom('contacts')
    .select('ownerId')
    .where('contactId', '=', userId)
    .union(
      database.selectFrom('blocks').select('blockerId as ownerId').where('blockedId', '=', userId),
    )
    .execute();
  const ownerIds = rows.map((row) => row.ownerId);
  await publishFrame(database, ownerIds, { type: 'contacts.changed' });
}

/** Tells clients to fetch each resource that contains the user's profile. */
export async function publishProfileChange(database: Database, userId: string): Promise<void> {
  await notifyConversations(database, userId);
  await notifyContactLists(database, userId);
}
