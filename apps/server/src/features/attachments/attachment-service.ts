import { addMilliseconds } from '@all-one/node-service';
import {
  ApiError,
  type Attachment,
  type AttachmentKind,
  HOUR_MS,
  type ImagePurpose,
} from '@all-one/protocol';
import { type Insertable, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { addJob } from '../../infrastructure/jobs';
import type { ServerContext } from '../../infrastructure/server-context';
import { type AttachmentFiles, writeAttachmentFiles } from './attachment-files';
import { releaseAttachments } from './attachment-references';
import { processImage } from './process-image';
import type { AudioSummary } from './voice/pcm-audio';
import { processVoice } from './voice/process-voice';
import type { VoiceSource } from './voice/voice-source';

export const UNUSED_UPLOAD_TTL_MS = HOUR_MS;

const CONTENT_TYPES = { image: 'image/jpeg', voice: 'audio/mp4', mp3: 'audio/mpeg' };

/** A row of `attachments` in its wire format: without the columns of the other kind. */
export const ATTACHMENT_JSON = sql<Attachment>`json_strip_nulls(json_build_object(
  'id', attachments.id, 'width', width, 'height', height, 'thumbhash', thumbhash,
  'durationMs', duration_ms, 'waveform', waveform, 'format', format,
  'sipEndpointLabel', sip_endpoint_label
))`.as('attachment');

async function storeAttachment(
  { clock, database, storage }: ServerContext,
  values: Insertable<Tables['attachments']>,
  files: AttachmentFiles,
): Promise<Attachment> {
  // The row and its cleanup job come first, so that a crash cannot leave files that nothing tracks.
  const { attachment } = await database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('attachments')
      .values(values)
      .returning(ATTACHMENT_JSON)
      .executeTakeFirstOrThrow();
    const runAt = addMilliseconds(clock.now(), UNUSED_UPLOAD_TTL_MS);
    await addJob(transaction, 'deleteUnusedUpload', { attachmentId: row.attachment.id }, runAt);
    return row;
  });
  await writeAttachmentFiles(storage, attachment.id, files);
  return attachment;
}

export async function createImageAttachment(
  context: ServerContext,
  ownerId: string,
  content: Buffer,
  purpose: ImagePurpose,
): Promise<Attachment> {
  const { files, ...properties } = await processImage(content, purpose);
  return storeAttachment(context, { ...properties, kind: 'image', ownerId }, files);
}

export async function createVoiceAttachment(
  context: ServerContext,
  ownerId: string,
  source: VoiceSource,
  sipEndpointLabel?: string,
): Promise<Attachment> {
  const { content, speech, ...properties } = await processVoice(source);
  const files = { full: Buffer.from(content), speech: speech && Buffer.from(speech) };
  return storeAttachment(
    context,
    { ...properties, kind: 'voice', ownerId, sipEndpointLabel },
    files,
  );
}

/** Stores audio from a trusted source unchanged: phones play MP3, and encoding takes time. */
export function createMp3Attachment(
  context: ServerContext,
  ownerId: string,
  content: Buffer,
  summary: AudioSummary,
): Promise<Attachment> {
  const values = { ...summary, kind: 'voice', format: 'mp3', ownerId } as const;
  return storeAttachment(context, values, { full: content });
}

/** The access check for using an attachment: only its uploader may attach it to something. */
export async function getAttachmentForOwner(
  database: Database,
  attachmentId: string,
  ownerId: string,
  kind: AttachmentKind = 'image',
): Promise<Attachment> {
  const row = await database
    .selectFrom('attachments')
    .select(ATTACHMENT_JSON)
    .where('id', '=', attachmentId)
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (row) return row.attachment;
  const message = `The caller has no attachmentId=${attachmentId} of kind=${kind}`;
  throw new ApiError('attachment_not_found', message);
}

export async function findContentType(
  database: Database,
  attachmentId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('attachments')
    .select(['kind', 'format'])
    .where('id', '=', attachmentId)
    .executeTakeFirst();
  return row && CONTENT_TYPES[row.format ?? row.kind];
}

export function deleteUnusedUpload(database: Database, attachmentId: string): Promise<void> {
  return database
    .transaction()
    .execute((transaction) => releaseAttachments(transaction, [attachmentId]));
}
