import { SessionClosedError, type Session } from '@all-one/client';
import { coalesceRuns } from '@all-one/common';
import { useEffect, useReducer, useState } from 'react';
import { logUnexpectedError } from './log-unexpected-error';
import {
  subscribeToConversation,
  subscribeToEvents,
  type SessionEventType,
} from './subscribe-to-events';
import { useSession } from './use-session';

export interface CacheQuery<Data> {
  readData: (session: Session) => Promise<Data>;
  /** The events after which the data is read again. */
  eventTypes: readonly SessionEventType[];
  /** The data is also read again after a change to this conversation, but not to others. */
  conversationId?: string | null;
}

export interface CacheQueryResult<Data> {
  /** Undefined before the first result. While `isLoading`, it is the previous query's result. */
  data: Data | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  retryQuery: () => void;
}

interface QueryState<Data> {
  query?: CacheQuery<Data>;
  data?: Data;
  hasFailed: boolean;
}

/**
 * Follows data in the device's cache. `query` must be a module constant or memoized. Unlike SWR,
 * this keeps nothing after unmount, so a screen never opens on a message that has since expired.
 */
export function useCacheQuery<Data>(query: CacheQuery<Data>): CacheQueryResult<Data> {
  const session = useSession();
  const [state, setState] = useState<QueryState<Data>>({ hasFailed: false });
  const [retryCount, retryQuery] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const refreshData = coalesceRuns(async () => {
      try {
        const data = await query.readData(session);
        if (isCurrent) setState({ query, data, hasFailed: false });
      } catch (error) {
        if (!isCurrent || error instanceof SessionClosedError) return;
        logUnexpectedError(error);
        setState({ query, hasFailed: true });
      }
    });

    const handleChange = (): void => void refreshData();
    const subscriptions = [subscribeToEvents(session, query.eventTypes, handleChange)];
    if (query.conversationId) {
      subscriptions.push(subscribeToConversation(session, query.conversationId, handleChange));
    }
    void refreshData();
    return () => {
      isCurrent = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [session, query, retryCount]);

  return {
    data: state.data,
    isLoading: state.query !== query,
    hasFailed: state.hasFailed,
    retryQuery,
  };
}
