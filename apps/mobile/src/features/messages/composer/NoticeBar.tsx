import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';

interface NoticeBarProps {
  text: string;
  /** The buttons that answer the notice. */
  children?: ReactNode;
}

export function NoticeBar({ text, children }: NoticeBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text
        variant="footnote"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: 12,
    padding: 12,
    paddingTop: SIZES.screenMargin,
    paddingBottom: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
