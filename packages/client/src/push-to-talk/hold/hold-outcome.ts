import { MAX_ASSISTANT_SPEECH_DURATION_MS, MAX_TRANSMISSION_DURATION_MS } from '@all-one/protocol';

/** A shorter hold is a tap. */
const MIN_HOLD_DURATION_MS = 500;

export function getMaxHoldDurationMs(hold: { isAssistantRequest: boolean }): number {
  return hold.isAssistantRequest ? MAX_ASSISTANT_SPEECH_DURATION_MS : MAX_TRANSMISSION_DURATION_MS;
}

/** `interrupted` is a cancelled touch, a call, or leaving the foreground. */
export type HoldEndReason =
  'released' | 'discarded' | 'interrupted' | 'time_limit' | 'connection_lost';

/** Why a hold never opened the microphone. */
export type HoldRefusal = 'speaker_busy' | 'audio_busy' | 'microphone_denied' | 'too_short';

const SAVED_OUTCOMES = ['sent', 'time_limit', 'connection_lost'] as const;

export type HoldOutcome = (typeof SAVED_OUTCOMES)[number] | 'discarded' | HoldRefusal;

export function getHoldOutcome(reason: HoldEndReason, durationMs: number): HoldOutcome {
  if (reason === 'discarded') return reason;
  // The discard command cannot reach the media server, which keeps whatever it has received.
  if (reason === 'connection_lost') return reason;
  if (durationMs < MIN_HOLD_DURATION_MS) return 'too_short';
  return reason === 'time_limit' ? reason : 'sent';
}

/** Whether the hold becomes a voice message. */
export function isSavedOutcome(outcome: HoldOutcome): boolean {
  return SAVED_OUTCOMES.some((savedOutcome) => savedOutcome === outcome);
}
