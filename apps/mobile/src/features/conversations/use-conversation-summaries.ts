import { isMessageExpired, reuseEqualItems, type ConversationSummary } from '@all-one/client';
import { useMemo, useState } from 'react';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../session/use-cache-query';
import { useSessionValue } from '../../session/use-session-value';

/** The chat list. An unchanged summary keeps its identity, so that React skips its row. */
export function useConversationSummaries(): CacheQueryResult<ConversationSummary[]> {
  const [query] = useState(createSummaryQuery);
  const result = useCacheQuery(query);
  const cutoff = useSessionValue('expiryCutoffChanged', (session) => session.expiry.getCutoff());
  const data = useMemo(
    () => result.data?.map((summary) => omitExpiredMessage(summary, cutoff)),
    [result.data, cutoff],
  );
  return { ...result, data };
}

function createSummaryQuery(): CacheQuery<ConversationSummary[]> {
  let summaries: ConversationSummary[] = [];
  return {
    readData: async (session) => {
      const newSummaries = await session.conversations.listSummaries();
      summaries = reuseEqualItems(summaries, newSummaries, (summary) => summary.conversation.id);
      return summaries;
    },
    // Blocking a user hides their requests.
    eventTypes: ['conversationChanged', 'draftChanged', 'contactsChanged'],
  };
}

function omitExpiredMessage(summary: ConversationSummary, cutoff: string): ConversationSummary {
  const isExpired = summary.lastMessage !== null && isMessageExpired(summary.lastMessage, cutoff);
  return isExpired ? { ...summary, lastMessage: null } : summary;
}
