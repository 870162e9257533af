import {
  findPeerProfile,
  isMessageExpired,
  matchesSearchQuery,
  splitSearchTerms,
  type ConversationSummary,
} from '@all-one/client';
import { useMemo } from 'react';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../../session/use-cache-query';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { filterContacts } from '../../contacts/filter-contacts';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import { getConversationTitle } from '../conversation-title';
import type { SearchResults } from './search-items';

/** `data` is undefined while `query` is blank, and until its first results arrive. */
export function useSearchResults(
  query: string,
  summaries: ConversationSummary[],
): CacheQueryResult<SearchResults> {
  const { userId } = useSession();
  const { data: allContacts = [] } = useUnblockedContacts();
  const cutoff = useSessionValue('expiryCutoffChanged', (session) => session.expiry.getCutoff());
  const messageQuery = useMemo(() => createMessageQuery(query), [query]);
  const { data, ...queryState } = useCacheQuery(messageQuery);
  if (!data || isBlank(query) || isBlank(data.query)) return { ...queryState, data: undefined };

  // Filtering by the messages' query makes all three sections change in the same frame.
  const conversations = summaries
    .map((summary) => summary.conversation)
    .filter((item) => matchesSearchQuery(getConversationTitle(item, userId), data.query));
  const peerIds = new Set(conversations.map((item) => findPeerProfile(item, userId)?.id));
  const contacts = filterContacts(allContacts, data.query).filter(({ id }) => !peerIds.has(id));
  // The cache also holds the requests of blocked users, which the conversation list omits.
  const listedIds = new Set(summaries.map((summary) => summary.conversation.id));
  const messages = data.messages.filter(
    ({ message }) => listedIds.has(message.conversationId) && !isMessageExpired(message, cutoff),
  );
  return { ...queryState, data: { query: data.query, conversations, contacts, messages } };
}

function createMessageQuery(query: string): CacheQuery<Pick<SearchResults, 'query' | 'messages'>> {
  return {
    readData: async ({ messages }) => ({ query, messages: await messages.searchMessages(query) }),
    eventTypes: isBlank(query) ? [] : ['conversationChanged'],
  };
}

function isBlank(query: string): boolean {
  return splitSearchTerms(query).length === 0;
}
