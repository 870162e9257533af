import type { Conversation } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { parseMessageRow } from '../cache/message-store';
import { listOutboxEntries, type OutboxEntry } from '../cache/outbox-store';
import { listUnreadRanges } from '../cache/unread-store';
import { type LocalMessage, LocalMessageBuilder } from '../messages/local-message';

/** One row of the conversation list. */
export interface ConversationSummary {
  conversation: Conversation;
  lastMessage: LocalMessage | null;
  /** The time of the last message, even if that has since expired. */
  lastActivityAt: string;
  /** The sequence of the newest cached message. Marking it read clears `unreadCount`. */
  lastSequence: number;
  unreadCount: number;
  draft: string;
}

interface SummaryRow {
  id: string;
  json: string;
  draft: string;
  lastMessageAt: string | null;
  lastMessageJson: string | null;
}

/** A direct conversation is listed only once it has had a message or has a draft. */
function selectSummaryRows(
  sql: Sql,
  conversationIds: string[],
  now: string,
): Promise<SummaryRow[]> {
  return sql<SummaryRow>`
    SELECT id, json, draft, last_message_at AS lastMessageAt, (
      SELECT json FROM messages
      WHERE conversation_id = conversations.id AND (expires_at IS NULL OR expires_at > ${now})
      ORDER BY sequence DESC LIMIT 1
    ) AS lastMessageJson
    FROM conversations
    WHERE id IN (SELECT value FROM json_each(${JSON.stringify(conversationIds)})) AND (
      last_message_at IS NOT NULL OR draft <> '' OR json ->> 'type' <> 'direct'
      OR id IN (SELECT conversation_id FROM outbox WHERE content_json IS NOT NULL)
    )`;
}

function createSummary(
  row: SummaryRow,
  unreadCount: number,
  outboxEntries: OutboxEntry[],
  userId: string,
): ConversationSummary {
  const conversation = JSON.parse(row.json) as Conversation;
  const builder = new LocalMessageBuilder(conversation, outboxEntries, userId);
  const pendingMessage = builder.buildPendingMessages().at(-1);
  const serverMessage = row.lastMessageJson
    ? builder.buildMessage(parseMessageRow({ json: row.lastMessageJson }))
    : null;
  const isPendingNewest = pendingMessage && pendingMessage.createdAt >= (row.lastMessageAt ?? '');
  return {
    conversation,
    lastMessage: isPendingNewest ? pendingMessage : (serverMessage ?? pendingMessage ?? null),
    lastActivityAt: isPendingNewest
      ? pendingMessage.createdAt
      : (row.lastMessageAt ?? conversation.createdAt),
    lastSequence: serverMessage?.sequence ?? 0,
    unreadCount,
    draft: row.draft,
  };
}

/** Returns the summaries of those `conversationIds` that belong in the conversation list, by id. */
export async function readConversationSummaries(
  sql: Sql,
  conversationIds: string[],
  userId: string,
  now: string,
): Promise<Map<string, ConversationSummary>> {
  const rows = await selectSummaryRows(sql, conversationIds, now);
  const outboxEntries = await listOutboxEntries(sql);
  const unreadRanges = await listUnreadRanges(sql, conversationIds, userId, now);
  const unreadCounts = new Map(
    unreadRanges.map((range) => [range.conversationId, range.messageCount]),
  );
  return new Map(
    rows.map((row) => [
      row.id,
      createSummary(row, unreadCounts.get(row.id) ?? 0, outboxEntries, userId),
    ]),
  );
}
