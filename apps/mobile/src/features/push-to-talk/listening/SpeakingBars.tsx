import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, DURATIONS_MS } from '../../../ui/theme';

const BAR_HEIGHTS = [6, 22, 10, 14, 8, 16, 22, 12, 20, 6];
const MIN_SCALE = 0.45;

/** Shows that audio is playing. It is not a level meter. */
export function SpeakingBars(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <SpeakingBar
          key={index}
          height={height}
          durationMs={DURATIONS_MS.normal + (index % 4) * 27}
        />
      ))}
    </View>
  );
}

function SpeakingBar({ height, durationMs }: { height: number; durationMs: number }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(MIN_SCALE, { duration: durationMs }), -1, true));
  }, [scale, durationMs]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.bar, { height }, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: 1.5, backgroundColor: colors.pushToTalkAccent },
}));
