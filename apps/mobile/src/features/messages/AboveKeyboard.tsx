import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Moves with the keyboard, less the bottom inset, which the open keyboard covers. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView {...props} offset={{ opened: insets.bottom }} />;
}
