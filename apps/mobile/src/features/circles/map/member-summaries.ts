import {
  type Circle,
  CIRCLE_PING_STALE_AGE_MS,
  type CircleLocations,
  type CircleMember,
  type Geofence,
  getDistanceMeters,
  getGeofenceSide,
  MAX_GEOFENCE_ACCURACY_METERS,
  type MemberLocation,
} from '@all-one/protocol';
import { getMemberName, hasSos, listJoinedMembers } from '../circle-members';
import { formatAge, formatMeters } from '../location-labels';

/** A joined member as the map and its list show them. */
export interface MemberSummary {
  member: CircleMember;
  name: string;
  isCurrentUser: boolean;
  location: MemberLocation | null;
  /** The location is old, or its device has stopped measuring. */
  isStale: boolean;
  /** Empty without a location. */
  ageLabel: string;
  /** One line, such as "At School · 3 min ago" or "Paused". */
  statusText: string;
}

export interface CircleSnapshot {
  circle: Circle;
  /** Undefined until the server has responded. */
  circleLocations: CircleLocations | undefined;
  currentUserId: string;
  nowMs: number;
}

/** Also checks the statuses, because the circle can be newer than the fetched locations. */
function findLocation(
  { circle, circleLocations }: CircleSnapshot,
  userId: string,
): MemberLocation | null {
  const member = circle.members.find(({ id }) => id === userId);
  if (circle.ownStatus !== 'active' || member?.status !== 'active') return null;
  return circleLocations?.locations.find((location) => location.userId === userId) ?? null;
}

function findSmallestGeofence(
  location: MemberLocation,
  geofences: Geofence[],
): Geofence | undefined {
  return geofences
    .filter((geofence) => getGeofenceSide(location, geofence) === 'inside')
    .sort((first, second) => first.radiusMeters - second.radiusMeters)[0];
}

function describePosition(snapshot: CircleSnapshot, location: MemberLocation): string | null {
  if (location.accuracyMeters > MAX_GEOFENCE_ACCURACY_METERS) return 'Approximate';
  const geofence = findSmallestGeofence(location, snapshot.circle.geofences);
  if (geofence) return `At ${geofence.name}`;
  const ownLocation = findLocation(snapshot, snapshot.currentUserId);
  if (!ownLocation || ownLocation === location) return null;
  return `${formatMeters(getDistanceMeters(ownLocation, location))} away`;
}

function describeMissingLocation(
  { circle, circleLocations }: CircleSnapshot,
  member: CircleMember,
): string {
  if (member.status === 'paused') return 'Paused';
  if (circle.ownStatus === 'paused') return "Hidden while you're paused";
  if (!circleLocations) return 'Location not loaded';
  return circleLocations.locationOffUserIds.includes(member.id) ? 'Location off' : 'No location';
}

function summarizeMember(snapshot: CircleSnapshot, member: CircleMember): MemberSummary {
  const { circleLocations, currentUserId, nowMs } = snapshot;
  const location = findLocation(snapshot, member.id);
  const name = getMemberName(member, currentUserId);
  const summary = { member, name, isCurrentUser: member.id === currentUserId, location };
  if (!location) {
    const statusText = describeMissingLocation(snapshot, member);
    return { ...summary, isStale: false, ageLabel: '', statusText };
  }

  const ageMs = nowMs - Date.parse(location.recordedAt);
  const ageLabel = formatAge(ageMs);
  const isLocationOff = circleLocations?.locationOffUserIds.includes(member.id) ?? false;
  const isStale = isLocationOff || ageMs >= CIRCLE_PING_STALE_AGE_MS;
  const staleText = isLocationOff ? 'Location off' : 'Not updating';
  const text = isStale ? staleText : describePosition(snapshot, location);
  return { ...summary, isStale, ageLabel, statusText: text ? `${text} · ${ageLabel}` : ageLabel };
}

/** Members who have sent an SOS come first. Invited users are left out. */
export function summarizeMembers(snapshot: CircleSnapshot): MemberSummary[] {
  return listJoinedMembers(snapshot.circle)
    .sort((first, second) => Number(hasSos(second)) - Number(hasSos(first)))
    .map((member) => summarizeMember(snapshot, member));
}
