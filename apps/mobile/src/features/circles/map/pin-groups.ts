import { type Coordinates, getDistanceMeters } from '@all-one/protocol';
import { hasSos } from '../circle-members';
import type { MemberSummary } from './member-summaries';

/** Pins that are closer than this would hide each other, as those of a family at home do. */
const GROUP_DISTANCE_METERS = 40;

export interface PinGroup {
  coordinates: Coordinates;
  summaries: [MemberSummary, ...MemberSummary[]];
}

/** The selected member and those with an SOS keep their own pins, which come last, on top. */
export function groupPins(
  summaries: MemberSummary[],
  selectedUserId: string | undefined,
): PinGroup[] {
  const groups: PinGroup[] = [];
  const prominentGroups: PinGroup[] = [];
  for (const summary of summaries) {
    const { location, member } = summary;
    if (!location) continue;
    const newGroup: PinGroup = { coordinates: location, summaries: [summary] };
    const nearbyGroup = groups.find(
      ({ coordinates }) => getDistanceMeters(coordinates, location) < GROUP_DISTANCE_METERS,
    );
    if (member.id === selectedUserId || hasSos(member)) prominentGroups.push(newGroup);
    else if (nearbyGroup) nearbyGroup.summaries.push(summary);
    else groups.push(newGroup);
  }
  return [...groups, ...prominentGroups];
}
