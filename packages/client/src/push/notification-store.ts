import type { Conversation, Message } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { getContactList } from '../cache/value-store';

const MAX_MESSAGES_PER_CONVERSATION = 5;

export interface UnreadConversation {
  conversation: Conversation;
  /** The newest unread messages, oldest first. Never empty. */
  messages: Message[];
  lastSequence: number;
}

interface UnreadRow {
  id: string;
  conversation: string;
  messages: string;
  lastSequence: number;
}

function parseUnreadRow(row: UnreadRow): UnreadConversation {
  return {
    conversation: JSON.parse(row.conversation) as Conversation,
    messages: JSON.parse(row.messages) as Message[],
    lastSequence: row.lastSequence,
  };
}

/** Omits what is muted, blocked, dismissed, deleted or expired. */
export async function readUnreadConversations(
  sql: Sql,
  conversationIds: string[],
  userId: string,
  now: string,
): Promise<Map<string, UnreadConversation>> {
  const { blockedUsers } = await getContactList(sql);
  const blockedIds = JSON.stringify(blockedUsers.map((user) => user.id));
  // The conditions on `conversations.json` are in HAVING, so that only unread ones are parsed.
  const rows = await sql<UnreadRow>`
    WITH blocked_ids AS (SELECT value FROM json_each(${blockedIds}))
    SELECT conversations.id, conversations.json AS conversation, max(sequence) AS lastSequence,
      json_group_array(json(messages.json) ORDER BY sequence) AS messages
    FROM conversations CROSS JOIN messages ON row_id IN (
      SELECT row_id FROM messages
      WHERE conversation_id = conversations.id AND sequence > max(read_sequence, dismissed_sequence)
        AND sender_id <> ${userId} AND sender_id NOT IN blocked_ids
        AND kind <> 'system' AND deleted_at IS NULL AND (expires_at IS NULL OR expires_at > ${now})
      ORDER BY sequence DESC LIMIT ${MAX_MESSAGES_PER_CONVERSATION}
    )
    WHERE conversations.id IN (SELECT value FROM json_each(${JSON.stringify(conversationIds)}))
    GROUP BY conversations.id
    HAVING NOT conversations.json ->> 'isMuted'
      AND (conversations.json ->> 'isAccepted' OR conversations.json ->> 'inviterId' NOT IN blocked_ids)`;

  return new Map(rows.map((row) => [row.id, parseUnreadRow(row)]));
}

export async function advanceDismissedSequence(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await sql`
    UPDATE conversations SET dismissed_sequence = ${sequence}
    WHERE id = ${conversationId} AND dismissed_sequence < ${sequence}`;
}

/** Whether the message is cached, and neither deleted nor expired. */
export async function hasMessageContent(
  sql: Sql,
  conversationId: string,
  sequence: number,
  now: string,
): Promise<boolean> {
  const rows = await sql`
    SELECT 1 FROM messages
    WHERE conversation_id = ${conversationId} AND sequence = ${sequence}
      AND deleted_at IS NULL AND (expires_at IS NULL OR expires_at > ${now})`;
  return rows.length > 0;
}
