import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GradientTile } from '../../../ui/GradientTile';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII, SIZES } from '../../../ui/theme';

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The action, and its error. */
  children: ReactNode;
}

export function PromptCard({ icon, title, description, children }: PromptCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GradientTile gradient="brand" size={60} radius={20}>
        <Icon icon={icon} color="onFill" size={30} strokeWidth={1.8} />
      </GradientTile>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          {description}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: 16,
    marginHorizontal: SIZES.screenMargin,
    marginVertical: 6,
    padding: 24,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
  },
  text: { alignSelf: 'stretch', gap: 6 },
  actions: { alignSelf: 'stretch', gap: 12 },
}));
