import type { LocalMessage } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { useRecyclingState } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../../ui/theme';
import { useMessageContext } from '../message-context';

type AnimationPhase = 'entering' | 'expiring';

/** A message this young has just arrived. An older one is scrolling into view. */
const MAX_ENTERING_AGE_MS = SECOND_MS;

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

/**
 * Returns the style that fades a row in on arrival, and out just before it expires. Reanimated's
 * `entering` and `exiting` would not run, because the list recycles rows and does not mount them.
 */
export function useMessageAnimation(message: LocalMessage): CSSAnimationProperties | null {
  const { id, createdAt, expiresAt } = message;
  const { getServerTime } = useMessageContext();
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useRecyclingState<AnimationPhase | null>(
    () => (getServerTime() - Date.parse(createdAt) < MAX_ENTERING_AGE_MS ? 'entering' : null),
    [id],
  );

  useEffect(() => {
    if (expiresAt === null) return;
    const delayMs = Date.parse(expiresAt) - getServerTime() - DURATIONS_MS.slow;
    const timer = setTimeout(() => setPhase('expiring'), delayMs);
    return () => clearTimeout(timer);
  }, [expiresAt, getServerTime, setPhase]);

  return phase === null || isMotionReduced ? null : ANIMATIONS[phase];
}
