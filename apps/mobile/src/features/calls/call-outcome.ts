import type { CallHistoryEntry } from '@all-one/client';
import { SECOND_MS, type CallEndReason, type SystemEvent } from '@all-one/protocol';
import { formatRoundedDuration } from '../../ui/duration-format';

export type CallEndedEvent = Extract<SystemEvent, { type: 'call_ended' }>;

/** How an ended call appears to one user, in a conversation and in the history. */
export interface CallOutcome {
  direction: CallHistoryEntry['direction'];
  label: 'Outgoing' | 'Incoming' | 'Group' | 'Missed' | 'Declined';
  /** The duration, or why an outgoing call was not answered. */
  detail: string | null;
}

const UNANSWERED_DETAILS: Partial<Record<CallEndReason, string>> = {
  busy: 'Busy',
  cancelled: 'Cancelled',
  declined: 'Declined',
  failed: "Couldn't connect",
};

const MISSED_OUTCOME: CallOutcome = { direction: 'missed', label: 'Missed', detail: null };
const DECLINED_OUTCOME: CallOutcome = {
  direction: 'incoming',
  label: 'Declined',
  detail: null,
};

export function getEventOutcome(
  { endReason, durationSeconds }: CallEndedEvent,
  { isOutgoing, isGroup = false }: { isOutgoing: boolean; isGroup?: boolean },
): CallOutcome {
  const duration = durationSeconds === null ? null : formatRoundedDuration(durationSeconds);
  const detail = UNANSWERED_DETAILS[endReason] ?? duration ?? 'No answer';
  if (isOutgoing) return { direction: 'outgoing', label: 'Outgoing', detail };
  if (duration !== null) {
    // The event does not say which members of a group answered.
    return { direction: 'incoming', label: isGroup ? 'Group' : 'Incoming', detail };
  }
  return endReason === 'declined' ? DECLINED_OUTCOME : MISSED_OUTCOME;
}

/** Unlike the event, an entry knows the user's own part in a group call. */
export function getEntryOutcome({ call, direction }: CallHistoryEntry): CallOutcome {
  if (direction === 'missed') return MISSED_OUTCOME;
  if (call.ownParticipation?.state === 'declined') return DECLINED_OUTCOME;

  const { answeredAt, endedAt, endReason } = call;
  const durationSeconds =
    answeredAt && endedAt
      ? Math.round((Date.parse(endedAt) - Date.parse(answeredAt)) / SECOND_MS)
      : null;
  return getEventOutcome(
    { type: 'call_ended', endReason: endReason ?? 'completed', durationSeconds },
    { isOutgoing: direction === 'outgoing' },
  );
}

export function appendDetail(text: string, { detail }: CallOutcome): string {
  return detail === null ? text : `${text} · ${detail}`;
}

export function formatOutcome(outcome: CallOutcome): string {
  return appendDetail(`${outcome.label} call`, outcome);
}
