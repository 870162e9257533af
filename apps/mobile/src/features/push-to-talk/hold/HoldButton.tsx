import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { DURATIONS_MS, useTheme, type ColorName } from '../../../ui/theme';
import { getDiscardProgress, type TalkControl } from './talk-control';

const BUTTON_SIZE = 72;
const TIMING = { duration: DURATIONS_MS.fast };

interface HoldButtonProps extends Pick<TalkControl, 'mode' | 'slideDistance' | 'onEnd'> {
  /** From 0 to 1. Null while the microphone is closed. */
  level: number | null;
  color: ColorName;
}

/** The enlarged talk button. It follows the finger, and its rings follow the voice. */
export function HoldButton({
  mode,
  slideDistance,
  level,
  color,
  onEnd,
}: HoldButtonProps): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors[color] };
  const ringWidth = level === null ? 0 : 0.12 + 0.12 * level;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -slideDistance.get() }],
  }));
  const discardStyle = useAnimatedStyle(() => ({
    opacity: getDiscardProgress(slideDistance.get()),
  }));
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + ringWidth, TIMING) }],
  }));
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + 2 * ringWidth, TIMING) }],
  }));
  return (
    <Animated.View style={slideStyle}>
      <Animated.View style={[styles.circle, styles.outerRing, fill, outerStyle]} />
      <Animated.View style={[styles.circle, styles.innerRing, fill, innerStyle]} />
      <Pressable
        aria-label="Send recording"
        onPress={() => onEnd('released')}
        style={[styles.circle, fill]}
      >
        <Icon icon={mode === 'toggle' ? ArrowUp : Mic} color="onFill" size={30} />
        <Animated.View
          style={[
            styles.circle,
            styles.discardIcon,
            { backgroundColor: colors.dangerFill },
            discardStyle,
          ]}
        >
          <Icon icon={Trash} color="onFill" size={30} />
        </Animated.View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
  },
  discardIcon: { position: 'absolute' },
  innerRing: { position: 'absolute', opacity: 0.2 },
  outerRing: { position: 'absolute', opacity: 0.1 },
});
