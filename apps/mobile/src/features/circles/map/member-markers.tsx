import type { ReactElement } from 'react';
import type { MapMarker } from '../../../platform/maps';
import { MapPin, PIN_AVATAR_SIZE, PIN_FRAME } from '../../maps/MapPin';
import { AvatarStack } from '../AvatarStack';
import { hasSos } from '../circle-members';
import { clusterPins, getOldestSummary, type PinCluster } from './cluster-pins';
import type { MemberSummary } from './member-summaries';
import { MemberAvatar } from './MemberAvatar';

const CLUSTER_AVATAR_SIZE = 30;

function MemberPin({
  summary,
  isSelected,
}: {
  summary: MemberSummary;
  isSelected: boolean;
}): ReactElement {
  const { member, isCurrentUser, isStale, ageLabel } = summary;
  const avatar = <MemberAvatar summary={summary} size={PIN_AVATAR_SIZE} />;
  if (hasSos(member)) {
    return (
      <MapPin caption="SOS" ringColor="dangerFill" captionColor="danger">
        {avatar}
      </MapPin>
    );
  }
  return (
    <MapPin
      caption={isCurrentUser && !isStale ? 'You' : ageLabel}
      ringColor={isSelected ? 'accentFill' : undefined}
      captionColor={isStale ? 'warning' : undefined}
    >
      {avatar}
    </MapPin>
  );
}

function ClusterPin({ summaries }: Pick<PinCluster, 'summaries'>): ReactElement {
  const { ageLabel, isStale } = getOldestSummary(summaries);
  return (
    <MapPin caption={ageLabel} captionColor={isStale ? 'warning' : undefined}>
      <AvatarStack
        profiles={summaries.map(({ member }) => member)}
        size={CLUSTER_AVATAR_SIZE}
        maxCount={3}
      />
    </MapPin>
  );
}

export function createMemberMarkers(
  allSummaries: MemberSummary[],
  selectedUserId: string | undefined,
  onSelectMember: (userId: string) => void,
): MapMarker[] {
  return clusterPins(allSummaries, selectedUserId).map(({ coordinates, summaries }) => {
    const summary = summaries.find(({ isCurrentUser }) => !isCurrentUser) ?? summaries[0];
    const { id } = summary.member;
    return {
      id,
      coordinates,
      label: summaries.map(({ name, ageLabel }) => `${name} on the map, ${ageLabel}`).join('. '),
      frame: PIN_FRAME,
      content:
        summaries.length > 1 ? (
          <ClusterPin summaries={summaries} />
        ) : (
          <MemberPin summary={summary} isSelected={id === selectedUserId} />
        ),
      onPress: () => onSelectMember(id),
    };
  });
}
