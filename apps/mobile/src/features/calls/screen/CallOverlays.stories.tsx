import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { PermissionDialog } from '../../../session/PermissionDialog';
import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  createProfile,
  JONAS,
  OMAR,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import type { Participant } from '../call-participants';
import { AudioRouteSheet } from './AudioRouteSheet';
import { InviteSheet } from './InviteSheet';

const EIGHT_GUESTS = Array.from({ length: 8 }, (_, index) => createProfile(100 + index, 'Guest'));

function Invitations({ joined }: { joined: Profile[] }): ReactElement {
  const participants = joined.map(({ id }): Participant => ({ userId: id, status: 'silent' }));
  return (
    <InviteSheet
      isOpen
      members={TRAIL_CREW.members}
      participants={[...participants, { userId: JONAS.id, status: 'ringing' }]}
      onInvite={ignoreEvent}
      onClose={ignoreEvent}
    />
  );
}

export const Invite: Story = () => <Invitations joined={[ALEX, OMAR]} />;
export const InviteWhenFull: Story = () => <Invitations joined={EIGHT_GUESTS} />;
export const InviteWhenAllJoined: Story = () => <Invitations joined={TRAIL_CREW.members} />;

export const AudioRoutes: Story = () => (
  <AudioRouteSheet
    isOpen
    routes={{ selectedRoute: 'bluetooth', availableRoutes: ['earpiece', 'speaker', 'bluetooth'] }}
    onSelectRoute={ignoreEvent}
    onClose={ignoreEvent}
  />
);

export const MicrophoneDenied: Story = () => (
  <PermissionDialog permission="microphone" isOpen onClose={ignoreEvent} />
);
