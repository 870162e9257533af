import type { ReactElement } from 'react';
import { ExampleTabs } from '../../../app/navigation/ExampleTabs.fixtures';
import { ignoreEvent, type Story, STORY_TIME_MS } from '../../../ui/story';
import { ALEX, JONAS } from '../../conversations/conversation.fixtures';
import {
  CIRCLE_INVITATION,
  createCircleEvent,
  createSharingIssue,
  FAMILY_CIRCLE,
  LARGE_CIRCLE,
  SCHOOL,
  SOS_CIRCLE,
} from '../circle.fixtures';
import { CircleListView, type CircleListViewProps } from './CircleListView';

const PAUSED_CIRCLE = { ...LARGE_CIRCLE, ownStatus: 'paused' } as const;
const CIRCLES = [
  { ...FAMILY_CIRCLE, events: [createCircleEvent('arrived', JONAS, 12, SCHOOL)] },
  PAUSED_CIRCLE,
];

function Example(props: Partial<CircleListViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="CircleList">
      <CircleListView
        circles={CIRCLES}
        hasFailed={false}
        currentUserId={ALEX.id}
        isLocationOff={false}
        startOfTodayMs={STORY_TIME_MS}
        sharingIssue={null}
        connectionLabel={null}
        onOpenCircle={ignoreEvent}
        onCreate={ignoreEvent}
        onJoin={ignoreEvent}
        onRetry={ignoreEvent}
        {...props}
      />
    </ExampleTabs>
  );
}

export const WithInvitation: Story = () => <Example circles={[...CIRCLES, CIRCLE_INVITATION]} />;

export const Empty: Story = () => <Example circles={[]} />;

export const Loading: Story = () => <Example circles={undefined} />;

export const Failed: Story = () => <Example hasFailed />;

export const Offline: Story = () => <Example connectionLabel="Waiting for network…" />;

export const WithSos: Story = () => <Example circles={[SOS_CIRCLE, PAUSED_CIRCLE]} />;

export const PermissionNotAsked: Story = () => (
  <Example isLocationOff sharingIssue={createSharingIssue('undetermined')} />
);

export const ServicesOff: Story = () => (
  <Example isLocationOff sharingIssue={createSharingIssue('servicesOff')} />
);

export const OnlyWhileInUse: Story = () => (
  <Example sharingIssue={createSharingIssue('whileInUse')} />
);

export const OtherDevice: Story = () => (
  <Example sharingIssue={createSharingIssue('otherDevice')} />
);
