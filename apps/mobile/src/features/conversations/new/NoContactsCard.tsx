import QrCode from 'lucide-react-native/icons/qr-code';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII, SIZES } from '../../../ui/theme';

export function NoContactsCard({ onShareNumber }: { onShareNumber: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GradientTile gradient="brand" size={60} radius={20}>
        <Icon icon={UsersRound} color="onFill" size={30} strokeWidth={1.8} />
      </GradientTile>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          No contacts yet
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          Add a friend by their number or QR code, or send them yours.
        </Text>
      </View>
      <Button
        label="Share my number"
        variant="tinted"
        icon={QrCode}
        onPress={onShareNumber}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: 16,
    marginHorizontal: SIZES.screenMargin,
    marginVertical: 6,
    padding: 24,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
  },
  text: { alignSelf: 'stretch', gap: 6 },
  button: { alignSelf: 'stretch' },
}));
