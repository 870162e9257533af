import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { createThemedStyles, DURATIONS_MS, MAP_SHADOW, RADII, SIZES } from '../../ui/theme';

const SEGMENT_WIDTH = 48;
const THUMB_INSET = 3;
const TIMING = { duration: DURATIONS_MS.fast };
const SEGMENTS = [
  { value: 'list', label: 'List', icon: ListIcon },
  { value: 'map', label: 'Map', icon: MapIcon },
] as const;

export type NearbyMode = (typeof SEGMENTS)[number]['value'];

interface ModeSwitchProps {
  mode: NearbyMode;
  onChange: (mode: NearbyMode) => void;
}

export function ModeSwitch({ mode, onChange }: ModeSwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(mode === 'map' ? SEGMENT_WIDTH : 0, TIMING) }],
  }));
  return (
    <View role="radiogroup" aria-label="Show as" style={styles.track}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
      {SEGMENTS.map(({ value, label, icon }) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === mode}
          onPress={() => onChange(value)}
          style={styles.segment}
        >
          <Icon icon={icon} size={20} color={value === mode ? 'text' : 'secondaryText'} />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  track: {
    flexDirection: 'row',
    marginEnd: 2,
    paddingHorizontal: THUMB_INSET,
    borderRadius: RADII.small,
    backgroundColor: colors.inputBackground,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    width: SEGMENT_WIDTH,
    borderRadius: RADII.small - THUMB_INSET,
    backgroundColor: colorScheme === 'dark' ? colors.sliderTrack : colors.cardBackground,
    boxShadow: MAP_SHADOW,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SEGMENT_WIDTH,
    height: SIZES.touchTarget,
  },
}));
