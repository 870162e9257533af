import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GRADIENTS, type GradientName } from './theme';

const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 1 };

interface GradientTileProps {
  gradient: GradientName;
  size: number;
  /** The default makes a circle. */
  radius?: number;
  children: ReactNode;
}

export function GradientTile({
  gradient,
  size,
  radius = size / 2,
  children,
}: GradientTileProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.tile, { width: size, height: size, borderRadius: radius }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
