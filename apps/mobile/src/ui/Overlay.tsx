import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Portal } from './Portal';
import { DURATIONS_MS } from './theme';
import { useAndroidBack } from './use-android-back';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);

export interface OverlayProps {
  label: string;
  children: ReactNode;
  onClose: () => void;
}

/** Covers the screen while mounted. Like a sheet's, its children have no context of the screen. */
export function Overlay({ label, children, onClose }: OverlayProps): ReactElement {
  useAndroidBack(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal
        // A native View ignores aria-modal.
        accessibilityViewIsModal
        entering={ENTERING_ANIMATION}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
