import { getMaxHoldDurationMs, type HoldOutcome, type HoldState } from '@all-one/client';
import {
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  MAX_TRANSMISSION_DURATION_MS,
  SECOND_MS,
  TRANSMISSION_WARNING_DURATION_MS,
} from '@all-one/protocol';
import { formatElapsedTime } from '../../voice-messages/voice-labels';
import { getSpeakerLabel, type SpeakerProfile } from '../speaker-label';

const OUTCOME_HINTS: Record<HoldOutcome, string | null> = {
  sent: null,
  microphone_denied: null,
  too_short: 'Hold to talk, release to send',
  discarded: 'Recording discarded',
  time_limit: `Sent. You can talk for ${MAX_TRANSMISSION_DURATION_MS / SECOND_MS} seconds at a time.`,
  connection_lost: 'Connection lost. What got through will be sent.',
  speaker_busy: 'Someone else is talking',
  audio_busy: "You can't use the walkie-talkie during a call",
};

export const ASSISTANT_OUTCOME_HINTS = {
  ...OUTCOME_HINTS,
  time_limit: `Sent. Alexa listens for ${MAX_ASSISTANT_SPEECH_DURATION_MS / SECOND_MS} seconds at a time.`,
  audio_busy: "You can't talk to Alexa during a call",
};

const ASSISTANT_WARNING_DURATION_MS = MAX_ASSISTANT_SPEECH_DURATION_MS - 2 * SECOND_MS;

export function getOutcomeHint(
  outcome: HoldOutcome,
  speaker: SpeakerProfile | null,
): string | null {
  return outcome === 'speaker_busy' && speaker
    ? `${getSpeakerLabel(speaker)}. Wait for your turn.`
    : OUTCOME_HINTS[outcome];
}

/** The title is shorter near the time limit, because the countdown is wider than the timer. */
export function getHoldTitle(hold: HoldState, isNarrow: boolean): string {
  const { phase, listenerCount } = hold;
  if (hold.isAssistantRequest) return phase === 'starting' ? 'Starting…' : 'Listening…';
  if (phase === 'starting') return 'Connecting…';
  if (phase === 'local') {
    return isNarrow || isNearTimeLimit(hold) ? 'Not live' : 'Recording, not live';
  }
  if (listenerCount === 0 || isNearTimeLimit(hold)) return 'Live';
  return isNarrow ? `${listenerCount} listening` : `Live · ${listenerCount} listening`;
}

export function isNearTimeLimit({ durationMs, isAssistantRequest }: HoldState): boolean {
  if (isAssistantRequest) return durationMs >= ASSISTANT_WARNING_DURATION_MS;
  return durationMs >= TRANSMISSION_WARNING_DURATION_MS;
}

export function getHoldTime(hold: HoldState): string {
  if (!hold.isAssistantRequest && !isNearTimeLimit(hold)) return formatElapsedTime(hold.durationMs);
  return `${Math.ceil((getMaxHoldDurationMs(hold) - hold.durationMs) / SECOND_MS)} s left`;
}
