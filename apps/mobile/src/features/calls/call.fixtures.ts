import type { CurrentCall } from '@all-one/client';
import type {
  Call,
  CallParticipant,
  Conversation,
  Profile,
  RoomParticipant,
} from '@all-one/protocol';
import {
  ALEX,
  createDirectConversation,
  getPastTimestamp,
  MAYA,
} from '../conversations/conversation.fixtures';
import { getCallStatus } from './call-status';
import { getDisplayedCurrentCall, type DisplayedCall } from './displayed-call';

export const DIRECT_CONVERSATION = createDirectConversation(MAYA);

export function createParticipants(
  state: CallParticipant['state'],
  ...profiles: Profile[]
): CallParticipant[] {
  return profiles.map(({ id }) => ({ userId: id, state }));
}

export function createOwnParticipation(
  state: CallParticipant['state'],
  overrides: Partial<Call['ownParticipation']> = {},
): Call['ownParticipation'] {
  return {
    state,
    inviterId: MAYA.id,
    isSilenced: false,
    isOnThisDevice: state === 'joined',
    deadlineAt: null,
    ...overrides,
  };
}

/** A call from MAYA that ALEX has answered. */
export function createCall(overrides: Partial<Call> = {}): Call {
  return {
    id: 'ca110000-0000-4000-8000-000000000001',
    source: 'app',
    conversationId: DIRECT_CONVERSATION.id,
    sipCaller: null,
    initiatorId: MAYA.id,
    state: 'live',
    endReason: null,
    createdAt: getPastTimestamp(13),
    answeredAt: getPastTimestamp(12.5),
    endedAt: null,
    participants: createParticipants('joined', ALEX, MAYA),
    ownParticipation: createOwnParticipation('joined'),
    ...overrides,
  };
}

export const OUTGOING_CALL = createCall({
  initiatorId: ALEX.id,
  state: 'ringing',
  answeredAt: null,
  participants: [...createParticipants('joined', ALEX), ...createParticipants('ringing', MAYA)],
});

export function createRoomParticipant(
  { id }: Profile,
  overrides: Partial<RoomParticipant> = {},
): RoomParticipant {
  return { userId: id, isMuted: false, isSpeaking: false, isInterrupted: false, ...overrides };
}

/** ALEX's device, connected to the call of `createCall`. */
export function createCurrentCall(overrides: Partial<CurrentCall> = {}): CurrentCall {
  return {
    conversationId: DIRECT_CONVERSATION.id,
    call: createCall(),
    phase: overrides.endReason ? 'ended' : 'connected',
    endReason: null,
    isMuted: false,
    roomParticipants: [createRoomParticipant(ALEX), createRoomParticipant(MAYA)],
    enteredUserIds: [ALEX.id, MAYA.id],
    ...overrides,
  };
}

export function createDisplayedCall(
  overrides: Partial<CurrentCall> = {},
  conversation: Conversation | null = DIRECT_CONVERSATION,
): DisplayedCall {
  const context = { conversation, currentUserId: ALEX.id };
  const currentCall = createCurrentCall(overrides);
  return getDisplayedCurrentCall(currentCall, context, getCallStatus(currentCall, ALEX.id), 727);
}
