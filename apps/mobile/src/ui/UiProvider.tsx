import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ModalLayerHost } from './ModalLayerHost';
import { ColorSchemeContext, type ColorScheme } from './theme';
import { ToastHost } from './ToastHost';

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Everything that the shared components need above them, except the safe-area insets. */
export function UiProvider({ colorScheme, children }: UiProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ModalLayerHost>{children}</ModalLayerHost>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}
