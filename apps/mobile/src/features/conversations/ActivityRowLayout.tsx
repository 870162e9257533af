import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContainer, type RowContainerProps } from '../../ui/RowContainer';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';

export interface ActivityRowLayoutProps extends RowContainerProps {
  avatar: ReactNode;
  title: string;
  titleColor?: ColorName;
  time: string;
  /** What a screen reader announces in place of `children` and `footnote`. */
  description: string;
  footnote?: string;
}

/** `children` form the second line, and `footnote` the third. */
export function ActivityRowLayout({
  avatar,
  title,
  titleColor = 'text',
  time,
  description,
  footnote,
  children,
  ...containerProps
}: ActivityRowLayoutProps): ReactElement {
  const titleLineCount = useHasLargeText() ? 2 : 1;
  return (
    <RowContainer {...containerProps} aria-label={`${title}, ${description}, ${time}`}>
      {avatar}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            variant="headline"
            color={titleColor}
            align="left"
            numberOfLines={titleLineCount}
            directionFrom={title}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>{children}</View>
        {footnote !== undefined && (
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {footnote}
          </Text>
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
