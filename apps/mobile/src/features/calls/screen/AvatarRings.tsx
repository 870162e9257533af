import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { createThemedStyles, DURATIONS_MS } from '../../../ui/theme';

const RING_WIDTH = 15;

const FADE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: DURATIONS_MS.slow,
};

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { transform: [{ scale: 0.88 }] } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface AvatarRingsProps {
  avatarSize: number;
  isVisible: boolean;
  children: ReactNode;
}

/** Two pulsing rings around an avatar. They keep their space while hidden. */
export function AvatarRings({ avatarSize, isVisible, children }: AvatarRingsProps): ReactElement {
  const styles = useStyles();
  const pulse = !useReducedMotion() && isVisible && PULSE_ANIMATION;
  const size = avatarSize + 4 * RING_WIDTH;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, FADE_TRANSITION, { opacity: Number(isVisible) }]}
      >
        <Animated.View style={[styles.ring, styles.outerRing, pulse, { animationDelay: 150 }]} />
        <Animated.View style={[styles.ring, pulse]} />
      </Animated.View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: RING_WIDTH,
    borderRadius: '50%',
    backgroundColor: colors.tintOnFill,
  },
  outerRing: { inset: 0, opacity: 0.4 },
}));
