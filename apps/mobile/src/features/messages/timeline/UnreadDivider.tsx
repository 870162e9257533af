import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';

export function UnreadDivider({ messageCount }: { messageCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text role="heading" variant="footnote" weight="semibold" color="accent" style={styles.label}>
        {`${messageCount} unread ${messageCount === 1 ? 'message' : 'messages'}`}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingTop: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.3 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
