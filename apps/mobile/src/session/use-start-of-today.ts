import { MINUTE_MS } from '@all-one/protocol';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribeToEvents } from './subscribe-to-events';
import { useSession } from './use-session';

/** Returns the last local midnight by the server's clock, in milliseconds. */
export function useStartOfToday(): number {
  const session = useSession();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      // Unlike a timeout until midnight, an interval also follows a change of time zone.
      const timer = setInterval(listener, MINUTE_MS);
      // The client emits this event on every return to the foreground and after every reconnect.
      const unsubscribe = subscribeToEvents(session, ['expiryCutoffChanged'], listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [session],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    startOfDay(session.serverClock.now()).getTime(),
  );
}
