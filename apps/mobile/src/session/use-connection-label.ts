import type { ConnectionState, SessionProblem } from '@all-one/client';
import { useEffect, useState } from 'react';
import { useSessionValue } from './use-session-value';

/** The client reconnects on every return to the foreground, and usually finishes within this. */
const RECONNECT_LABEL_DELAY_MS = 1000;

const CONNECTION_LABELS: Record<ConnectionState, string | null> = {
  offline: 'Waiting for network…',
  connecting: 'Connecting…',
  syncing: 'Updating…',
  online: null,
};

const PROBLEM_LABELS: Record<SessionProblem, string> = {
  app_outdated: 'Update the app to connect',
  cache_full: 'Phone storage is full',
  cache_unreadable: "Can't read phone storage",
};

/** Returns the connection state in the users' words, or null if there is nothing to report. */
export function useConnectionLabel(): string | null {
  const state = useSessionValue('connectionChanged', (session) => session.connection.getState());
  const problem = useSessionValue('problemChanged', (session) => session.health.getProblem());
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const isOnline = state === 'online';

  useEffect(() => {
    if (isOnline) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), RECONNECT_LABEL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isOnline]);

  if (problem) return PROBLEM_LABELS[problem];
  return state === 'offline' || hasDelayElapsed ? CONNECTION_LABELS[state] : null;
}
