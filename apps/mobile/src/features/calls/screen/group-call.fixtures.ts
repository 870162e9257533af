import type { Profile } from '@all-one/protocol';
import {
  ALEX,
  createGroup,
  createProfile,
  ELENA,
  JONAS,
  LONG_NAME_PROFILE,
  MAYA,
  OMAR,
  PRIYA,
  SAM,
} from '../../conversations/conversation.fixtures';
import {
  createCall,
  createDisplayedCall,
  createParticipants,
  createRoomParticipant,
} from '../call.fixtures';
import type { DisplayedCall } from '../displayed-call';

const LAYLA = createProfile(71, 'ليلى حداد');
export const OTHER_MEMBERS = [OMAR, PRIYA, JONAS, MAYA, SAM, ELENA, LAYLA, LONG_NAME_PROFILE];
export const LARGE_GROUP = createGroup(13, 'Trail crew', [ALEX, ...OTHER_MEMBERS]);

/** MAYA has disconnected from the room, and SAM has not connected yet. */
const ROOM_PARTICIPANTS = [
  createRoomParticipant(OMAR, { isSpeaking: true }),
  ...[PRIYA, LONG_NAME_PROFILE].map((profile) => createRoomParticipant(profile, { isMuted: true })),
  ...[ALEX, ELENA, LAYLA].map((profile) => createRoomParticipant(profile)),
];

export function createGroupCall(joined: Profile[], ringing: Profile[] = []): DisplayedCall {
  const participants = [
    ...createParticipants('joined', ALEX, ...joined),
    ...createParticipants('ringing', ...ringing),
  ];
  const currentCall = { call: createCall({ participants }), roomParticipants: ROOM_PARTICIPANTS };
  return createDisplayedCall(currentCall, LARGE_GROUP);
}
