import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { Pressable } from '../../../ui/Pressable';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, FLOATING_SHADOW } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

const ENTERING_ANIMATION = FadeInUp.duration(DURATIONS_MS.normal);
const EXITING_ANIMATION = FadeOutUp.duration(DURATIONS_MS.fast);

export const BANNER_AVATAR_SIZE = 42;

export interface NotificationBannerProps {
  avatar: ReactElement;
  isUrgent?: boolean;
  title: string;
  body: string;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  avatar,
  isUrgent = false,
  title,
  body,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);
  const label = `Notification from ${title}: ${body}`;
  const secondaryColor = isUrgent ? 'onFill' : 'secondaryText';
  useAnnouncement(label);

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={ENTERING_ANIMATION}
        exiting={EXITING_ANIMATION}
        style={[styles.banner, isUrgent && styles.urgent, { top: insets.top + 2 }]}
      >
        <Pressable aria-label={label} onPress={onPress} style={styles.content}>
          {avatar}
          <View style={styles.text}>
            <Text
              variant="subhead"
              weight="semibold"
              color={isUrgent ? 'onFill' : 'text'}
              {...BAR_LINE_PROPS}
              align="left"
              directionFrom={title}
            >
              {title}
            </Text>
            <Text
              {...BAR_LINE_PROPS}
              variant="subhead"
              color={secondaryColor}
              numberOfLines={2}
              align="left"
              directionFrom={body}
            >
              {body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon={X}
          label="Dismiss notification"
          color={secondaryColor}
          onPress={onDismiss}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: 22,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  urgent: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 12,
    paddingVertical: 12,
  },
  text: { flex: 1 },
}));
