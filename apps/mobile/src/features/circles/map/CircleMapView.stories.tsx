import type { CircleLocations } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story, STORY_TIME_MS } from '../../../ui/story';
import {
  ALEX,
  ELENA,
  getPastTimestamp,
  JONAS,
  LONG_NAME_PROFILE,
  MAYA,
  OMAR,
} from '../../conversations/conversation.fixtures';
import { hasSos } from '../circle-members';
import {
  changeCircleMember,
  createCircleMember,
  createMemberLocation,
  createSharingIssue,
  FAMILY_CIRCLE,
  FAMILY_LOCATIONS,
  HOME,
  LARGE_CIRCLE,
  SCHOOL,
  SOS_CIRCLE,
} from '../circle.fixtures';
import { CircleMapView, type CircleMapViewProps } from './CircleMapView';
import { summarizeMembers } from './member-summaries';
import type { MemberActions } from './MemberDetails';

const MEMBER_ACTIONS: MemberActions = {
  isOpeningConversation: false,
  isStartingCall: false,
  onMessage: ignoreEvent,
  onCall: ignoreEvent,
  onOpenDirections: ignoreEvent,
};

const UNCERTAIN_LOCATIONS: CircleLocations = {
  locations: [
    ...[ALEX, JONAS, MAYA].map((profile) => createMemberLocation(profile, HOME)),
    createMemberLocation(LONG_NAME_PROFILE, SCHOOL, { accuracyMeters: 260 }),
    createMemberLocation(
      ELENA,
      { lat: 60.1722, lng: 24.9382 },
      { recordedAt: getPastTimestamp(42) },
    ),
  ],
  locationOffUserIds: [OMAR.id],
};

function Example({
  circle = FAMILY_CIRCLE,
  circleLocations = FAMILY_LOCATIONS,
  ...props
}: Partial<CircleMapViewProps> & { circleLocations?: CircleLocations | null }): ReactElement {
  const summaries = summarizeMembers({
    circle,
    circleLocations: circleLocations ?? undefined,
    currentUserId: ALEX.id,
    nowMs: STORY_TIME_MS,
  });
  const isSosActive = summaries.some(
    ({ member, isCurrentUser }) => isCurrentUser && hasSos(member),
  );
  return (
    <CircleMapView
      circle={circle}
      summaries={summaries}
      selectedUserId={undefined}
      hasMap
      loadStatus="loaded"
      sharingControl={{
        isPaused: circle.ownStatus === 'paused',
        isLocationOff: props.sharingIssue?.issue === 'denied',
        isSosActive,
        isEndingSos: false,
        onChangePaused: ignoreEvent,
        onEndSos: ignoreEvent,
      }}
      sharingIssue={null}
      memberActions={MEMBER_ACTIONS}
      onSelectMember={ignoreEvent}
      onOpenInfo={ignoreEvent}
      onInvite={ignoreEvent}
      onOpenGeofences={ignoreEvent}
      onStartSos={isSosActive ? undefined : ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Sharing: Story = () => <Example />;

export const MemberSelected: Story = () => <Example selectedUserId={MAYA.id} />;

export const UncertainLocations: Story = () => (
  <Example circle={LARGE_CIRCLE} circleLocations={UNCERTAIN_LOCATIONS} />
);

export const Paused: Story = () => (
  <Example circle={changeCircleMember(FAMILY_CIRCLE, ALEX, { status: 'paused' })} />
);

export const OnlyMember: Story = () => (
  <Example
    circle={{ ...FAMILY_CIRCLE, members: [createCircleMember(ALEX)], geofences: [] }}
    onStartSos={undefined}
  />
);

export const Loading: Story = () => <Example loadStatus="loading" circleLocations={null} />;

export const Failed: Story = () => <Example loadStatus="failed" circleLocations={null} />;

export const Offline: Story = () => <Example loadStatus="offline" />;

export const PermissionDenied: Story = () => (
  <Example sharingIssue={createSharingIssue('denied')} />
);

export const ReceivedSos: Story = () => <Example circle={SOS_CIRCLE} selectedUserId={MAYA.id} />;

export const SentSos: Story = () => (
  <Example
    circle={changeCircleMember(FAMILY_CIRCLE, ALEX, { sosStartedAt: getPastTimestamp(1) })}
  />
);

export const WithoutMap: Story = () => (
  <Example hasMap={false} circle={LARGE_CIRCLE} circleLocations={UNCERTAIN_LOCATIONS} />
);
