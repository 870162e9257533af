import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { DARK_HUE_TEXT_COLORS, LIGHT_HUE_TEXT_COLORS, type Hue } from './hues';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Text colours that match the avatar gradients, for a sender's name in a group. */
  hueTextColors: Record<Hue, string>;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS, hueTextColors: LIGHT_HUE_TEXT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS, hueTextColors: DARK_HUE_TEXT_COLORS },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[useContext(ColorSchemeContext)];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
