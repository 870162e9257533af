import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { SIZES } from './theme';

export function SectionTitle({
  children,
  style,
}: Pick<TextProps, 'children' | 'style'>): ReactElement {
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="semibold"
      color="secondaryText"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SIZES.screenMargin },
});
