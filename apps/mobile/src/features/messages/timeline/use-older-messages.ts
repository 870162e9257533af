import {
  getFailureCode,
  type FailureCode,
  type Timeline,
  type TimelineState,
} from '@all-one/client';
import { useCallback, useEffect, useState } from 'react';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { subscribeToEvents } from '../../../session/subscribe-to-events';
import { useSession } from '../../../session/use-session';

/** With fewer messages the list stays near its start, so scrolling requests no further page. */
const MIN_MESSAGE_COUNT = 40;

export interface OlderMessages {
  /** Why the last page of history did not load. */
  historyFailureCode: FailureCode | null;
  onLoadOlder: () => void;
}

/** Loads history on request. A request that failed is repeated when the connection returns. */
export function useOlderMessages(
  timeline: Timeline,
  { hasOlder, messages }: TimelineState,
): OlderMessages {
  const session = useSession();
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);

  const loadPage = useCallback(() => {
    if (!hasOlder) return;
    timeline.loadOlder().catch((error: unknown) => {
      logUnexpectedError(error);
      setFailureCode(getFailureCode(error));
    });
  }, [timeline, hasOlder]);

  const requestPage = useCallback(() => {
    setFailureCode(null);
    loadPage();
  }, [loadPage]);

  useEffect(() => {
    if (messages.length < MIN_MESSAGE_COUNT) loadPage();
  }, [messages.length, loadPage]);

  useEffect(() => {
    if (failureCode === null) return;
    return subscribeToEvents(session, ['connectionChanged'], () => {
      if (session.connection.getState() === 'online') requestPage();
    });
  }, [session, failureCode, requestPage]);

  return { historyFailureCode: failureCode, onLoadOlder: requestPage };
}
