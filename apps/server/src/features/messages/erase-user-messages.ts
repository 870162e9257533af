import { sql } from 'kysely';
import { matchAnyId, type Transaction } from '../../infrastructure/database/database';
import { releaseAttachments } from '../attachments/attachment-references';
import { getTombstoneValues } from './tombstone';

async function deleteSentMessages(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('messages')
    .select(['id', 'attachmentId'])
    .where('conversationId', '=', conversationId)
    .where('senderId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  const ids = rows.map((row) => row.id);
  await transaction
    .updateTable('messages')
    .set(getTombstoneValues(now))
    .where('id', '=', matchAnyId(ids))
    .execute();
  await releaseAttachments(
    transaction,
    rows.map((row) => row.attachmentId),
  );
  return ids;
}

async function removeReactions(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<string[]> {
  const variables = JSON.stringify({ userId });
  const rows = await transaction
    .updateTable('messages')
    .set({
      reactions: sql`jsonb_path_query_array(reactions, '$[*] ? (@.userId != $userId)', ${variables})`,
    })
    .where('conversationId', '=', conversationId)
    .where(sql<boolean>`reactions @> ${JSON.stringify([{ userId }])}`)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Gives each message a revision of its own, because a catch-up page can end after any of them. */
async function assignNewRevisions(
  transaction: Transaction,
  conversationId: string,
  messageIds: string[],
): Promise<void> {
  await sql`
    WITH counter AS (
      UPDATE conversations SET revision = revision + ${messageIds.length}
      WHERE id = ${conversationId} RETURNING revision
    )
    UPDATE messages SET revision = counter.revision - changed.position + 1
    FROM counter, unnest(${messageIds}::uuid[]) WITH ORDINALITY AS changed (id, position)
    WHERE messages.id = changed.id
  `.execute(transaction);
}

/**
 * Deletes a user's messages and reactions in a locked conversation. Publishes no event per
 * message: clients catch up when the caller publishes the conversation's change.
 */
export async function eraseUserMessages(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<void> {
  const deletedIds = await deleteSentMessages(transaction, conversationId, userId, now);
  const reactedIds = await removeReactions(transaction, conversationId, userId);
  await assignNewRevisions(transaction, conversationId, [...deletedIds, ...reactedIds]);
}
