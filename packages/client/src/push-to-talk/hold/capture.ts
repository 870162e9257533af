import type { MessageVoice } from '../../cache/outbox-store';

/** The voice message that a hold becomes. It is fixed at the press. */
export interface HoldTarget {
  conversationId: string;
  messageId: string;
  ttlSeconds: number | null;
  replyToId: string | null;
  /** A request is never live, and has a shorter time limit. */
  isAssistantRequest: boolean;
}

export type VoiceSummary = Pick<MessageVoice, 'durationMs' | 'waveform'>;

/** An open microphone and the destination of its audio. `save` and `discard` close it. */
export interface Capture {
  mode: 'live' | 'local';
  /** Returns the recent peak amplitude, from 0 to 1. */
  getLevel(): Promise<number>;
  countListeners(): number;
  /** `summary` is shown until the server has measured the audio. */
  save(summary: VoiceSummary): Promise<void>;
  discard(): void;
}
