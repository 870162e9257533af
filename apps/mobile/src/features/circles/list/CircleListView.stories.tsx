import type { ReactElement } from 'react';
import { ExampleTabs } from '../../../app/navigation/ExampleTabs.fixtures';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ALEX } from '../../conversations/conversation.fixtures';
import {
  CIRCLE_INVITATION,
  createSharingIssue,
  FAMILY_CIRCLE,
  LARGE_CIRCLE,
  SOS_CIRCLE,
} from '../circle.fixtures';
import { CircleListView, type CircleListViewProps } from './CircleListView';

function Example(props: Partial<CircleListViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="CircleList">
      <CircleListView
        circles={[FAMILY_CIRCLE]}
        hasFailed={false}
        currentUserId={ALEX.id}
        isLocationOff={false}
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

export const WithInvitation: Story = () => (
  <Example circles={[FAMILY_CIRCLE, { ...LARGE_CIRCLE, ownStatus: 'paused' }, CIRCLE_INVITATION]} />
);

export const Empty: Story = () => <Example circles={[]} />;

export const Loading: Story = () => <Example circles={undefined} />;

export const Failed: Story = () => <Example hasFailed />;

export const Offline: Story = () => <Example connectionLabel="Waiting for network…" />;

export const WithSos: Story = () => <Example circles={[SOS_CIRCLE]} />;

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
