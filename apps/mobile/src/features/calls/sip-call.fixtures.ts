import type { CurrentCall } from '@all-one/client';
import type { Call, SipCaller } from '@all-one/protocol';
import { ALEX, SAM } from '../conversations/conversation.fixtures';
import {
  createCall,
  createDisplayedCall,
  createParticipants,
  createRoomParticipant,
} from './call.fixtures';
import type { DisplayedCall } from './displayed-call';

export const SIP_ROOM_PARTICIPANTS = [
  createRoomParticipant(ALEX),
  createRoomParticipant(SAM, { sipEndpointLabel: 'Front desk' }),
];

/** A call from SAM's endpoint that ALEX has answered. */
export function createSipCall(callerOverrides: Partial<SipCaller> = {}): Call {
  const sipCaller = {
    endpointLabel: 'Front desk',
    callerName: null,
    owner: SAM,
    ...callerOverrides,
  };
  return createCall({
    source: 'sip',
    conversationId: null,
    sipCaller,
    initiatorId: sipCaller.owner.id,
    participants: createParticipants('joined', ALEX),
  });
}

export function createDisplayedSipCall(overrides: Partial<CurrentCall> = {}): DisplayedCall {
  const call = createSipCall({ callerName: 'Room 12' });
  return createDisplayedCall(
    { conversationId: null, call, roomParticipants: SIP_ROOM_PARTICIPANTS, ...overrides },
    null,
  );
}
