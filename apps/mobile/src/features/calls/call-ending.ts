import type { LocalCallEndReason } from '@all-one/client';
import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';

export interface CallEnding {
  /** A `normal` ending is dismissed automatically. A `retryable` one offers to call again. */
  kind: 'normal' | 'retryable' | 'final';
  title: string;
  description?: string;
}

const NORMAL_ENDING: CallEnding = { kind: 'normal', title: 'Call ended' };
const FAILED_ENDING: CallEnding = { kind: 'retryable', title: "Call couldn't connect" };
const NETWORK_ADVICE = 'Check your connection and try again.';

const ENDINGS: Partial<Record<LocalCallEndReason, CallEnding>> = {
  call_ended: NORMAL_ENDING,
  cancelled: NORMAL_ENDING,
  completed: NORMAL_ENDING,
  forbidden: NORMAL_ENDING,
  hung_up: NORMAL_ENDING,
  not_found: NORMAL_ENDING,
  busy: { kind: 'retryable', title: 'Busy', description: "They're on another call." },
  declined: { kind: 'retryable', title: 'Call declined' },
  missed: { kind: 'retryable', title: 'No answer' },
  failed: { ...FAILED_ENDING, description: NETWORK_ADVICE },
  connection_lost: { kind: 'retryable', title: 'Connection lost', description: NETWORK_ADVICE },
  call_full: {
    kind: 'retryable',
    title: 'Call is full',
    description: `A call can have up to ${MAX_CALL_PARTICIPANTS} people. You can join when someone leaves.`,
  },
  already_in_call: {
    kind: 'final',
    title: "You're already in a call",
    description: 'End the call on your other device first.',
  },
  media_not_configured: {
    kind: 'final',
    title: "Calls aren't set up",
    description: 'Ask the person who runs your server to turn them on.',
  },
  rate_limited: { kind: 'final', title: 'Too many calls', description: 'Try again later.' },
};

export function getCallEnding(endReason: LocalCallEndReason): CallEnding {
  return ENDINGS[endReason] ?? FAILED_ENDING;
}

/** The app cannot call a SIP endpoint, so no ending offers to. */
export function getSipCallEnding(endReason: LocalCallEndReason): CallEnding {
  const ending = getCallEnding(endReason);
  if (ending.kind !== 'retryable') return ending;
  const description = "A desk phone can't be called back, so wait for it to call again.";
  return { kind: 'final', title: ending.title, description };
}
