import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';

const AVATAR_SIZE = 96;

interface ProfileHeadingProps {
  profile: Profile;
  isBlocked?: boolean;
  distanceKm?: number;
}

export function ProfileHeading({
  profile,
  isBlocked = false,
  distanceKm,
}: ProfileHeadingProps): ReactElement {
  const name = getDisplayName(profile);
  const description = profile.isDeleted
    ? "This person deleted their account, so you can't message them."
    : profile.bio;
  return (
    <View style={styles.heading}>
      <UserAvatar profile={profile} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center" directionFrom={name}>
          {name}
        </Text>
        {description !== '' && (
          <Text variant="subhead" color="secondaryText" align="center" directionFrom={description}>
            {description}
          </Text>
        )}
      </View>
      {isBlocked && <Badge text="Blocked" tone="danger" />}
      {!isBlocked && distanceKm !== undefined && (
        <Badge text={`${distanceKm} km away`} tone="accent" />
      )}
    </View>
  );
}

export function ProfileHeadingSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.heading}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
      <Skeleton width={150} height={24} />
      <Skeleton width={210} height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 12, paddingHorizontal: SIZES.screenMargin },
  text: { alignSelf: 'stretch', gap: 4 },
});
