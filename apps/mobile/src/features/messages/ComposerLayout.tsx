import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { AboveKeyboard } from './AboveKeyboard';

interface ComposerLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A screen whose footer follows the keyboard. */
export function ComposerLayout({ children, footer }: ComposerLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      {children}
      <AboveKeyboard style={{ paddingBottom: insets.bottom, backgroundColor: colors.background }}>
        {footer}
      </AboveKeyboard>
    </Screen>
  );
}
