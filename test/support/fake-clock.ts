import type { Clock } from '@all-one/client';

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** A device clock that moves, and fires its timers, only when a test advances it. */
export class FakeClock implements Clock {
  private monotonicTime = 0;
  private readonly timers = new Set<Timer>();

  constructor(private wallTime: number) {}

  now() {
    return this.wallTime;
  }

  getMonotonicTime() {
    return this.monotonicTime;
  }

  startTimer(delayMs: number, callback: () => void) {
    const timer = { dueTime: this.monotonicTime + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  hasTimer(delayMs: number) {
    return [...this.timers].some((timer) => timer.dueTime === this.monotonicTime + delayMs);
  }

  advanceTime(durationMs: number) {
    this.wallTime += durationMs;
    this.monotonicTime += durationMs;
    const dueTimers = [...this.timers].filter((timer) => timer.dueTime <= this.monotonicTime);
    for (const timer of dueTimers.toSorted((first, second) => first.dueTime - second.dueTime)) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }

  /** Moves only the wall clock, as a clock correction or the phone's sleep does. */
  shiftWallTime(offsetMs: number) {
    this.wallTime += offsetMs;
  }
}
