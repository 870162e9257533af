import { coalesceRuns, SessionClosedError, type Session } from '@all-one/client';
import { useEffect, useReducer, useState } from 'react';
import { logUnexpectedError } from './log-unexpected-error';
import { subscribeToEvents, type SessionEventType } from './subscribe-to-events';
import { useSession } from './use-session';

export interface CacheQuery<Data> {
  readData: (session: Session) => Promise<Data>;
  /** The events after which the data is read again. */
  eventTypes: readonly SessionEventType[];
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

    const unsubscribe = subscribeToEvents(session, query.eventTypes, () => void refreshData());
    void refreshData();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [session, query, retryCount]);

  return {
    data: state.data,
    isLoading: state.query !== query,
    hasFailed: state.hasFailed,
    retryQuery,
  };
}
