import NativeSlider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { createThemedStyles, MAP_SHADOW, SIZES, useTheme } from './theme';

const THUMB_SIZE = 28;

interface SliderProps {
  /** What a screen reader announces. */
  label: string;
  value: number;
  /** The value with its unit, for a screen reader. */
  valueText: string;
  minValue: number;
  maxValue: number;
  step: number;
  onChange: (value: number) => void;
  /** Also follows each adjustment by a screen reader, which has no gesture to end. */
  onRelease: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  minValue,
  maxValue,
  step,
  onChange,
  onRelease,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // A tap on the track reports its start and its value before the next render.
  const isSlidingRef = useRef(false);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const thumbPercent = (100 * ((draggedValue ?? value) - minValue)) / (maxValue - minValue);

  function handleChange(changedValue: number): void {
    onChange(changedValue);
    if (isSlidingRef.current) setDraggedValue(changedValue);
    else onRelease(changedValue);
  }

  function handleRelease(releasedValue: number): void {
    isSlidingRef.current = false;
    setDraggedValue(null);
    onRelease(releasedValue);
  }

  // VoiceOver focuses the library's container view, which forwards no adjustment to its UISlider.
  const voiceOverProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const adjustedValue = nativeEvent.actionName === 'increment' ? value + step : value - step;
      if (adjustedValue >= minValue && adjustedValue <= maxValue) handleChange(adjustedValue);
    },
  };

  return (
    <View {...(Platform.OS === 'ios' && voiceOverProps)}>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={minValue}
        maximumValue={maxValue}
        step={step}
        tapToSeek
        thumbSize={THUMB_SIZE}
        // The library's thumb has no shadow, so a white one is invisible on a card.
        thumbTintColor="transparent"
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.sliderTrack}
        onSlidingStart={() => (isSlidingRef.current = true)}
        onValueChange={handleChange}
        onSlidingComplete={handleRelease}
        style={styles.slider}
      />
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, { left: `${thumbPercent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: SIZES.touchTarget },
  thumbRange: {
    position: 'absolute',
    top: (SIZES.touchTarget - THUMB_SIZE) / 2,
    left: 0,
    right: THUMB_SIZE,
    // The library gives its track a zIndex of 1.
    zIndex: 2,
    pointerEvents: 'none',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onFill,
    boxShadow: MAP_SHADOW,
  },
}));
