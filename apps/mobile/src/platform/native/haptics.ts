import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect, Haptics } from '../haptics';

/** The first version with the Confirm and Reject effects. */
const ANDROID_11_API_LEVEL = 30;

/** These follow Android's touch feedback setting. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Context_Click,
  impact: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

/** On Android these drive the vibrator directly. */
const DEFAULT_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playEffect(effect) {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
      void performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    } else {
      void DEFAULT_EFFECTS[effect]();
    }
  },
};
