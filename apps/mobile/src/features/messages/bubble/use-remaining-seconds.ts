import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import { useEffect, useReducer } from 'react';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { useMessageContext } from '../message-context';

/** Renders its component again each minute, and each second of the last minute. */
export function useRemainingSeconds(expiresAt: string | null): number | null {
  const { getServerTime } = useMessageContext();
  const isAppActive = useIsAppActive();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  const remainingMs = expiresAt === null ? null : Date.parse(expiresAt) - getServerTime();

  useEffect(() => {
    if (!isAppActive || remainingMs === null || remainingMs <= 0) return;
    const timer = setTimeout(addTick, getTickDelayMs(remainingMs));
    return () => clearTimeout(timer);
  }, [isAppActive, remainingMs, tickCount]);

  return remainingMs === null ? null : Math.max(Math.ceil(remainingMs / SECOND_MS), 0);
}

/** Seconds are rounded up, so a count of minutes drops one second after each whole minute. */
function getTickDelayMs(remainingMs: number): number {
  const intervalMs = remainingMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
  return Math.ceil((remainingMs + SECOND_MS) % intervalMs) || intervalMs;
}
