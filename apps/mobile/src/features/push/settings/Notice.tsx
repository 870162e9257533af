import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADII, SIZES } from '../../../ui/theme';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

export function Notice({ icon, title, description, children }: NoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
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
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
