import { type RawBuilder, sql } from 'kysely';
import {
  type Database,
  matchAnyId,
  type Transaction,
} from '../../infrastructure/database/database';
import { releaseAttachments } from '../attachments/attachment-references';
import { lockConversation } from '../memberships/membership-access';
import { getTombstoneValues } from './tombstone';

/** The number of sequences that one transaction reads while it holds the conversation's lock. */
export const ERASE_BATCH_SIZE = 1000;

interface MessageRange {
  conversationId: string;
  afterSequence: number;
  /** Without it, the range includes the newest message. */
  maxSequence?: number;
}

function buildRangeCondition({
  conversationId,
  afterSequence,
  maxSequence,
}: MessageRange): RawBuilder<boolean> {
  const condition = sql<boolean>`conversation_id = ${conversationId} AND sequence > ${afterSequence}`;
  return maxSequence === undefined ? condition : sql`${condition} AND sequence <= ${maxSequence}`;
}

async function deleteSentMessages(
  transaction: Transaction,
  range: MessageRange,
  userId: string,
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('messages')
    .select(['id', 'attachmentId'])
    .where(buildRangeCondition(range))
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
  range: MessageRange,
  userId: string,
): Promise<string[]> {
  const variables = JSON.stringify({ userId });
  const rows = await transaction
    .updateTable('messages')
    .set({
      reactions: sql`jsonb_path_query_array(reactions, '$[*] ? (@.userId != $userId)', ${variables})`,
    })
    .where(buildRangeCondition(range))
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
  range: MessageRange,
  userId: string,
  now: Date,
): Promise<void> {
  const deletedIds = await deleteSentMessages(transaction, range, userId, now);
  const reactedIds = await removeReactions(transaction, range, userId);
  const changedIds = [...deletedIds, ...reactedIds];
  if (changedIds.length > 0) {
    await assignNewRevisions(transaction, range.conversationId, changedIds);
  }
}

/**
 * Runs `eraseUserMessages` on each full batch of the conversation, in a transaction of its own.
 * Returns the range that is left.
 */
export async function eraseOlderUserMessages(
  database: Database,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<MessageRange> {
  const conversation = await database
    .selectFrom('conversations')
    .select('revision')
    .where('id', '=', conversationId)
    .executeTakeFirst();

  let afterSequence = 0;
  while (afterSequence + ERASE_BATCH_SIZE <= (conversation?.revision ?? 0)) {
    const range = { conversationId, afterSequence, maxSequence: afterSequence + ERASE_BATCH_SIZE };
    await database.transaction().execute(async (transaction) => {
      await lockConversation(transaction, conversationId);
      await eraseUserMessages(transaction, range, userId, now);
    });
    afterSequence = range.maxSequence;
  }
  return { conversationId, afterSequence };
}
