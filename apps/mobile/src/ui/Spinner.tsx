import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from './theme';

export function Spinner({ color = 'secondaryText' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator role="progressbar" aria-label="Loading" color={colors[color]} />;
}
