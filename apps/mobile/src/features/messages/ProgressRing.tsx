import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../ui/theme';

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, stroke: colors[color], strokeWidth };
  return (
    <Svg width={size} height={size} style={styles.ring}>
      <Circle {...circle} fill="none" strokeOpacity={0.3} />
      <Circle {...circle} fill="none" strokeDasharray={[fraction * circumference, circumference]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
