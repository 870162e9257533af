import type { HoldOutcome } from '@all-one/client';
import {
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  MAX_TRANSMISSION_DURATION_MS,
  SECOND_MS,
} from '@all-one/protocol';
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

export function getOutcomeHint(
  outcome: HoldOutcome,
  speaker: SpeakerProfile | null,
): string | null {
  return outcome === 'speaker_busy' && speaker
    ? `${getSpeakerLabel(speaker)}. Wait for your turn.`
    : OUTCOME_HINTS[outcome];
}
