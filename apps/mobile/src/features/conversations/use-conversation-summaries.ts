import { isMessageExpired, reuseEqualItems, type ConversationSummary } from '@all-one/client';
import { useMemo, useState } from 'react';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../session/use-cache-query';
import { useSessionValue } from '../../session/use-session-value';

/**
 * An unchanged summary keeps its identity, so that React skips its row. On a new device, `data`
 * is undefined rather than empty until the first sync has finished.
 */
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

function createSummaryQuery(): CacheQuery<ConversationSummary[] | undefined> {
  let summaries: ConversationSummary[] = [];
  let hasSynced = false;
  return {
    readData: async ({ conversations }) => {
      // Read first, so that the summaries are at least as new as this value.
      hasSynced ||= await conversations.hasSynced();
      const newSummaries = await conversations.listSummaries();
      summaries = reuseEqualItems(summaries, newSummaries, (summary) => summary.conversation.id);
      return hasSynced || summaries.length > 0 ? summaries : undefined;
    },
    // A block hides that user's requests, and an empty account's sync changes only the connection.
    eventTypes: ['conversationChanged', 'draftChanged', 'contactsChanged', 'connectionChanged'],
  };
}

function omitExpiredMessage(summary: ConversationSummary, cutoff: string): ConversationSummary {
  const isExpired = summary.lastMessage !== null && isMessageExpired(summary.lastMessage, cutoff);
  return isExpired ? { ...summary, lastMessage: null } : summary;
}
