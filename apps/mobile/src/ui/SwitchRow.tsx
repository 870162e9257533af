import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from './ListRow';
import { createThemedStyles, DURATIONS_MS, useTheme } from './theme';

const MAX_THUMB_OFFSET = 20;
const TIMING_OPTIONS = { duration: DURATIONS_MS.fast };

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconGradient'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const trackColor = isOn ? colors.accentFill : colors.inactiveFill;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TIMING_OPTIONS),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? MAX_THUMB_OFFSET : 0, TIMING_OPTIONS) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 30 + MAX_THUMB_OFFSET, padding: 2, borderRadius: 15 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.onFill },
}));
