import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MAX_BAR_FONT_SCALE, useTheme, type ColorName } from './theme';

type BadgeTone = 'filled' | 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const TONE_COLORS: Record<BadgeTone, { background: ColorName; foreground: ColorName }> = {
  filled: { background: 'accentFill', foreground: 'onFill' },
  neutral: { background: 'inputBackground', foreground: 'secondaryText' },
  accent: { background: 'accentTint', foreground: 'accent' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

export interface BadgeProps {
  text: string;
  tone?: BadgeTone;
  /** What a screen reader announces in place of `text`, such as "3 unread messages". */
  label?: string;
}

export function Badge({ text, tone = 'filled', label }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View aria-label={label} style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text
        variant="footnote"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 22,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 16,
  },
});
