import type { Session } from '@all-one/client';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribeToEvents, type SessionEventType } from './subscribe-to-events';
import { useSession } from './use-session';

/**
 * Reads a value that the session holds in memory, such as the connection state. `getValue` must
 * return an identical value until `eventType` is emitted.
 */
export function useSessionValue<Value>(
  eventType: SessionEventType,
  getValue: (session: Session) => Value,
): Value {
  const session = useSession();
  const subscribeToEvent = useCallback(
    (listener: () => void) => subscribeToEvents(session, [eventType], listener),
    [session, eventType],
  );
  return useSyncExternalStore(subscribeToEvent, () => getValue(session));
}
