import type { ReactElement } from 'react';
import { ignoreEvent, type Story, STORY_TIME_MS } from '../../../ui/story';
import { OPEN_DIALOG } from '../../contacts/contact.fixtures';
import { ALEX, JONAS, SAM } from '../../conversations/conversation.fixtures';
import {
  CLOSED_DIALOG,
  createCircleEvent,
  createCircleMember,
  FAMILY_CIRCLE,
  HOME,
  SCHOOL,
} from '../circle.fixtures';
import { CircleInfoView, type CircleInfoViewProps } from './CircleInfoView';

function Example(props: Partial<CircleInfoViewProps>): ReactElement {
  return (
    <CircleInfoView
      circle={FAMILY_CIRCLE}
      currentUserId={ALEX.id}
      isMuted={false}
      nowMs={STORY_TIME_MS}
      memberToRemove={null}
      leaveDialog={CLOSED_DIALOG}
      deleteDialog={CLOSED_DIALOG}
      removeDialog={CLOSED_DIALOG}
      onRename={ignoreEvent}
      onOpenGeofences={ignoreEvent}
      onChangeMuted={ignoreEvent}
      onInvite={ignoreEvent}
      onOpenProfile={ignoreEvent}
      onRemoveMember={ignoreEvent}
      onLeave={ignoreEvent}
      onDelete={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Owner: Story = () => <Example />;

export const MemberWithActivity: Story = () => (
  <Example
    isMuted
    circle={{
      ...FAMILY_CIRCLE,
      ownerId: JONAS.id,
      members: FAMILY_CIRCLE.members.slice(0, 2),
      events: [
        createCircleEvent('arrived', JONAS, 12, SCHOOL),
        createCircleEvent('departed', JONAS, 31, HOME),
      ],
    }}
  />
);

export const Leaving: Story = () => <Example leaveDialog={OPEN_DIALOG} />;

export const Removing: Story = () => (
  <Example memberToRemove={createCircleMember(SAM)} removeDialog={OPEN_DIALOG} />
);
