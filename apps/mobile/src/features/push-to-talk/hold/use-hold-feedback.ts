import type { HoldState } from '@all-one/client';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../platform/services';
import { isNearTimeLimit } from './hold-labels';

/** Tells a user who is not looking at the screen when to start talking and when to finish. */
export function useHoldFeedback(hold: HoldState | null): void {
  const { haptics, sounds } = useServices();
  const phase = hold?.phase;
  const isNearLimit = hold !== null && isNearTimeLimit(hold);

  useEffect(() => {
    if (phase === 'live' || phase === 'local') haptics.playEffect('impact');
    // A local recording has no echo cancellation, so it would contain the cue.
    if (phase === 'live') return sounds.playSound('talkReady');
  }, [phase, haptics, sounds]);

  useEffect(() => {
    if (!isNearLimit) return;
    haptics.playEffect('error');
    AccessibilityInfo.announceForAccessibility('Time is almost up');
  }, [isNearLimit, haptics]);
}
