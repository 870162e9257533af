import type { NearbyUser } from '@all-one/protocol';

export interface UserGroup {
  users: [NearbyUser, ...NearbyUser[]];
  minKm: number;
  maxKm: number;
}

/** Merges the two adjacent groups that together span the fewest kilometres. */
function mergeClosestGroups(groups: UserGroup[]): UserGroup[] {
  let closest: { index: number; spanKm: number; group: UserGroup } | undefined;
  for (const [index, nearer] of groups.entries()) {
    const farther = groups[index + 1];
    if (!farther) break;
    const spanKm = farther.maxKm - nearer.minKm;
    if (closest && spanKm > closest.spanKm) continue;
    const users: UserGroup['users'] = [...nearer.users, ...farther.users];
    closest = { index, spanKm, group: { users, minKm: nearer.minKm, maxKm: farther.maxKm } };
  }
  if (!closest) return groups;
  return [...groups.slice(0, closest.index), closest.group, ...groups.slice(closest.index + 2)];
}

function groupEqualDistances(users: NearbyUser[]): UserGroup[] {
  const groups: UserGroup[] = [];
  for (const user of users) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.maxKm === user.distanceKm) lastGroup.users.push(user);
    else groups.push(createGroup(user));
  }
  return groups;
}

function createGroup(user: NearbyUser): UserGroup {
  return { users: [user], minKm: user.distanceKm, maxKm: user.distanceKm };
}

/** Splits `users`, who are sorted by distance, into at most `maxGroupCount` distance ranges. */
export function groupUsers(users: NearbyUser[], maxGroupCount: number): UserGroup[] {
  if (users.length <= maxGroupCount) return users.map(createGroup);
  let groups = groupEqualDistances(users);
  while (groups.length > maxGroupCount) groups = mergeClosestGroups(groups);
  return groups;
}
