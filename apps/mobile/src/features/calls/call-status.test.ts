import { ALEX, MAYA, OMAR } from '../conversations/conversation.fixtures';
import { getCallStatus } from './call-status';
import {
  createCall,
  createCurrentCall,
  createParticipants,
  createRoomParticipant,
  OUTGOING_CALL,
} from './call.fixtures';

it.each([
  ['calling', 'the server has not responded', { call: null, phase: 'connecting' }],
  ['calling', 'the caller has not reached the room', { call: OUTGOING_CALL, phase: 'connecting' }],
  ['ringing', 'nobody has answered', { call: OUTGOING_CALL }],
  ['connecting', 'this device has just accepted', { phase: 'connecting' }],
  ['connecting', 'the peer has just accepted', { roomParticipants: [], enteredUserIds: [] }],
  ['live', 'both are in the room', {}],
  [
    'live',
    'the peer is muted',
    { roomParticipants: [createRoomParticipant(MAYA, { isMuted: true })] },
  ],
  ['reconnecting', 'this device has disconnected from the room', { phase: 'reconnecting' }],
  ['reconnecting', 'the peer has disconnected from the room', { roomParticipants: [] }],
  [
    'reconnecting',
    "the peer's audio has stopped",
    { roomParticipants: [createRoomParticipant(MAYA, { isInterrupted: true })] },
  ],
  ['ended', 'the user has hung up', { endReason: 'hung_up' }],
])('is %s when %s', (expectedStatus, _condition, overrides) => {
  expect(getCallStatus(createCurrentCall(overrides), ALEX.id)).toBe(expectedStatus);
});

it('stays live when one of two other participants disconnects', () => {
  const currentCall = createCurrentCall({
    call: createCall({ participants: createParticipants('joined', ALEX, MAYA, OMAR) }),
    roomParticipants: [createRoomParticipant(OMAR)],
  });

  expect(getCallStatus(currentCall, ALEX.id)).toBe('live');
});
