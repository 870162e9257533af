import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { createThemedStyles, DURATIONS_MS, SIZES } from '../../../ui/theme';

const ENTERING_ANIMATION = ZoomIn.duration(DURATIONS_MS.fast);

interface ScrollToBottomButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function ScrollToBottomButton({
  unreadCount,
  onPress,
}: ScrollToBottomButtonProps): ReactElement {
  const styles = useStyles();
  const label = unreadCount > 0 ? `Scroll to bottom, ${unreadCount} unread` : 'Scroll to bottom';
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.position}>
      <Pressable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon icon={ChevronDown} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Badge text={String(unreadCount)} />
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', right: 12, bottom: 12 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.cardBackground,
  },
  badge: { position: 'absolute', bottom: 33, left: -10, right: -10, alignItems: 'center' },
}));
