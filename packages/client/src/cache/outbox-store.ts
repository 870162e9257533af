import type {
  DeleteCommand,
  EditCommand,
  ForwardCommand,
  ReactCommand,
  SendCommand,
  VoiceAttachment,
} from '@all-one/protocol';
import type { FailureCode } from '../errors';
import type { Sql } from './cache';

export type OutboxCommand =
  SendCommand | ForwardCommand | EditCommand | DeleteCommand | ReactCommand;

export interface MessageImage {
  /** Null while the image exists only on this device. */
  attachmentId: string | null;
  width: number;
  height: number;
  thumbhash: string | null;
}

export interface MessageVoice {
  /** Null until the server has the message. */
  attachmentId: string | null;
  durationMs: number;
  waveform: number[];
  sipEndpointLabel?: string;
  format?: VoiceAttachment['format'];
  /** True for a transmission that the media server has yet to upload. This device has no copy. */
  isOnMediaServer: boolean;
}

/** What the timeline shows of a message that the server does not have yet. */
export interface PendingContent {
  body: string | null;
  image: MessageImage | null;
  voice: MessageVoice | null;
  replyToId: string | null;
  ttlSeconds: number | null;
}

export interface OutboxEntry {
  id: number;
  command: OutboxCommand;
  /** Present if and only if the command creates a message. */
  content: PendingContent | null;
  queuedAt: string;
  failureCode: FailureCode | null;
}

export type NewOutboxEntry = Pick<OutboxEntry, 'command' | 'content' | 'queuedAt'>;

interface OutboxRow {
  id: number;
  command_json: string;
  content_json: string | null;
  queued_at: string;
  failure_code: FailureCode | null;
}

function parseOutboxRow(row: OutboxRow): OutboxEntry {
  return {
    id: row.id,
    command: JSON.parse(row.command_json) as OutboxCommand,
    content: row.content_json === null ? null : (JSON.parse(row.content_json) as PendingContent),
    queuedAt: row.queued_at,
    failureCode: row.failure_code,
  };
}

export async function insertOutboxEntry(
  sql: Sql,
  { command, content, queuedAt }: NewOutboxEntry,
): Promise<void> {
  await sql`
    INSERT INTO outbox (conversation_id, message_id, command_json, content_json, queued_at)
    VALUES (${command.conversationId}, ${command.messageId}, ${JSON.stringify(command)},
      ${content && JSON.stringify(content)}, ${queuedAt})`;
}

/** Returns every conversation's entries, in the order they were queued. */
export async function listOutboxEntries(sql: Sql): Promise<OutboxEntry[]> {
  const rows = await sql<OutboxRow>`SELECT * FROM outbox ORDER BY id`;
  return rows.map(parseOutboxRow);
}

/** Skips transmissions, failed messages, and the edits and reactions that wait for the latter. */
export async function findNextOutboxEntry(
  sql: Sql,
  conversationId: string,
): Promise<OutboxEntry | null> {
  const [row] = await sql<OutboxRow>`
    SELECT * FROM outbox WHERE conversation_id = ${conversationId} AND NOT EXISTS (
      SELECT 1 FROM outbox AS failed
      WHERE failed.message_id = outbox.message_id AND failed.failure_code IS NOT NULL
    ) AND NOT is_transmission
    ORDER BY id LIMIT 1`;
  return row ? parseOutboxRow(row) : null;
}

/** Records that the server may receive the entry. Returns false if it was cancelled first. */
export async function markEntryAttempted(sql: Sql, entryId: number): Promise<boolean> {
  const rows = await sql<{ id: number }>`
    UPDATE outbox SET is_attempted = 1 WHERE id = ${entryId} RETURNING id`;
  return rows.length > 0;
}

export async function setEntryAttachmentId(
  sql: Sql,
  entryId: number,
  attachmentId: string | null,
): Promise<void> {
  await sql`
    UPDATE outbox SET command_json = json_set(command_json, '$.attachmentId', ${attachmentId})
    WHERE id = ${entryId}`;
}

export async function markEntryFailed(sql: Sql, entryId: number, code: FailureCode): Promise<void> {
  await sql`UPDATE outbox SET failure_code = ${code} WHERE id = ${entryId}`;
}

/** Fails the unsent messages queued at or before `cutoff`. Returns whether there were any. */
export async function failTimedOutMessages(
  sql: Sql,
  conversationId: string,
  cutoff: string,
  code: FailureCode,
): Promise<boolean> {
  const rows = await sql<{ id: number }>`
    UPDATE outbox SET failure_code = ${code}
    WHERE conversation_id = ${conversationId} AND queued_at <= ${cutoff}
      AND content_json IS NOT NULL AND failure_code IS NULL AND NOT is_transmission
    RETURNING id`;
  return rows.length > 0;
}

export async function clearFailure(sql: Sql, messageId: string, queuedAt: string): Promise<void> {
  await sql`
    UPDATE outbox SET failure_code = NULL, queued_at = ${queuedAt}
    WHERE message_id = ${messageId} AND failure_code IS NOT NULL`;
}

export async function hasFailureWithCode(sql: Sql, code: FailureCode): Promise<boolean> {
  const rows = await sql`SELECT 1 FROM outbox WHERE failure_code = ${code} LIMIT 1`;
  return rows.length > 0;
}

/** Returns the conversation id of each entry that had failed with `code`. */
export async function clearFailuresWithCode(sql: Sql, code: FailureCode): Promise<string[]> {
  const rows = await sql<{ conversationId: string }>`
    UPDATE outbox SET failure_code = NULL WHERE failure_code = ${code}
    RETURNING conversation_id AS conversationId`;
  return rows.map((row) => row.conversationId);
}

export async function deleteOutboxEntry(sql: Sql, entryId: number): Promise<void> {
  await sql`DELETE FROM outbox WHERE id = ${entryId}`;
}

/** Deletes every entry about a message. Returns whether the server may have that message. */
export async function deleteEntriesOfMessage(sql: Sql, messageId: string): Promise<boolean> {
  const rows = await sql<{ isUnsentMessage: number }>`
    DELETE FROM outbox WHERE message_id = ${messageId}
    RETURNING content_json IS NOT NULL AND NOT is_attempted AS isUnsentMessage`;
  return !rows.some((row) => row.isUnsentMessage);
}
