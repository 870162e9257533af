import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from './theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing shape that reserves the space of content that is loading. */
export function Skeleton({ width, height, radius = height / 2 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.separator },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
