import type { CurrentUser } from '@all-one/protocol';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { RowContainer } from '../../ui/RowContainer';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { getDisplayName } from '../users/display-name';
import { formatPhoneNumber } from '../users/phone-number';
import { UserAvatar } from '../users/UserAvatar';

const CODE_BUTTON_MARGIN = 12;

interface ProfileCardProps {
  user: CurrentUser;
  onEditProfile: () => void;
  onShowCode: () => void;
}

export function ProfileCard({ user, onEditProfile, onShowCode }: ProfileCardProps): ReactElement {
  const name = getDisplayName(user);
  const phoneNumber = formatPhoneNumber(user.phoneNumber);
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <RowContainer
        aria-label={`Edit profile, ${name}, ${phoneNumber}`}
        onPress={onEditProfile}
        style={styles.row}
      >
        {!hasLargeText && <UserAvatar profile={user} size={60} />}
        <View style={styles.text}>
          <Text
            variant="title"
            align="left"
            numberOfLines={2}
            directionFrom={name}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="subhead" color="secondaryText">
            {phoneNumber}
          </Text>
        </View>
      </RowContainer>
      <IconButton
        icon={QrCode}
        label="My QR code"
        variant="tinted"
        onPress={onShowCode}
        style={styles.codeButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  row: { paddingVertical: 14, paddingEnd: SIZES.touchTarget + 2 * CODE_BUTTON_MARGIN },
  text: { flex: 1, gap: 2 },
  name: { fontSize: 19, lineHeight: 24 },
  // The button lies over the row, so that a press on the row highlights the whole card.
  codeButton: { position: 'absolute', end: CODE_BUTTON_MARGIN },
});
