import type { Conversation } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { parseMessageRow } from '../cache/message-store';
import { listOutboxEntries } from '../cache/outbox-store';
import { listUnreadRanges } from '../cache/unread-store';
import { getContactList } from '../cache/value-store';
import { type LocalMessage, LocalMessageBuilder } from '../messages/local-message';
import type { SessionContext } from '../session-context';

/** One row of the chat list. */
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
function selectSummaryRows(sql: Sql, now: string): Promise<SummaryRow[]> {
  return sql<SummaryRow>`
    SELECT id, json, draft, last_message_at AS lastMessageAt, (
      SELECT json FROM messages
      WHERE conversation_id = conversations.id AND (expires_at IS NULL OR expires_at > ${now})
      ORDER BY sequence DESC LIMIT 1
    ) AS lastMessageJson
    FROM conversations
    WHERE last_message_at IS NOT NULL OR draft <> '' OR json ->> 'type' <> 'direct'
      OR id IN (SELECT conversation_id FROM outbox WHERE content_json IS NOT NULL)`;
}

function getPinRank({ type, isPinned }: Conversation): number {
  return type === 'assistant' ? 2 : Number(isPinned);
}

function compareSummaries(first: ConversationSummary, second: ConversationSummary): number {
  const pinOrder = getPinRank(second.conversation) - getPinRank(first.conversation);
  return pinOrder || Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt);
}

/** Returns the chat list without requests from blocked users: assistant, pinned, then newest. */
export function listConversationSummaries({
  cache,
  serverClock,
  userId,
}: SessionContext): Promise<ConversationSummary[]> {
  return cache.runTransaction(async (sql) => {
    const now = serverClock.getTimestamp();
    const rows = await selectSummaryRows(sql, now);
    const outboxEntries = await listOutboxEntries(sql);
    const conversationIds = rows.map((row) => row.id);
    const unreadRanges = await listUnreadRanges(sql, conversationIds, userId, now);
    const unreadCounts = new Map(
      unreadRanges.map((range) => [range.conversationId, range.messageCount]),
    );
    const { blockedUsers } = await getContactList(sql);
    const blockedIds = new Set(blockedUsers.map((user) => user.id));

    const summaries = rows.map((row): ConversationSummary => {
      const conversation = JSON.parse(row.json) as Conversation;
      const builder = new LocalMessageBuilder(conversation, outboxEntries, userId);
      const pendingMessage = builder.buildPendingMessages().at(-1);
      const serverMessage = row.lastMessageJson
        ? builder.buildMessage(parseMessageRow({ json: row.lastMessageJson }))
        : null;
      const isPendingNewest =
        pendingMessage && pendingMessage.createdAt >= (row.lastMessageAt ?? '');
      return {
        conversation,
        lastMessage: isPendingNewest ? pendingMessage : (serverMessage ?? pendingMessage ?? null),
        lastActivityAt: isPendingNewest
          ? pendingMessage.createdAt
          : (row.lastMessageAt ?? conversation.createdAt),
        lastSequence: serverMessage?.sequence ?? 0,
        unreadCount: unreadCounts.get(row.id) ?? 0,
        draft: row.draft,
      };
    });

    return summaries
      .filter(
        ({ conversation }) => conversation.isAccepted || !blockedIds.has(conversation.inviterId),
      )
      .sort(compareSummaries);
  });
}
