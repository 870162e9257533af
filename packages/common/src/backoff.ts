import { SECOND_MS } from '@all-one/protocol';

const INITIAL_DELAY_MS = 500;
export const MAX_BACKOFF_DELAY_MS = 30 * SECOND_MS;

/** Doubles with each failure. The jitter spreads out the clients of a restarted server. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_BACKOFF_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
