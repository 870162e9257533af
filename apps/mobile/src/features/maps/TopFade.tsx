import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../ui/theme';

const EXTRA_HEIGHT = 24;

/** Keeps the map's labels from showing through the status bar or header above `coveredHeight`. */
export function TopFade({ coveredHeight }: { coveredHeight: number }): ReactElement {
  const { mapLand } = useTheme().colors;
  return (
    <LinearGradient
      colors={[mapLand, `${mapLand}00`]}
      locations={[0.68, 1]}
      style={[styles.fade, { height: coveredHeight + EXTRA_HEIGHT }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
