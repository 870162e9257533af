import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CALL_BAR_HEIGHT } from './CallBarView';

interface CallBarInsetProps {
  isBarVisible: boolean;
  children: ReactNode;
}

/**
 * Makes room for the call bar by enlarging the top inset. Moving the screens down instead would
 * change their window coordinates, on which keyboard avoidance and the message menu depend.
 */
export function CallBarInset({ isBarVisible, children }: CallBarInsetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const top = isBarVisible ? insets.top + CALL_BAR_HEIGHT : insets.top;
  const screenInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}
