import { getMaxHoldDurationMs, type HoldState } from '@all-one/client';
import {
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  SECOND_MS,
  TRANSMISSION_WARNING_DURATION_MS,
} from '@all-one/protocol';
import { formatElapsedTime } from '../../voice-messages/voice-labels';

const ASSISTANT_WARNING_DURATION_MS = MAX_ASSISTANT_SPEECH_DURATION_MS - 2 * SECOND_MS;

/** The title is shorter near the time limit, because the countdown is wider than the timer. */
export function getHoldTitle(hold: HoldState, isNarrow: boolean): string {
  const { phase, listenerCount } = hold;
  if (hold.isAssistantRequest) {
    if (phase === 'starting') return 'Starting…';
    return isNarrow ? 'Speak' : 'Listening…';
  }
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
