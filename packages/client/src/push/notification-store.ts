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

/** Omits what is muted, blocked, dismissed, deleted or expired. */
export async function listUnreadConversations(
  sql: Sql,
  userId: string,
  now: string,
): Promise<UnreadConversation[]> {
  const { blockedUsers } = await getContactList(sql);
  const blockedIds = JSON.stringify(blockedUsers.map((user) => user.id));
  const rows = await sql<{ conversation: string; messages: string; lastSequence: number }>`
    WITH blocked_ids AS (SELECT value FROM json_each(${blockedIds})), unread AS (
      SELECT conversation_id, conversations.json AS conversation, messages.json AS message, sequence,
        row_number() OVER (PARTITION BY conversation_id ORDER BY sequence DESC) AS position
      FROM conversations CROSS JOIN messages
        ON conversation_id = conversations.id AND sequence > max(read_sequence, dismissed_sequence)
      WHERE NOT conversations.json ->> 'isMuted'
        AND (conversations.json ->> 'isAccepted' OR conversations.json ->> 'inviterId' NOT IN blocked_ids)
        AND sender_id <> ${userId} AND sender_id NOT IN blocked_ids
        AND kind <> 'system' AND deleted_at IS NULL AND (expires_at IS NULL OR expires_at > ${now})
    )
    SELECT conversation, json_group_array(json(message) ORDER BY sequence) AS messages,
      max(sequence) AS lastSequence
    FROM unread WHERE position <= ${MAX_MESSAGES_PER_CONVERSATION} GROUP BY conversation_id`;

  return rows.map((row) => ({
    conversation: JSON.parse(row.conversation) as Conversation,
    messages: JSON.parse(row.messages) as Message[],
    lastSequence: row.lastSequence,
  }));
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
