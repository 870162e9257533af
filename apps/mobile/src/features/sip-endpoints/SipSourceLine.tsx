import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';

/** Names the endpoint on which a voice message was spoken. */
export function SipSourceLine({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={Building2} color={color} size={13} label="Desk phone" />
      <Text
        variant="footnote"
        weight="medium"
        color={color}
        numberOfLines={1}
        directionFrom={label}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
