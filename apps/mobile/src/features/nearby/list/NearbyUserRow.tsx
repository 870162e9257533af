import type { NearbyUser } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';
import { getUserLabel } from '../nearby-labels';
import { convertToProfile } from '../nearby-profile';

interface NearbyUserRowProps {
  user: NearbyUser;
  onPress: (user: NearbyUser) => void;
}

export function NearbyUserRow({ user, onPress }: NearbyUserRowProps): ReactElement {
  const profile = convertToProfile(user);
  return (
    <PersonRow
      aria-label={getUserLabel(user)}
      avatar={<UserAvatar profile={profile} size={PERSON_ROW_AVATAR_SIZE} />}
      title={getDisplayName(profile)}
      subtitle={user.bio}
      trailing={<Badge text={`${user.distanceKm} km`} tone="accent" />}
      onPress={() => onPress(user)}
    />
  );
}
