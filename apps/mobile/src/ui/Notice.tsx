import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { GradientTile } from './GradientTile';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SIZES } from './theme';
import { useHasLargeText } from './use-has-large-text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

/** A problem that stands above a screen's sections. `children` are the buttons that solve it. */
export function Notice({ icon, title, description, children }: NoticeProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={[styles.message, !hasLargeText && styles.row]}>
        <GradientTile gradient="orange" size={40} radius={RADII.small}>
          <Icon icon={icon} color="onFill" />
        </GradientTile>
        <View style={styles.text}>
          <Text variant="headline">{title}</Text>
          <Text variant="subhead" color="secondaryText">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SIZES.screenMargin },
  message: { gap: 12 },
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
});
