import type { CurrentCall } from '@all-one/client';
import type { Call, Conversation, SipCaller } from '@all-one/protocol';
import { formatDuration } from '../../ui/duration-format';
import { getConversationTitle } from '../conversations/conversation-title';
import { getMemberName } from '../conversations/member-name';
import { getCallEnding, getSipCallEnding, type CallEnding } from './call-ending';
import {
  listParticipants,
  listPeerStatuses,
  type Participant,
  type ParticipantStatus,
} from './call-participants';
import type { CallStatus } from './call-status';

export interface CallContext {
  /** Null for a SIP call, until a new conversation is synced, and after removal from a group. */
  conversation: Conversation | null;
  currentUserId: string;
}

/** The device's incoming or current call, as the Call screen and the call bar show it. */
export interface DisplayedCall extends CallContext {
  sipCaller: SipCaller | null;
  status: CallStatus;
  statusText: string;
  ending: CallEnding | null;
  isMuted: boolean;
  participants: Participant[];
  /** The status of the other side, in a call between two. */
  peerStatus?: ParticipantStatus;
}

export const PROGRESS_TEXTS: Partial<Record<CallStatus | Participant['status'], string>> = {
  calling: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
};

export function getCallTitle({ conversation, currentUserId, sipCaller }: DisplayedCall): string {
  if (sipCaller) return sipCaller.endpointLabel;
  return conversation ? getConversationTitle(conversation, currentUserId) : 'All One';
}

export function getDisplayedIncomingCall(call: Call, context: CallContext): DisplayedCall {
  const { conversation, currentUserId } = context;
  const inviterId = call.ownParticipation?.inviterId ?? call.initiatorId;
  const statusText =
    conversation?.type === 'group'
      ? `Group call from ${getMemberName(conversation, inviterId, currentUserId)}`
      : 'Incoming call';
  return {
    ...context,
    sipCaller: call.sipCaller,
    status: 'incoming',
    statusText,
    ending: null,
    isMuted: false,
    participants: [],
  };
}

export function getDisplayedCurrentCall(
  currentCall: CurrentCall,
  context: CallContext,
  status: CallStatus,
  durationSeconds: number,
): DisplayedCall {
  const { endReason, isMuted } = currentCall;
  const sipCaller = currentCall.call?.sipCaller ?? null;
  const ending = endReason && (sipCaller ? getSipCallEnding(endReason) : getCallEnding(endReason));
  return {
    ...context,
    sipCaller,
    status,
    statusText: ending?.title ?? PROGRESS_TEXTS[status] ?? formatDuration(durationSeconds),
    ending,
    isMuted,
    participants: listParticipants(currentCall, context.currentUserId),
    peerStatus: listPeerStatuses(currentCall, context.currentUserId)[0],
  };
}
