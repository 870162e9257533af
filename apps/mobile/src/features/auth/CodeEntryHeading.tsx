import { SIGN_IN_CODE_LENGTH } from '@all-one/protocol';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientTile } from '../../ui/GradientTile';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

export function CodeEntryHeading({ email }: { email: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.iconBackground}>
        <GradientTile gradient="brand" size={60} radius={20}>
          <Icon icon={MailOpen} color="onFill" size={30} strokeWidth={1.8} />
        </GradientTile>
      </View>
      <Text role="heading" variant="largeTitle" align="center">
        Check your email
      </Text>
      <Text variant="subhead" color="secondaryText" align="center">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
        <Text variant="subhead" weight="semibold">
          {email}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: 8, paddingBottom: 6 },
  iconBackground: {
    alignSelf: 'center',
    marginBottom: 10,
    padding: 22,
    borderRadius: 52,
    backgroundColor: colors.accentTint,
  },
}));
