import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, useTheme, type ColorName } from '../../ui/theme';
import { UserAvatar } from '../users/UserAvatar';

const RING_WIDTH = 2;

interface AvatarStackProps {
  profiles: Profile[];
  size: number;
  /** With more profiles than this, the last position shows how many are left out. */
  maxCount: number;
  /** The colour behind the stack, which separates the avatars. */
  ringColor?: ColorName;
}

export function AvatarStack({
  profiles,
  size,
  maxCount,
  ringColor = 'cardBackground',
}: AvatarStackProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const visibleProfiles = profiles.length > maxCount ? profiles.slice(0, maxCount - 1) : profiles;
  const omittedCount = profiles.length - visibleProfiles.length;
  const ring = [styles.ring, { backgroundColor: colors[ringColor] }];
  const overlap = { marginStart: -size / 6 };
  return (
    <View aria-hidden style={styles.stack}>
      {visibleProfiles.map((profile, index) => (
        <View key={profile.id} style={[ring, index > 0 && overlap]}>
          <UserAvatar profile={profile} size={size} />
        </View>
      ))}
      {omittedCount > 0 && (
        <View style={[ring, overlap]}>
          <View style={[styles.count, { width: size, height: size }]}>
            <Text
              weight="semibold"
              color="accent"
              allowFontScaling={false}
              style={{ fontSize: size / 3, lineHeight: size / 2 }}
            >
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
  ring: { padding: RING_WIDTH, borderRadius: '50%' },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.accentTint,
  },
}));
