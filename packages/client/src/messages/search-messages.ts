import type { Conversation } from '@all-one/protocol';
import { findConversations } from '../cache/conversation-store';
import { listOutboxEntries } from '../cache/outbox-store';
import { listMatchingMessages } from '../cache/search-store';
import { matchesSearchQuery, splitSearchTerms } from '../cache/search-text';
import type { SessionContext } from '../session-context';
import { type LocalMessage, LocalMessageBuilder } from './local-message';
import { isMessageExpired } from './message-expiry';

export interface MessageSearchResult {
  conversation: Conversation;
  message: LocalMessage;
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
    const serverMessages = await listMatchingMessages(sql, terms);
    const conversationIds = serverMessages.map((message) => message.conversationId);
    const conversationsById = await findConversations(sql, conversationIds);

    return serverMessages.flatMap((serverMessage) => {
      const conversation = conversationsById.get(serverMessage.conversationId);
      if (!conversation || isMessageExpired(serverMessage, serverClock.getTimestamp())) return [];
      const builder = new LocalMessageBuilder(conversation, outboxEntries, userId);
      const message = builder.buildMessage(serverMessage);
      // A queued edit or deletion can have removed the match.
      return matchesSearchQuery(message.body ?? '', query) ? { conversation, message } : [];
    });
  });
}
