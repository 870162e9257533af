import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export function PrivacyNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon icon={ShieldCheck} color="secondaryText" size={15} />
      </View>
      <Text variant="footnote" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  icon: { paddingTop: 1.5 },
  text: { flexShrink: 1 },
});
