import { SECOND_MS } from '@all-one/protocol';
import { useEffect, useState } from 'react';
import { subscribeToForeground } from '../../platform/foreground';
import { useSession } from '../../session/use-session';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** The server's time in milliseconds, so that a wrong phone clock changes no age on screen. */
export function useServerTime(): number {
  const { serverClock } = useSession();
  const [nowMs, setNowMs] = useState(() => serverClock.now());

  useEffect(() => {
    const refreshTime = (): void => setNowMs(serverClock.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock]);

  return nowMs;
}
