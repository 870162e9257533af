import type { CancelTimer, Clock } from '@all-one/common';

// The timer values of RFC 3261 section 17.
export const T1_MS = 500;
export const T2_MS = 4000;
export const TRANSACTION_TIMEOUT_MS = 64 * T1_MS;

/** Calls `sendMessage` after T1, then at intervals that double up to T2, until it is cancelled. */
export function startRetransmission(clock: Clock, sendMessage: () => void): CancelTimer {
  let cancelTimer: CancelTimer;
  function scheduleMessage(delayMs: number): void {
    cancelTimer = clock.startTimer(delayMs, () => {
      scheduleMessage(Math.min(2 * delayMs, T2_MS));
      sendMessage();
    });
  }
  scheduleMessage(T1_MS);
  return () => cancelTimer();
}
