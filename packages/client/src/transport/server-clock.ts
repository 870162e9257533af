import type { Clock } from '@all-one/common';

interface TimeSample {
  serverTimeMs: number;
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Estimates the server's time, so that a wrong device clock cannot change when messages expire. */
export class ServerClock {
  private sample: TimeSample;
  private isForeground = true;

  /** `offsetMs` is the server's time minus the wall-clock time, as last measured. */
  constructor(
    private readonly clock: Clock,
    offsetMs: number,
  ) {
    this.sample = this.createSample(clock.now() + offsetMs);
  }

  now(): number {
    const monotonicElapsedMs = this.clock.getMonotonicTime() - this.sample.monotonicTimeMs;
    if (this.isForeground) return this.sample.serverTimeMs + monotonicElapsedMs;

    // In the background the phone can sleep, and only the wall clock counts that time.
    const wallElapsedMs = this.clock.now() - this.sample.wallTimeMs;
    return this.sample.serverTimeMs + Math.max(monotonicElapsedMs, wallElapsedMs);
  }

  /** Returns `now()` in ISO 8601, which compares as text with the protocol's timestamps. */
  getTimestamp(): string {
    return new Date(this.now()).toISOString();
  }

  getOffsetMs(): number {
    return this.now() - this.clock.now();
  }

  setTime(serverTimeMs: number): void {
    this.sample = this.createSample(serverTimeMs);
  }

  setForeground(isForeground: boolean): void {
    this.setTime(this.now());
    this.isForeground = isForeground;
  }

  private createSample(serverTimeMs: number): TimeSample {
    return {
      serverTimeMs,
      wallTimeMs: this.clock.now(),
      monotonicTimeMs: this.clock.getMonotonicTime(),
    };
  }
}
