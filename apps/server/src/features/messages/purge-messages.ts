import { matchAnyId, type Transaction } from '../../infrastructure/database/database';
import { addJob } from '../../infrastructure/jobs';
import { releaseAttachments } from '../attachments/attachment-references';
import { retireMessageIds } from './retired-message-ids';

export const PURGE_BATCH_SIZE = 2000;

/** Deletes messages with their attachments. Leaves no tombstone, and changes no revision. */
export async function purgeMessages(
  transaction: Transaction,
  messages: { id: string; attachmentId: string | null }[],
): Promise<void> {
  if (messages.length === 0) return;
  const ids = messages.map((message) => message.id);
  await transaction.deleteFrom('messages').where('id', '=', matchAnyId(ids)).execute();
  await retireMessageIds(transaction, ids);
  await releaseAttachments(
    transaction,
    messages.map((message) => message.attachmentId),
  );
}

/**
 * Purges one batch of the messages up to `maxSequence`, and queues a job for the rest. The caller
 * must already have hidden them from every member.
 */
export async function purgeHistory(
  transaction: Transaction,
  history: { conversationId: string; maxSequence: number },
): Promise<void> {
  const messages = await transaction
    .selectFrom('messages')
    .select(['id', 'attachmentId'])
    .where('conversationId', '=', history.conversationId)
    .where('sequence', '<=', history.maxSequence)
    .orderBy('sequence')
    .limit(PURGE_BATCH_SIZE)
    .execute();
  await purgeMessages(transaction, messages);
  if (messages.length === PURGE_BATCH_SIZE) await addJob(transaction, 'purgeHistory', history);
}
