import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { createThemedStyles } from '../../../ui/theme';
import { BUBBLE_RADIUS, ROW_MARGIN } from '../../messages/bubble/bubble-style';

const DOT_DELAYS_MS = [0, 150, 300];
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.25 } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** The placeholder of a reply that has not arrived. */
export function WaitingIndicator(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Waiting for Alexa" style={styles.bubble}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 5,
    marginLeft: ROW_MARGIN,
    marginBottom: 10,
    padding: 15,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.inputBackground,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.secondaryText },
}));
