import type { HoldEndReason } from '@all-one/client';
import { interpolate, type SharedValue } from 'react-native-reanimated';

export const DISCARD_DISTANCE = 120;
/** A finger that rests on the button drifts by less than the start of this range. */
const DISCARD_FADE_RANGE = [12, DISCARD_DISTANCE / 2];

/** `toggle` needs no finger on the button: one activation starts the hold and another ends it. */
export type HoldMode = 'press' | 'toggle';

/** The state and actions that the talk button shares with its panel, hint and dialog. */
export interface TalkControl {
  isHolding: boolean;
  mode: HoldMode;
  /** How far the finger has moved toward discarding. */
  slideDistance: SharedValue<number>;
  hasOtherSpeaker: boolean;
  hint: string | null;
  isPermissionDialogOpen: boolean;
  onStart: (mode: HoldMode) => void;
  /** Keeps its identity between renders. */
  onEnd: (reason: HoldEndReason) => void;
  onClosePermissionDialog: () => void;
}

/** Returns how far the hold panel has changed to its discard look, from 0 to 1. */
export function getDiscardProgress(slideDistance: number): number {
  'worklet';
  return interpolate(slideDistance, DISCARD_FADE_RANGE, [0, 1], 'clamp');
}
