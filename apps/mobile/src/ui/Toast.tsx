import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, FLOATING_SHADOW } from './theme';
import { useAnnouncement } from './use-announcement';
import type { ToastContent } from './use-toast';

export function Toast({ message, tone }: ToastContent): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.toast, styles[tone]]}>
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color="onFill" size={20} />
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
    borderRadius: 22,
    boxShadow: FLOATING_SHADOW,
  },
  success: { backgroundColor: colors.toastFill },
  error: { backgroundColor: colors.dangerFill },
  message: { flexShrink: 1 },
}));
