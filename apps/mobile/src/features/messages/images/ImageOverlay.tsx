import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Overlay, type OverlayProps } from '../../../ui/Overlay';
import { ColorSchemeContext } from '../../../ui/theme';

/** An overlay that uses the dark theme whatever the app's theme is. */
export function ImageOverlay({ children, ...overlayProps }: OverlayProps): ReactElement {
  return (
    <Overlay {...overlayProps}>
      <StatusBar style="light" />
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </Overlay>
  );
}
