import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, RADII } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useInputBarHeight } from '../../messages/composer/InputBar';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);
const EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.fast);

/** A tooltip that points at the talk button. */
export function TalkHint({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inputBarHeight = useInputBarHeight();
  useAnnouncement(text);
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[styles.anchor, { bottom: insets.bottom + inputBarHeight + 6 }]}
    >
      <View style={styles.pointer} />
      <View accessible role="alert" style={styles.tooltip}>
        <Text variant="subhead" weight="medium" color="onFill">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.small,
    backgroundColor: colors.toastFill,
  },
  pointer: {
    position: 'absolute',
    right: 16,
    bottom: -5,
    width: 12,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.toastFill,
    transform: [{ rotate: '45deg' }],
  },
}));
