import { useSetAtom } from 'jotai';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { topBarHeightAtom } from '../../../ui/use-header-bottom';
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
  const setTopBarHeight = useSetAtom(topBarHeightAtom);
  const barHeight = isBarVisible ? CALL_BAR_HEIGHT : 0;
  const screenInsets = useMemo(
    () => ({ ...insets, top: insets.top + barHeight }),
    [insets, barHeight],
  );

  useEffect(() => {
    setTopBarHeight(barHeight);
    return () => setTopBarHeight(0);
  }, [barHeight, setTopBarHeight]);

  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}
