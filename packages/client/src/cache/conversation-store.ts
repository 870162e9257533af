import { type Conversation, MAX_CONVERSATION_HASH_COUNT } from '@all-one/protocol';
import type { Sql } from './cache';

/** A conversation with the state that only this device keeps. */
export interface CachedConversation {
  conversation: Conversation;
  /** Every change up to this revision is cached. Null until the first page is loaded. */
  revisionCursor: number | null;
  /** Every message from this sequence on is cached. Zero once the whole history is. */
  oldestLoadedSequence: number;
  /** The user's read sequence. It is ahead of the server's until it is reported. */
  readSequence: number;
  draft: string;
}

type ConversationRow = Omit<CachedConversation, 'conversation'> & { json: string };

function parseConversationRow(row: { json: string }): Conversation {
  return JSON.parse(row.json) as Conversation;
}

function getMemberReadSequence(conversation: Conversation, userId: string): number {
  return conversation.members.find((member) => member.id === userId)?.lastReadSequence ?? 0;
}

export async function findCachedConversation(
  sql: Sql,
  conversationId: string,
): Promise<CachedConversation | null> {
  const [row] = await sql<ConversationRow>`
    SELECT json, revision_cursor AS revisionCursor, oldest_loaded_sequence AS oldestLoadedSequence,
      read_sequence AS readSequence, draft
    FROM conversations WHERE id = ${conversationId}`;
  if (!row) return null;
  const { json, ...localState } = row;
  return { ...localState, conversation: parseConversationRow({ json }) };
}

export async function isAssistantConversation(sql: Sql, conversationId: string): Promise<boolean> {
  const rows = await sql`
    SELECT 1 FROM conversations WHERE id = ${conversationId} AND json ->> 'type' = 'assistant'`;
  return rows.length > 0;
}

/** Lists the conversations that name `userId` anywhere, as a member or otherwise. */
export async function listConversationsWithUser(sql: Sql, userId: string): Promise<Conversation[]> {
  const rows = await sql<{ json: string }>`
    SELECT json FROM conversations WHERE instr(json, ${userId})`;
  return rows.map(parseConversationRow);
}

export async function findConversations(
  sql: Sql,
  conversationIds: string[],
): Promise<Map<string, Conversation>> {
  const rows = await sql<{ id: string; json: string }>`
    SELECT id, json FROM conversations
    WHERE id IN (SELECT value FROM json_each(${JSON.stringify(conversationIds)}))`;
  return new Map(rows.map((row) => [row.id, parseConversationRow(row)]));
}

export async function listConversationIds(sql: Sql): Promise<string[]> {
  const rows = await sql<{ id: string }>`SELECT id FROM conversations ORDER BY rowid`;
  return rows.map((row) => row.id);
}

export async function listServerHashes(sql: Sql): Promise<string[]> {
  const rows = await sql<{ hash: string }>`
    SELECT server_hash AS hash FROM conversations
    WHERE server_hash IS NOT NULL LIMIT ${MAX_CONVERSATION_HASH_COUNT}`;
  return rows.map((row) => row.hash);
}

/**
 * Stores `conversation`, and deletes the messages that `userId` can no longer see. Without
 * `serverHash`, the next snapshot replaces it.
 */
export async function saveConversation(
  sql: Sql,
  conversation: Conversation,
  userId: string,
  serverHash: string | null = null,
): Promise<void> {
  const { id, historyStartSequence } = conversation;
  await sql`
    INSERT INTO conversations (id, json, server_hash, read_sequence)
    VALUES (${id}, ${JSON.stringify(conversation)}, ${serverHash},
      ${getMemberReadSequence(conversation, userId)})
    ON CONFLICT (id) DO UPDATE SET
      json = excluded.json,
      server_hash = excluded.server_hash,
      read_sequence = max(read_sequence, excluded.read_sequence),
      last_message_at = iif(history_start_sequence = ${historyStartSequence}, last_message_at, NULL)`;
  await sql`
    DELETE FROM messages WHERE conversation_id = ${id} AND sequence <= ${historyStartSequence}`;
}

/** Also deletes the conversation's messages and outbox entries. */
export async function deleteConversation(sql: Sql, conversationId: string): Promise<void> {
  await sql`DELETE FROM conversations WHERE id = ${conversationId}`;
}

/** Records the first loaded page. */
export async function initializeCursors(
  sql: Sql,
  conversationId: string,
  revision: number,
  oldestLoadedSequence: number,
): Promise<void> {
  await sql`
    UPDATE conversations
    SET revision_cursor = ${revision}, oldest_loaded_sequence = ${oldestLoadedSequence}
    WHERE id = ${conversationId}`;
}

/** Leaves a null cursor null, so that a page requested before a reset cannot skip the reload. */
export async function advanceRevisionCursor(
  sql: Sql,
  conversationId: string,
  revision: number,
): Promise<void> {
  await sql`
    UPDATE conversations SET revision_cursor = ${revision}
    WHERE id = ${conversationId} AND revision_cursor < ${revision}`;
}

/** Records the page before `beforeSequence`, unless a reset has moved the history's start since. */
export async function extendLoadedHistory(
  sql: Sql,
  conversationId: string,
  beforeSequence: number,
  oldestLoadedSequence: number,
): Promise<void> {
  await sql`
    UPDATE conversations SET oldest_loaded_sequence = ${oldestLoadedSequence}
    WHERE id = ${conversationId} AND oldest_loaded_sequence = ${beforeSequence}`;
}

/** Returns whether the read sequence advanced. */
export async function advanceReadSequence(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<boolean> {
  const rows = await sql<{ id: string }>`
    UPDATE conversations SET read_sequence = ${sequence}
    WHERE id = ${conversationId} AND read_sequence < ${sequence} RETURNING id`;
  return rows.length > 0;
}

export async function saveDraft(sql: Sql, conversationId: string, draft: string): Promise<void> {
  await sql`UPDATE conversations SET draft = ${draft} WHERE id = ${conversationId}`;
}

/** Lists the conversations whose cached messages are behind the server's last known revision. */
export async function listOutdatedConversationIds(sql: Sql): Promise<string[]> {
  const rows = await sql<{ id: string }>`
    SELECT id FROM conversations
    WHERE revision_cursor IS NULL OR revision_cursor < json ->> 'revision'`;
  return rows.map((row) => row.id);
}

/** Whether any conversation still lacks its first page of messages. */
export async function hasUnloadedConversation(sql: Sql): Promise<boolean> {
  const rows = await sql`SELECT 1 FROM conversations WHERE revision_cursor IS NULL LIMIT 1`;
  return rows.length > 0;
}

/** Lists the conversations whose local read sequence is ahead of the server's. */
export async function listUnreportedReadIds(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql<{ id: string }>`
    SELECT conversations.id FROM conversations, json_each(conversations.json, '$.members') AS member
    WHERE member.value ->> 'id' = ${userId} AND member.value ->> 'lastReadSequence' < read_sequence`;
  return rows.map((row) => row.id);
}

/** Deletes all that is derived from the server's messages. Drafts and the outbox remain. */
export async function resetMessageCache(sql: Sql): Promise<void> {
  await sql`DELETE FROM messages`;
  await sql`
    UPDATE conversations
    SET revision_cursor = NULL, oldest_loaded_sequence = 0, read_sequence = 0, dismissed_sequence = 0`;
}
