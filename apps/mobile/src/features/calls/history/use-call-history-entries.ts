import type { CallHistoryEntry } from '@all-one/client';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../../session/use-cache-query';

const HISTORY_QUERY: CacheQuery<CallHistoryEntry[]> = {
  readData: (session) => session.calls.history.listEntries(),
  eventTypes: ['callsChanged', 'conversationChanged'],
};

const UNSEEN_COUNT_QUERY: CacheQuery<number> = {
  readData: async (session) => countUnseenEntries(await session.calls.history.listEntries()),
  eventTypes: ['callsChanged'],
};

export function countUnseenEntries(entries: CallHistoryEntry[]): number {
  return entries.filter(({ isUnseen }) => isUnseen).length;
}

export function useCallHistoryEntries(): CacheQueryResult<CallHistoryEntry[]> {
  return useCacheQuery(HISTORY_QUERY);
}

/** The number of unseen missed calls, or undefined if there are none. */
export function useMissedCallBadge(): number | undefined {
  return useCacheQuery(UNSEEN_COUNT_QUERY).data || undefined;
}
