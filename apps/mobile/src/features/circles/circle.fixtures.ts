import type {
  Circle,
  CircleEvent,
  CircleEventType,
  CircleLocations,
  CircleMember,
  Coordinates,
  Geofence,
  MemberLocation,
  Profile,
} from '@all-one/protocol';
import { ignoreEvent } from '../../ui/story';
import { OPEN_DIALOG } from '../contacts/contact.fixtures';
import {
  ALEX,
  ELENA,
  getPastTimestamp,
  JONAS,
  LONG_NAME_PROFILE,
  MAYA,
  OMAR,
  PRIYA,
  SAM,
} from '../conversations/conversation.fixtures';
import type { SharingIssue, SharingIssueNoticeProps } from './sharing/SharingIssueNotice';

function createId(index: number): string {
  return `c19c1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const HOME: Geofence = {
  id: createId(11),
  name: 'Home',
  lat: 60.1668,
  lng: 24.9408,
  radiusMeters: 100,
};
export const SCHOOL: Geofence = {
  id: createId(12),
  name: 'School',
  lat: 60.1728,
  lng: 24.9484,
  radiusMeters: 150,
};

export function createCircleMember(
  profile: Profile,
  fields: Partial<CircleMember> = {},
): CircleMember {
  return { ...profile, status: 'active', sosStartedAt: null, ...fields };
}

export function createCircleEvent(
  type: CircleEventType,
  profile: Profile,
  ageMinutes: number,
  geofence?: Geofence,
): CircleEvent {
  return {
    id: createId(100 + ageMinutes),
    type,
    userId: profile.id,
    userName: profile.displayName,
    geofenceName: geofence?.name ?? null,
    createdAt: getPastTimestamp(ageMinutes),
    isNotified: true,
  };
}

export function createMemberLocation(
  profile: Profile,
  { lat, lng }: Coordinates,
  fields: Partial<MemberLocation> = {},
): MemberLocation {
  const recordedAt = getPastTimestamp(0);
  return {
    userId: profile.id,
    lat,
    lng,
    accuracyMeters: 20,
    batteryPercent: 64,
    recordedAt,
    ...fields,
  };
}

export function changeCircleMember(
  circle: Circle,
  profile: Profile,
  changes: Partial<CircleMember>,
): Circle {
  const members = circle.members.map((member) =>
    member.id === profile.id ? { ...member, ...changes } : member,
  );
  const ownStatus = members.find(({ id }) => id === ALEX.id)?.status ?? circle.ownStatus;
  return { ...circle, members, ownStatus };
}

export const FAMILY_CIRCLE: Circle = {
  id: createId(1),
  name: 'Family',
  ownerId: ALEX.id,
  ownStatus: 'active',
  inviterId: null,
  sharingSince: getPastTimestamp(600),
  isMuted: false,
  invite: { code: 'KF7M3XRA', expiresAt: getPastTimestamp(-600) },
  members: [
    ...[ALEX, JONAS, MAYA].map((profile) => createCircleMember(profile)),
    createCircleMember(SAM, { status: 'paused' }),
  ],
  geofences: [HOME, SCHOOL],
  events: [],
};

export const SOS_CIRCLE: Circle = {
  ...changeCircleMember(FAMILY_CIRCLE, MAYA, { sosStartedAt: getPastTimestamp(2) }),
  events: [createCircleEvent('sosStarted', MAYA, 2)],
};

export const CIRCLE_INVITATION: Circle = {
  ...FAMILY_CIRCLE,
  id: createId(2),
  name: 'Weekend hikers',
  ownerId: PRIYA.id,
  ownStatus: 'invited',
  inviterId: PRIYA.id,
  sharingSince: null,
  invite: null,
  members: [
    createCircleMember(PRIYA),
    createCircleMember(OMAR),
    createCircleMember(ALEX, { status: 'invited' }),
  ],
  geofences: [],
};

export const LARGE_CIRCLE: Circle = {
  ...FAMILY_CIRCLE,
  id: createId(3),
  name: 'Everyone from the summer cabin by the lake',
  members: [ALEX, LONG_NAME_PROFILE, ELENA, OMAR, PRIYA, JONAS, MAYA].map((profile) =>
    createCircleMember(profile),
  ),
};

export const FAMILY_LOCATIONS: CircleLocations = {
  locations: [
    createMemberLocation(ALEX, { lat: 60.1682, lng: 24.9462 }),
    createMemberLocation(JONAS, SCHOOL),
    createMemberLocation(
      MAYA,
      { lat: 60.1719, lng: 24.9388 },
      { accuracyMeters: 90, batteryPercent: 9, recordedAt: getPastTimestamp(3) },
    ),
  ],
  locationOffUserIds: [],
};

export function createSharingIssue(issue: SharingIssue): SharingIssueNoticeProps {
  return { issue, isResolving: false, onResolve: ignoreEvent };
}

export const CLOSED_DIALOG = { ...OPEN_DIALOG, isOpen: false };
export const CLOSED_DISCARD_DIALOG = { ...CLOSED_DIALOG, onDiscard: ignoreEvent };
