import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { getTextDirectionStyle } from './text-direction';
import {
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './theme';

/** The props of one line of text in a bar or tile, which cannot scroll. */
export const BAR_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, so that a timer or counter does not shift. */
  isTabular?: boolean;
  /** User-written text whose first strong character sets the base direction. */
  directionFrom?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  directionFrom,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        directionFrom !== undefined && getTextDirectionStyle(directionFrom),
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
});
