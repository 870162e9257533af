import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme';

interface ScreenProps {
  /** `grouped` is the background behind cards. */
  variant?: 'plain' | 'grouped';
  children: ReactNode;
}

/** The root of a view. The content applies the bottom inset, so it can scroll under the home bar. */
export function Screen({ variant = 'plain', children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles[variant], { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: { flex: 1, backgroundColor: colors.background },
  grouped: { flex: 1, backgroundColor: colors.groupedBackground },
}));
