import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, useTheme } from './theme';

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
  onRelease?: (value: number) => void;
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
  const isSlidingRef = useRef(false);

  function handleChange(changedValue: number): void {
    onChange(changedValue);
    if (!isSlidingRef.current) onRelease?.(changedValue);
  }

  function handleRelease(releasedValue: number): void {
    isSlidingRef.current = false;
    onRelease?.(releasedValue);
  }

  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={minValue}
      maximumValue={maxValue}
      step={step}
      tapToSeek
      thumbSize={26}
      thumbTintColor={colors.accentFill}
      minimumTrackTintColor={colors.accentFill}
      maximumTrackTintColor={colors.sliderTrack}
      onSlidingStart={() => (isSlidingRef.current = true)}
      onValueChange={handleChange}
      onSlidingComplete={handleRelease}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
