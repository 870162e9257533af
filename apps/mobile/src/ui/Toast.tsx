import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { ColorSchemeContext, createThemedStyles, FLOATING_SHADOW } from './theme';
import { useAnnouncement } from './use-announcement';
import type { ToastContent } from './use-toast';

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export function Toast({ message, tone }: ToastContent): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.toast}>
      {/* A toast is dark in both themes. */}
      <ColorSchemeContext value="dark">
        <Icon {...TONE_ICONS[tone]} />
      </ColorSchemeContext>
      <Text variant="subhead" weight="medium" color="onFill" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingStart: 14,
    paddingEnd: 18,
    paddingVertical: 12,
    borderRadius: 23,
    backgroundColor: colors.toastFill,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
}));
