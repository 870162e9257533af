import type { AudioPacket } from '@all-one/node-media';

const SPEECH_THRESHOLD_DECIBELS = -45;
/** Longer than the pauses between words, so that the speaking indicator does not flicker. */
export const SPEECH_HANGOVER_MS = 600;
/** A silent or muted client still sends a packet every 400 ms, so a gap means a network problem. */
export const INTERRUPTION_TIMEOUT_MS = 1500;

/** The state of one call participant's microphone. */
export class CallSource {
  isMuted = false;
  isSpeaking = false;
  isInterrupted = false;
  /** Replaced at each unmute, which makes receivers remap the timestamps. */
  sourceKey = {};
  private lastSpeechTimeMs = -Infinity;
  private readonly interruptionTimer = setTimeout(
    () => this.updateState(false, true),
    INTERRUPTION_TIMEOUT_MS,
  );

  constructor(private readonly onChange: () => void) {}

  recordPacket({ levelDecibels = -Infinity }: AudioPacket): void {
    const timeMs = performance.now();
    if (levelDecibels > SPEECH_THRESHOLD_DECIBELS) this.lastSpeechTimeMs = timeMs;
    this.interruptionTimer.refresh();
    this.updateState(!this.isMuted && timeMs - this.lastSpeechTimeMs < SPEECH_HANGOVER_MS, false);
  }

  setMuted(isMuted: boolean): void {
    if (isMuted === this.isMuted) return;
    this.isMuted = isMuted;
    this.sourceKey = {};
    this.onChange();
  }

  stop(): void {
    clearTimeout(this.interruptionTimer);
  }

  private updateState(isSpeaking: boolean, isInterrupted: boolean): void {
    if (isSpeaking === this.isSpeaking && isInterrupted === this.isInterrupted) return;
    this.isSpeaking = isSpeaking;
    this.isInterrupted = isInterrupted;
    this.onChange();
  }
}
