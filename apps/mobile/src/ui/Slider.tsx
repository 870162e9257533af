import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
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
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
