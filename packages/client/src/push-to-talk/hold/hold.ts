import type { CancelTimer } from '@all-one/common';
import { computeWaveform } from '@all-one/protocol';
import { runInBackground } from '../../session-context';
import type { Capture, HoldTarget } from './capture';
import {
  getHoldOutcome,
  getMaxHoldDurationMs,
  type HoldEndReason,
  type HoldOutcome,
  isSavedOutcome,
} from './hold-outcome';
import { type CaptureDependencies, startCapture } from './start-capture';

const LEVEL_INTERVAL_MS = 100;
/** Users release the button during their last syllable, and audio lags the touch event. */
export const RELEASE_DELAY_MS = 150;

export interface HoldState {
  conversationId: string;
  isAssistantRequest: boolean;
  /** The microphone is closed while the phase is `starting`. */
  phase: 'starting' | Capture['mode'];
  durationMs: number;
  /** The microphone's peak amplitudes so far, from 0 to 1, one per `LEVEL_INTERVAL_MS`. */
  levels: number[];
  listenerCount: number;
}

/** One press of the talk button, from opening the microphone to saving the voice message. */
export class Hold {
  private state: HoldState;
  private hasEnded = false;
  private resolveEnd?: (reason: HoldEndReason) => void;
  private readonly ended = new Promise<HoldEndReason>((resolve) => (this.resolveEnd = resolve));
  private startTimeMs = 0;
  private readonly levels: number[] = [];
  private cancelUpdate?: CancelTimer;

  constructor(
    private readonly dependencies: CaptureDependencies,
    private readonly target: HoldTarget,
  ) {
    const { conversationId, isAssistantRequest } = target;
    this.state = {
      conversationId,
      isAssistantRequest,
      phase: 'starting',
      durationMs: 0,
      levels: [],
      listenerCount: 0,
    };
  }

  /** Null from the moment that the hold ends, although `run` may still be saving it. */
  getState(): HoldState | null {
    return this.hasEnded ? null : this.state;
  }

  async run(): Promise<HoldOutcome> {
    try {
      const capture = await startCapture(this.dependencies, {
        target: this.target,
        holdEnded: this.ended,
        hasHoldEnded: () => this.hasEnded,
        onEnd: (reason) => this.end(reason),
      });
      return typeof capture === 'string' ? capture : await this.captureUntilEnd(capture);
    } finally {
      this.end('interrupted');
      await this.dependencies.liveAudio.setHold(null);
    }
  }

  /** Only the first reason counts. */
  end(reason: HoldEndReason): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.cancelUpdate?.();
    this.resolveEnd?.(reason);
    this.dependencies.context.events.emit('holdChanged');
  }

  private async captureUntilEnd(capture: Capture): Promise<HoldOutcome> {
    const { clock } = this.dependencies.context;
    this.startTimeMs = clock.getMonotonicTime();
    if (!this.hasEnded) this.updateProgress(capture);

    const reason = await this.ended;
    const durationMs = this.getDurationMs();
    const outcome = getHoldOutcome(reason, durationMs);
    if (!isSavedOutcome(outcome)) {
      capture.discard();
      return outcome;
    }
    if (reason === 'released') {
      await new Promise<void>((resolve) => clock.startTimer(RELEASE_DELAY_MS, resolve));
    }
    await capture.save({ durationMs, waveform: computeWaveform(this.levels) });
    return outcome;
  }

  private getDurationMs(): number {
    const elapsedMs = this.dependencies.context.clock.getMonotonicTime() - this.startTimeMs;
    return Math.min(Math.round(elapsedMs), getMaxHoldDurationMs(this.target));
  }

  private updateProgress(capture: Capture): void {
    const { context } = this.dependencies;
    const durationMs = this.getDurationMs();
    if (durationMs === getMaxHoldDurationMs(this.target)) return this.end('time_limit');

    this.cancelUpdate = context.clock.startTimer(LEVEL_INTERVAL_MS, () =>
      this.updateProgress(capture),
    );
    this.state = {
      ...this.state,
      phase: capture.mode,
      durationMs,
      levels: [...this.levels],
      listenerCount: capture.countListeners(),
    };
    context.events.emit('holdChanged');
    runInBackground(context, this.measureLevel(capture));
  }

  private async measureLevel(capture: Capture): Promise<void> {
    this.levels.push(await capture.getLevel());
  }
}
