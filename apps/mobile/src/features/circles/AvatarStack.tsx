import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { UserAvatar } from '../users/UserAvatar';

const RING_WIDTH = 2;

interface AvatarStackProps {
  profiles: Profile[];
  size: number;
  /** With more profiles than this, the last position shows how many are left out. */
  maxCount: number;
}

/** Overlapping avatars, for a card. */
export function AvatarStack({ profiles, size, maxCount }: AvatarStackProps): ReactElement {
  const styles = useStyles();
  const visibleProfiles = profiles.length > maxCount ? profiles.slice(0, maxCount - 1) : profiles;
  const omittedCount = profiles.length - visibleProfiles.length;
  const overlap = { marginStart: -size / 5 };
  return (
    <View aria-hidden style={styles.stack}>
      {visibleProfiles.map((profile, index) => (
        <View key={profile.id} style={[styles.ring, index > 0 && overlap]}>
          <UserAvatar profile={profile} size={size} />
        </View>
      ))}
      {omittedCount > 0 && (
        <View style={[styles.ring, overlap]}>
          <View style={[styles.count, { width: size, height: size }]}>
            <Text variant="footnote" weight="semibold" color="accent" allowFontScaling={false}>
              +{omittedCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flexDirection: 'row', margin: -RING_WIDTH },
  ring: { padding: RING_WIDTH, borderRadius: '50%', backgroundColor: colors.cardBackground },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.accentTint,
  },
}));
