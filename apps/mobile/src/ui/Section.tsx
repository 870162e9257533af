import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { createThemedStyles, SIZES } from './theme';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card with a separator between each two of its children. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="footnote" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 6 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  footer: { paddingHorizontal: SIZES.screenMargin },
}));
