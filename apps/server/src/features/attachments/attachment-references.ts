import { sql } from 'kysely';
import {
  type Database,
  matchAnyId,
  type Transaction,
} from '../../infrastructure/database/database';
import { addJob } from '../../infrastructure/jobs';
import { splitIntoChunks } from '../../infrastructure/split-into-chunks';

/** Keeps a job shorter than the job runner's lock timeout, also on remote storage. */
const MAX_ATTACHMENTS_PER_JOB = 100;

// Must name every foreign key to attachments. A forwarded message shares its source's attachment.
const IS_UNREFERENCED = sql<boolean>`
  NOT EXISTS (SELECT FROM messages WHERE attachment_id = attachments.id)
  AND NOT EXISTS (SELECT FROM users WHERE avatar_id = attachments.id)
  AND NOT EXISTS (SELECT FROM conversations WHERE photo_id = attachments.id)`;

export async function isUnusedUpload(
  database: Database,
  attachmentId: string,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('attachments')
    .select('id')
    .where('id', '=', attachmentId)
    .where('ownerId', '=', userId)
    .where(IS_UNREFERENCED)
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * Deletes those of `candidateIds` that nothing refers to, and queues the deletion of their files.
 * Call it in the transaction that removes a reference.
 */
export async function releaseAttachments(
  transaction: Transaction,
  candidateIds: (string | null)[],
): Promise<void> {
  const ids = candidateIds.filter((id) => id !== null);
  if (ids.length === 0) return;

  // Without the lock, two transactions that remove the last two references would each see the other's.
  await transaction
    .selectFrom('attachments')
    .select('id')
    .where('id', '=', matchAnyId(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
  const deletedRows = await transaction
    .deleteFrom('attachments')
    .where('id', '=', matchAnyId(ids))
    .where(IS_UNREFERENCED)
    .returning('id')
    .execute();

  const deletedIds = deletedRows.map((row) => row.id);
  for (const attachmentIds of splitIntoChunks(deletedIds, MAX_ATTACHMENTS_PER_JOB)) {
    await addJob(transaction, 'deleteAttachmentFiles', { attachmentIds });
  }
}
