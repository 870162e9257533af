import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PERSON_ROW_AVATAR_SIZE } from './PersonRow';
import { RowContainer } from './RowContainer';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** An action in a list of people, with its icon in the avatars' column. */
export function ActionRow({ icon, title, isLoading, onPress }: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <RowContainer onPress={onPress} style={styles.row}>
      <View style={styles.circle}>
        {isLoading ? <Spinner color="accent" /> : <Icon icon={icon} color="accent" />}
      </View>
      <Text weight="medium" color="accent" style={styles.title}>
        {title}
      </Text>
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 7 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PERSON_ROW_AVATAR_SIZE,
    height: PERSON_ROW_AVATAR_SIZE,
    borderRadius: PERSON_ROW_AVATAR_SIZE / 2,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
}));
