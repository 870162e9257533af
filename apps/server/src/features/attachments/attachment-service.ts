import { ApiError, type Attachment, type AttachmentPurpose, HOUR_MS } from '@all-one/protocol';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Database } from '../../infrastructure/database/database';
import { addJob } from '../../infrastructure/jobs';
import type { ServerContext } from '../../infrastructure/server-context';
import { writeAttachmentFiles } from './attachment-files';
import { releaseAttachments } from './attachment-references';
import { processImage } from './process-image';

export const UNUSED_UPLOAD_TTL_MS = HOUR_MS;
export const ATTACHMENT_COLUMNS = ['attachments.id', 'width', 'height', 'thumbhash'] as const;

export async function createImageAttachment(
  { clock, database, storage }: ServerContext,
  ownerId: string,
  content: Buffer,
  purpose: AttachmentPurpose,
): Promise<Attachment> {
  const { files, ...properties } = await processImage(content, purpose);

  // The row and its cleanup job come first, so that a crash cannot leave files that nothing tracks.
  const attachment = await database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('attachments')
      .values({ ...properties, ownerId })
      .returning(ATTACHMENT_COLUMNS)
      .executeTakeFirstOrThrow();
    const runAt = addMilliseconds(clock.now(), UNUSED_UPLOAD_TTL_MS);
    await addJob(transaction, 'deleteUnusedUpload', { attachmentId: row.id }, runAt);
    return row;
  });
  await writeAttachmentFiles(storage, attachment.id, files);
  return attachment;
}

/** The access check for using an attachment: only its uploader may attach it to something. */
export function getAttachmentForOwner(
  database: Database,
  attachmentId: string,
  ownerId: string,
): Promise<Attachment> {
  return database
    .selectFrom('attachments')
    .select(ATTACHMENT_COLUMNS)
    .where('id', '=', attachmentId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(
      () => new ApiError('attachment_not_found', `The caller has no attachmentId=${attachmentId}`),
    );
}

export function deleteUnusedUpload(database: Database, attachmentId: string): Promise<void> {
  return database
    .transaction()
    .execute((transaction) => releaseAttachments(transaction, [attachmentId]));
}
