import { type Coordinates, getDistanceMeters } from '@all-one/protocol';
import { hasSos } from '../circle-members';
import type { MemberSummary } from './member-summaries';

/** Pins that are closer than this overlap at street level. */
const CLUSTER_DISTANCE_METERS = 40;

export interface PinCluster {
  coordinates: Coordinates;
  summaries: [MemberSummary, ...MemberSummary[]];
}

/** The selected member and those with an SOS keep their own pins, which come last, on top. */
export function clusterPins(
  summaries: MemberSummary[],
  selectedUserId: string | undefined,
): PinCluster[] {
  const clusters: PinCluster[] = [];
  const topClusters: PinCluster[] = [];
  for (const summary of summaries) {
    const { location, member } = summary;
    if (!location) continue;
    const newCluster: PinCluster = { coordinates: location, summaries: [summary] };
    const nearbyCluster = clusters.find(
      ({ coordinates }) => getDistanceMeters(coordinates, location) < CLUSTER_DISTANCE_METERS,
    );
    if (member.id === selectedUserId || hasSos(member)) topClusters.push(newCluster);
    else if (nearbyCluster) nearbyCluster.summaries.push(summary);
    else clusters.push(newCluster);
  }
  return [...clusters, ...topClusters];
}

/** A cluster shows its oldest age, so that no location appears more recent than it is. */
export function getOldestSummary(summaries: PinCluster['summaries']): MemberSummary {
  const getRecordedAtMs = ({ location }: MemberSummary): number =>
    location ? Date.parse(location.recordedAt) : Infinity;
  return summaries.reduce((oldest, summary) =>
    getRecordedAtMs(summary) < getRecordedAtMs(oldest) ? summary : oldest,
  );
}
