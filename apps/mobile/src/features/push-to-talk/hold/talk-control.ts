import type { HoldEndReason } from '@all-one/client';
import { interpolate, type SharedValue } from 'react-native-reanimated';

/** A slide of this distance discards the recording at once. */
export const DISCARD_DISTANCE = 120;
/** From this distance the button shows the discard icon, and a release discards. */
export const RELEASE_DISCARD_DISTANCE = 70;
const DISCARD_FADE_RANGE = [RELEASE_DISCARD_DISTANCE - 15, RELEASE_DISCARD_DISTANCE + 5];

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

/** Returns how far the hold panel has changed to its discard appearance, from 0 to 1. */
export function getDiscardProgress(slideDistance: number): number {
  'worklet';
  return interpolate(slideDistance, DISCARD_FADE_RANGE, [0, 1], 'clamp');
}
