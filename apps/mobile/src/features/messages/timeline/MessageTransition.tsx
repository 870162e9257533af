import { SECOND_MS } from '@all-one/protocol';
import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../../ui/theme';
import { useMessageContext, type MessageProps } from '../message-context';

type AnimationPhase = 'entering' | 'expiring';

/** Allows for a slow delivery. An older message is scrolling into view, not arriving. */
const MAX_ENTERING_AGE_MS = 3 * SECOND_MS;

const ANIMATIONS: Record<AnimationPhase, CSSAnimationProperties> = {
  entering: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 14 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: DURATIONS_MS.normal,
    animationTimingFunction: 'ease-out',
  },
  expiring: {
    animationName: {
      from: { opacity: 1, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 0.9 }] },
    },
    animationDuration: DURATIONS_MS.slow,
    animationFillMode: 'forwards',
  },
};

interface MessageTransitionProps extends MessageProps {
  style: ViewStyle;
  children: ReactNode;
}

/**
 * Fades a row in on arrival, and out just before it expires. Reanimated's `entering` and `exiting`
 * would not run, because the list recycles rows and does not mount them.
 */
export function MessageTransition({
  message,
  style,
  children,
}: MessageTransitionProps): ReactElement {
  const { id, createdAt, expiresAt } = message;
  const { getServerTime } = useMessageContext();
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useRecyclingState<AnimationPhase | null>(
    () => (getServerTime() - Date.parse(createdAt) < MAX_ENTERING_AGE_MS ? 'entering' : null),
    [id],
  );

  // An animation restarts only when the style changes, so a row drops it before it is recycled.
  useEffect(() => {
    if (phase !== 'entering') return;
    const timer = setTimeout(() => setPhase(null), 2 * DURATIONS_MS.slow);
    return () => clearTimeout(timer);
  }, [phase, setPhase]);

  useEffect(() => {
    if (expiresAt === null) return;
    const delayMs = Date.parse(expiresAt) - getServerTime() - DURATIONS_MS.slow;
    const timer = setTimeout(() => setPhase('expiring'), delayMs);
    return () => clearTimeout(timer);
  }, [expiresAt, getServerTime, setPhase]);

  const animation = phase === null || isMotionReduced ? null : ANIMATIONS[phase];
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
