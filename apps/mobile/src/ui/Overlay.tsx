import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ModalLayer } from './ModalLayer';
import { DURATIONS_MS } from './theme';

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast);

export interface OverlayProps {
  label: string;
  children: ReactNode;
  onClose: () => void;
}

/** A ModalLayer that fades in and covers the screen while it is mounted. */
export function Overlay({ label, children, onClose }: OverlayProps): ReactElement {
  return (
    <ModalLayer isOpen label={label} onClose={onClose}>
      <Animated.View entering={ENTERING_ANIMATION} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </ModalLayer>
  );
}
