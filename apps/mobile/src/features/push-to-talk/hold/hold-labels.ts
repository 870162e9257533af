import type { HoldOutcome, HoldState } from '@all-one/client';
import {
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
  if (phase === 'starting') return 'Connecting…';
  if (phase === 'local') {
    return isNarrow || isNearTimeLimit(hold) ? 'Not live' : 'Recording, not live';
  }
  if (listenerCount === 0 || isNearTimeLimit(hold)) return 'Live';
  return isNarrow ? `${listenerCount} listening` : `Live · ${listenerCount} listening`;
}

export function isNearTimeLimit({ durationMs }: HoldState): boolean {
  return durationMs >= TRANSMISSION_WARNING_DURATION_MS;
}

export function getHoldTime(hold: HoldState): string {
  if (!isNearTimeLimit(hold)) return formatElapsedTime(hold.durationMs);
  return `${Math.ceil((MAX_TRANSMISSION_DURATION_MS - hold.durationMs) / SECOND_MS)} s left`;
}
