import type { Message } from '@all-one/protocol';
import type { Sql } from './cache';
import { normalizeSearchText } from './search-text';

/** An inclusive range of sequences. A null `toSequence` extends to the newest message. */
export interface SequenceRange {
  fromSequence: number;
  toSequence: number | null;
}

export function parseMessageRow(row: { json: string }): Message {
  return JSON.parse(row.json) as Message;
}

/**
 * Stores messages of one conversation. A row is replaced only by a higher revision, so the order
 * of calls does not matter.
 */
export async function saveMessages(
  sql: Sql,
  conversationId: string,
  messages: Message[],
): Promise<void> {
  const rows = messages.map((message) => ({
    id: message.id,
    searchText: normalizeSearchText(message.body ?? ''),
    message,
  }));
  await sql`
    INSERT INTO messages (id, conversation_id, search_text, json)
    SELECT value ->> 'id', conversations.id, value ->> 'searchText', value -> 'message'
    FROM conversations, json_each(${JSON.stringify(rows)})
    WHERE conversations.id = ${conversationId}
      AND value ->> '$.message.sequence' > history_start_sequence
    ON CONFLICT (id) DO UPDATE SET search_text = excluded.search_text, json = excluded.json
    WHERE excluded.json ->> 'revision' > revision`;

  // The server has these messages, even if their acknowledgements were lost.
  await sql`
    DELETE FROM outbox WHERE content_json IS NOT NULL
      AND message_id IN (SELECT value FROM json_each(${JSON.stringify(rows.map((row) => row.id))}))`;

  await sql`
    UPDATE conversations SET last_message_at = newest.created_at
    FROM (
      SELECT created_at FROM messages WHERE conversation_id = ${conversationId}
      ORDER BY sequence DESC LIMIT 1
    ) AS newest
    WHERE id = ${conversationId} AND coalesce(last_message_at, '') < newest.created_at`;
}

export async function findMessages(
  sql: Sql,
  messageIds: string[],
  now: string,
): Promise<Message[]> {
  const rows = await sql<{ json: string }>`
    SELECT json FROM messages
    WHERE id IN (SELECT value FROM json_each(${JSON.stringify(messageIds)}))
      AND (expires_at IS NULL OR expires_at > ${now})`;
  return rows.map(parseMessageRow);
}

export type MessageRevision = Pick<Message, 'id' | 'revision'>;

/** In display order. Reading one JSON array is several times faster than reading a row for each. */
export async function listRevisionsInRange(
  sql: Sql,
  conversationId: string,
  { fromSequence, toSequence }: SequenceRange,
  now: string,
): Promise<MessageRevision[]> {
  const rows = await sql<{ json: string }>`
    SELECT json_group_array(json_object('id', id, 'revision', revision) ORDER BY sequence) AS json
    FROM messages
    WHERE conversation_id = ${conversationId}
      AND sequence BETWEEN ${fromSequence} AND ${toSequence ?? Number.MAX_SAFE_INTEGER}
      AND (expires_at IS NULL OR expires_at > ${now})`;
  return rows.flatMap((row) => JSON.parse(row.json) as MessageRevision[]);
}

/** Returns the sequence `messageCount` cached messages before `sequence`, if that many exist. */
export async function findSequenceBefore(
  sql: Sql,
  conversationId: string,
  sequence: number,
  messageCount: number,
): Promise<number | null> {
  const [row] = await sql<{ sequence: number }>`
    SELECT sequence FROM messages WHERE conversation_id = ${conversationId} AND sequence < ${sequence}
    ORDER BY sequence DESC LIMIT 1 OFFSET ${messageCount - 1}`;
  return row?.sequence ?? null;
}

/** Returns the sequence `messageCount` cached messages after `sequence`, if that many exist. */
export async function findSequenceAfter(
  sql: Sql,
  conversationId: string,
  sequence: number,
  messageCount: number,
): Promise<number | null> {
  const [row] = await sql<{ sequence: number }>`
    SELECT sequence FROM messages WHERE conversation_id = ${conversationId} AND sequence > ${sequence}
    ORDER BY sequence LIMIT 1 OFFSET ${messageCount - 1}`;
  return row?.sequence ?? null;
}

/** Returns the sequence of the newest cached message, or 0. */
export async function getLastSequence(sql: Sql, conversationId: string): Promise<number> {
  return (await findSequenceBefore(sql, conversationId, Number.MAX_SAFE_INTEGER, 1)) ?? 0;
}

export async function findLowestRevisionBefore(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<number | null> {
  const [row] = await sql<{ revision: number | null }>`
    SELECT min(revision) AS revision FROM messages
    WHERE conversation_id = ${conversationId} AND sequence < ${sequence}`;
  return row?.revision ?? null;
}

/** Lists the conversations that hold an expired message, once for each such message. */
export async function listConversationIdsToPurge(sql: Sql, now: string): Promise<string[]> {
  const rows = await sql<{ id: string }>`
    SELECT conversation_id AS id FROM messages WHERE expires_at <= ${now}`;
  return rows.map((row) => row.id);
}

export interface ExpiredMessage {
  conversationId: string;
  expiresAt: string;
}

/** Also deletes their queued edits, which hold text. */
export async function deleteExpiredMessages(sql: Sql, now: string): Promise<ExpiredMessage[]> {
  await sql`
    DELETE FROM outbox WHERE command_json ->> 'type' = 'message.edit'
      AND message_id IN (SELECT id FROM messages WHERE expires_at <= ${now})`;
  return sql<ExpiredMessage>`
    DELETE FROM messages WHERE expires_at <= ${now}
    RETURNING conversation_id AS conversationId, expires_at AS expiresAt`;
}

export async function findNextExpiresAt(sql: Sql): Promise<string | null> {
  const [row] = await sql<{ expiresAt: string | null }>`
    SELECT min(expires_at) AS expiresAt FROM messages WHERE expires_at IS NOT NULL`;
  return row?.expiresAt ?? null;
}
