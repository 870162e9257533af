import type { ReactElement } from 'react';
import { GradientTile } from '../../../ui/GradientTile';
import { Text } from '../../../ui/Text';
import { getHue } from '../../../ui/theme';
import { MapPin, PIN_AVATAR_SIZE } from '../../maps/MapPin';
import { UserAvatar } from '../../users/UserAvatar';
import { formatDistanceRange } from '../nearby-labels';
import { convertToProfile } from '../nearby-profile';
import type { UserCluster } from './cluster-users';

export function NearbyPin({ users, minKm, maxKm }: UserCluster): ReactElement {
  return (
    <MapPin caption={formatDistanceRange(minKm, maxKm)}>
      {users.length === 1 ? (
        <UserAvatar profile={convertToProfile(users[0])} size={PIN_AVATAR_SIZE} />
      ) : (
        <GradientTile gradient={getHue(users[0].userId)} size={PIN_AVATAR_SIZE}>
          <Text
            variant={users.length < 100 ? 'subhead' : 'footnote'}
            weight="semibold"
            color="onFill"
            allowFontScaling={false}
          >
            +{users.length}
          </Text>
        </GradientTile>
      )}
    </MapPin>
  );
}
