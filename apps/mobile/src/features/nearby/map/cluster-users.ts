import type { NearbyUser } from '@all-one/protocol';

export interface UserCluster {
  users: [NearbyUser, ...NearbyUser[]];
  minKm: number;
  maxKm: number;
}

/** Merges the two adjacent clusters that together span the fewest kilometres. */
function mergeClosestClusters(clusters: UserCluster[]): UserCluster[] {
  let closest: { index: number; spanKm: number; cluster: UserCluster } | undefined;
  for (const [index, nearer] of clusters.entries()) {
    const farther = clusters[index + 1];
    if (!farther) break;
    const spanKm = farther.maxKm - nearer.minKm;
    if (closest && spanKm > closest.spanKm) continue;
    const users: UserCluster['users'] = [...nearer.users, ...farther.users];
    closest = { index, spanKm, cluster: { users, minKm: nearer.minKm, maxKm: farther.maxKm } };
  }
  if (!closest) return clusters;
  return [
    ...clusters.slice(0, closest.index),
    closest.cluster,
    ...clusters.slice(closest.index + 2),
  ];
}

function clusterEqualDistances(users: NearbyUser[]): UserCluster[] {
  const clusters: UserCluster[] = [];
  for (const user of users) {
    const lastCluster = clusters.at(-1);
    if (lastCluster?.maxKm === user.distanceKm) lastCluster.users.push(user);
    else clusters.push(createCluster(user));
  }
  return clusters;
}

function createCluster(user: NearbyUser): UserCluster {
  return { users: [user], minKm: user.distanceKm, maxKm: user.distanceKm };
}

/** Splits `users`, who are sorted by distance, into at most `maxClusterCount` distance ranges. */
export function clusterUsers(users: NearbyUser[], maxClusterCount: number): UserCluster[] {
  if (users.length <= maxClusterCount) return users.map(createCluster);
  let clusters = clusterEqualDistances(users);
  while (clusters.length > maxClusterCount) clusters = mergeClosestClusters(clusters);
  return clusters;
}
