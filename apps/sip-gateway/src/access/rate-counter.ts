import type { Clock } from '@all-one/common';

/** Counts events per key in fixed windows. Each new window frees the keys of the previous one. */
export class RateCounter {
  private readonly counts = new Map<string, number>();
  private windowEndTimeMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly maxCount: number,
    private readonly windowMs: number,
  ) {}

  isAtLimit(key: string): boolean {
    const timeMs = this.clock.getMonotonicTime();
    if (timeMs >= this.windowEndTimeMs) {
      this.counts.clear();
      this.windowEndTimeMs = timeMs + this.windowMs;
    }
    return (this.counts.get(key) ?? 0) >= this.maxCount;
  }

  /** Returns false, and counts nothing, if `key` is at its limit. */
  countEvent(key = ''): boolean {
    if (this.isAtLimit(key)) return false;
    this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
    return true;
  }
}
