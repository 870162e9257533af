import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';

/** Smaller than EmptyState, so that it fits above the open keyboard. */
export function NoResults({ description }: { description: string }): ReactElement {
  const styles = useStyles();
  return (
    <FormScrollView contentStyle={styles.content}>
      <View style={styles.halo}>
        <Icon icon={SearchX} color="accent" size={32} strokeWidth={1.8} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          No results
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          {description}
        </Text>
      </View>
    </FormScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 16, paddingHorizontal: 40, paddingTop: 40 },
  halo: { alignSelf: 'center', padding: 20, borderRadius: 36, backgroundColor: colors.accentTint },
  text: { gap: 8 },
}));
