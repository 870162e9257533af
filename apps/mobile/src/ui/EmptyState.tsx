import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

interface EmptyStateProps extends OrbitIllustrationProps {
  title: string;
  description: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the rest of a screen, and scrolls when it does not fit. */
export function EmptyState({
  title,
  description,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <FormScrollView contentStyle={[styles.content, !hasLargeText && styles.wideMargins]}>
      <OrbitIllustration {...illustrationProps} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          {description}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 12 },
  wideMargins: { paddingHorizontal: 40, paddingTop: 32 },
  text: { gap: 8 },
  actions: { gap: 10, marginTop: 6 },
});
