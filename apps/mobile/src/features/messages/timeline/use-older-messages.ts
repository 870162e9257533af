import { getFailureCode, type FailureCode, type Timeline } from '@all-one/client';
import { useCallback, useEffect, useState } from 'react';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSessionValue } from '../../../session/use-session-value';

/** Fewer messages may not fill the screen, so scrolling could not request the next page. */
const MIN_MESSAGE_COUNT = 30;

export interface OlderMessages {
  /** Why the last page of history did not load. */
  historyFailureCode: FailureCode | null;
  onLoadOlder: () => void;
}

/** Loads history on request. A request that failed is repeated when the connection returns. */
export function useOlderMessages(timeline: Timeline, messageCount: number): OlderMessages {
  const [isRequested, setIsRequested] = useState(false);
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);
  const isOnline = useSessionValue(
    'connectionChanged',
    ({ connection }) => connection.getState() === 'online',
  );
  const isPageNeeded =
    timeline.getState().hasOlder && (isRequested || messageCount < MIN_MESSAGE_COUNT);

  const loadPage = useCallback(
    () =>
      timeline.loadOlder().then(
        () => {
          setIsRequested(false);
          setFailureCode(null);
        },
        (error: unknown) => {
          logUnexpectedError(error);
          setFailureCode(getFailureCode(error));
        },
      ),
    [timeline],
  );

  useEffect(() => {
    if (isPageNeeded) void loadPage();
  }, [isPageNeeded, isOnline, loadPage]);

  function requestPage(): void {
    setIsRequested(timeline.getState().hasOlder);
    if (failureCode === null) return;
    setFailureCode(null);
    void loadPage();
  }

  return { historyFailureCode: failureCode, onLoadOlder: requestPage };
}
