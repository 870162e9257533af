import { type Conversation, countCodePoints } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { findCachedConversation } from '../cache/conversation-store';
import { parseMessageRow } from '../cache/message-store';
import { listOutboxEntries } from '../cache/outbox-store';
import { matchesSearchQuery, splitSearchTerms } from '../cache/search-text';
import type { SessionContext } from '../session-context';
import { type LocalMessage, LocalMessageBuilder } from './local-message';
import { isMessageExpired } from './message-expiry';

const MAX_RESULT_COUNT = 50;
const TRIGRAM_LENGTH = 3;

export interface MessageSearchResult {
  conversation: Conversation;
  message: LocalMessage;
}

/** Inside double quotes, FTS5 reads operators and punctuation as plain text. */
function quoteSearchTerm(term: string): string {
  return `"${term.replaceAll('"', '""')}"`;
}

/** The index finds terms of three characters or more. Shorter terms are compared row by row. */
function selectMatchingRows(sql: Sql, terms: string[]): Promise<{ json: string }[]> {
  const indexedTerms = terms.filter((term) => countCodePoints(term) >= TRIGRAM_LENGTH);
  const shortTerms = terms.filter((term) => !indexedTerms.includes(term));
  const shortTermsJson = JSON.stringify(shortTerms);

  if (indexedTerms.length === 0) {
    return sql`
      SELECT json FROM messages
      WHERE instr(search_text, ${shortTerms[0] ?? null})
        AND NOT EXISTS (SELECT 1 FROM json_each(${shortTermsJson}) WHERE NOT instr(search_text, value))
      ORDER BY created_at DESC LIMIT ${MAX_RESULT_COUNT}`;
  }
  return sql`
    SELECT json FROM messages
    WHERE row_id IN (SELECT rowid FROM message_search(${indexedTerms.map(quoteSearchTerm).join(' ')}))
      AND NOT EXISTS (SELECT 1 FROM json_each(${shortTermsJson}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_RESULT_COUNT}`;
}

/** Returns the newest cached messages that contain every term, ignoring letter case and accents. */
export async function searchMessages(
  { cache, serverClock, userId }: SessionContext,
  query: string,
): Promise<MessageSearchResult[]> {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];

  return cache.runTransaction(async (sql) => {
    const outboxEntries = await listOutboxEntries(sql);
    const results: MessageSearchResult[] = [];
    for (const serverMessage of (await selectMatchingRows(sql, terms)).map(parseMessageRow)) {
      const cached = await findCachedConversation(sql, serverMessage.conversationId);
      if (!cached || isMessageExpired(serverMessage, serverClock.getTimestamp())) continue;
      const { conversation } = cached;
      const builder = new LocalMessageBuilder(conversation, outboxEntries, userId);
      const message = builder.buildMessage(serverMessage);
      // A queued edit or deletion can have removed the match.
      if (matchesSearchQuery(message.body ?? '', query)) results.push({ conversation, message });
    }
    return results;
  });
}
