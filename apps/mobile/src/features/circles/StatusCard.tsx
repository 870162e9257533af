import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';

export interface StatusCardProps {
  tone: 'accent' | 'warning' | 'danger';
  icon: LucideIcon;
  title: string;
  description: string;
  actionLabel: string;
  isLoading?: boolean;
  onAction: () => void;
}

/** A state that needs the user's attention, with the one action that changes it. */
export function StatusCard(props: StatusCardProps): ReactElement {
  const { tone, icon, title, description, actionLabel, isLoading, onAction } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.message}>
        <Icon icon={icon} color={tone} />
        <View style={styles.text}>
          <Text variant="subhead" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {description}
          </Text>
        </View>
      </View>
      <Button
        label={actionLabel}
        variant={tone === 'danger' ? 'destructive' : 'primary'}
        isCompact
        isLoading={isLoading}
        onPress={onAction}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADII.card,
  },
  // The button keeps its own width beside the message, and fills the line when it wraps.
  message: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 4,
  },
  button: { flexGrow: 1 },
  text: { flex: 1 },
});
