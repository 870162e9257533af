import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { getTextDirectionStyle } from './text-direction';
import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './theme';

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
