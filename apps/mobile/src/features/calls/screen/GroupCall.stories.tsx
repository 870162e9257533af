import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { BUILT_IN_AUDIO_ROUTES } from '../../../platform/audio-routing';
import type { Story } from '../../../ui/story';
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
import { ExampleCall } from './ExampleCall.fixtures';

const LAYLA = createProfile(71, 'ليلى حداد');
const OTHERS = [OMAR, PRIYA, JONAS, MAYA, SAM, ELENA, LAYLA, LONG_NAME_PROFILE];
const GROUP = createGroup(13, 'Trail crew', [ALEX, ...OTHERS]);

/** MAYA has disconnected from the room, and SAM has not connected yet. */
const ROOM_PARTICIPANTS = [
  createRoomParticipant(OMAR, { isSpeaking: true }),
  ...[PRIYA, LONG_NAME_PROFILE].map((profile) => createRoomParticipant(profile, { isMuted: true })),
  ...[ALEX, ELENA, LAYLA].map((profile) => createRoomParticipant(profile)),
];

function Example({ joined, ringing }: Record<'joined' | 'ringing', Profile[]>): ReactElement {
  const participants = [
    ...createParticipants('joined', ALEX, ...joined),
    ...createParticipants('ringing', ...ringing),
  ];
  const currentCall = { call: createCall({ participants }), roomParticipants: ROOM_PARTICIPANTS };
  return (
    <ExampleCall
      call={createDisplayedCall(currentCall, GROUP)}
      routes={{ ...BUILT_IN_AUDIO_ROUTES, selectedRoute: 'speaker' }}
    />
  );
}

export const Two: Story = () => <Example joined={[OMAR]} ringing={[]} />;
export const Three: Story = () => <Example joined={[OMAR, PRIYA]} ringing={[]} />;
export const Four: Story = () => <Example joined={[OMAR, PRIYA]} ringing={[JONAS]} />;
export const Eight: Story = () => (
  <Example joined={[OMAR, PRIYA, MAYA, SAM, ELENA, LAYLA, LONG_NAME_PROFILE]} ringing={[]} />
);
export const RingingMoreThanFit: Story = () => <Example joined={[]} ringing={OTHERS} />;
export const Full: Story = () => (
  <ExampleCall call={createDisplayedCall({ endReason: 'call_full' }, GROUP)} />
);
