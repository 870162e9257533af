import type { Sql } from './cache';

export interface UnreadRange {
  conversationId: string;
  /** The sequence of the oldest unread message. */
  firstSequence: number;
  messageCount: number;
}

/** Returns one range for each of `conversationIds` that has unread messages from other users. */
export function listUnreadRanges(
  sql: Sql,
  conversationIds: string[],
  userId: string,
  now: string,
): Promise<UnreadRange[]> {
  return sql<UnreadRange>`
    SELECT conversations.id AS conversationId, min(sequence) AS firstSequence, count(*) AS messageCount
    FROM conversations
    CROSS JOIN messages INDEXED BY messages_unread
      ON conversation_id = conversations.id AND sequence > read_sequence
    WHERE conversations.id IN (SELECT value FROM json_each(${JSON.stringify(conversationIds)}))
      AND sender_id <> ${userId} AND kind <> 'system' AND deleted_at IS NULL
      AND (expires_at IS NULL OR expires_at > ${now})
    GROUP BY conversations.id`;
}
