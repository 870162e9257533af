export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time in milliseconds. The user or the network can change it. */
  now(): number;
  /** Milliseconds from an arbitrary origin. Never jumps, but stops while the phone sleeps. */
  getMonotonicTime(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
