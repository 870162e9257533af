import type { HoldEndReason } from '@all-one/client';
import type { SharedValue } from 'react-native-reanimated';

export const DISCARD_DISTANCE = 120;

/** `toggle` needs no finger on the button: one activation starts the hold and another ends it. */
export type HoldMode = 'press' | 'toggle';

/** The state and actions that the talk button shares with its panel, hint and dialog. */
export interface TalkControl {
  isHolding: boolean;
  mode: HoldMode;
  /** How far the finger has moved toward discarding. */
  slideDistance: SharedValue<number>;
  isOtherUserTalking: boolean;
  hint: string | null;
  isPermissionDialogOpen: boolean;
  onStart: (mode: HoldMode) => void;
  /** Keeps its identity between renders. */
  onEnd: (reason: HoldEndReason) => void;
  onClosePermissionDialog: () => void;
}
