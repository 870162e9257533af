import type { CurrentUser } from '@all-one/protocol';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../../../ui/Text';
import { createThemedStyles, GRADIENTS, RADII, useTheme } from '../../../ui/theme';
import { getDisplayName } from '../../users/display-name';
import { formatPhoneNumber } from '../../users/phone-number';
import { UserAvatar } from '../../users/UserAvatar';

const CODE_SIZE = 192;
const AVATAR_SIZE = 72;
const AVATAR_RING_WIDTH = 4;
const AVATAR_RING_RADIUS = AVATAR_SIZE / 2 + AVATAR_RING_WIDTH;

interface ContactCodeCardProps {
  user: CurrentUser;
  linkUrl: string;
}

export function ContactCodeCard({ user, linkUrl }: ContactCodeCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const name = getDisplayName(user);
  return (
    <View style={styles.container}>
      <View style={styles.avatarRing}>
        <UserAvatar profile={user} size={AVATAR_SIZE} />
      </View>
      <LinearGradient colors={GRADIENTS.brand} style={styles.card}>
        <View accessible role="img" aria-label="Your QR code" style={styles.code}>
          <QRCode
            value={linkUrl}
            size={CODE_SIZE}
            color={colors.qrCode}
            backgroundColor={colors.qrCodeBackground}
          />
        </View>
        <Text
          variant="title"
          color="onFill"
          align="center"
          directionFrom={name}
          style={styles.name}
        >
          {name}
        </Text>
        <Text color="onFill" weight="medium" isTabular>
          {formatPhoneNumber(user.phoneNumber)}
        </Text>
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', width: 288 },
  avatarRing: {
    zIndex: 1,
    alignSelf: 'center',
    marginBottom: -AVATAR_RING_RADIUS,
    padding: AVATAR_RING_WIDTH,
    borderRadius: AVATAR_RING_RADIUS,
    backgroundColor: colors.groupedBackground,
  },
  card: {
    alignItems: 'center',
    gap: 2,
    padding: 22,
    paddingTop: AVATAR_RING_RADIUS + 14,
    borderRadius: RADII.sheet,
  },
  name: { alignSelf: 'stretch' },
  // The padding is the quiet zone that scanners need around a code.
  code: {
    marginBottom: 14,
    padding: 22,
    borderRadius: RADII.card,
    backgroundColor: colors.qrCodeBackground,
  },
}));
