import type { CancelTimer, Clock } from '@all-one/common';
import { FRAME_DURATION_MS } from '@all-one/node-media';
import { PCM_FRAME_SAMPLE_COUNT } from './codecs';

/** After a stall, frames that are older than this are skipped rather than sent in a burst. */
const MAX_BACKLOG_MS = 200;

/** Produces a frame every 20 ms: the rest of the current tone, or else silence. */
export class FrameGenerator {
  private remainingTone: Int16Array = new Int16Array(0);
  private nextFrameTimeMs = 0;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly onFrame: (samples: Int16Array) => void,
  ) {}

  start(): void {
    this.stop();
    this.delayNextFrame(0);
    this.sendDueFrames();
  }

  stop(): void {
    this.cancelTimer?.();
  }

  playTone(samples: Int16Array): void {
    this.remainingTone = samples;
    this.start();
  }

  isPlayingTone(): boolean {
    return this.remainingTone.length > 0;
  }

  delayNextFrame(delayMs: number): void {
    this.nextFrameTimeMs = this.clock.getMonotonicTime() + delayMs;
  }

  private sendDueFrames(): void {
    const timeMs = this.clock.getMonotonicTime();
    this.nextFrameTimeMs = Math.max(this.nextFrameTimeMs, timeMs - MAX_BACKLOG_MS);
    while (this.nextFrameTimeMs <= timeMs) {
      const samples = new Int16Array(PCM_FRAME_SAMPLE_COUNT);
      samples.set(this.remainingTone.subarray(0, PCM_FRAME_SAMPLE_COUNT));
      this.remainingTone = this.remainingTone.subarray(PCM_FRAME_SAMPLE_COUNT);
      this.nextFrameTimeMs += FRAME_DURATION_MS;
      this.onFrame(samples);
    }
    const delayMs = Math.ceil(this.nextFrameTimeMs - timeMs);
    this.cancelTimer = this.clock.startTimer(delayMs, () => this.sendDueFrames());
  }
}
