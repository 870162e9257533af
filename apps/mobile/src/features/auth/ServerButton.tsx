import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatServerAddress } from '../../session/server-address';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme';

interface ServerButtonProps {
  serverUrl: string;
  onPress: () => void;
}

export function ServerButton({ serverUrl, onPress }: ServerButtonProps): ReactElement {
  const address = formatServerAddress(serverUrl);
  return (
    <Pressable aria-label={`Change server, ${address}`} onPress={onPress} style={styles.button}>
      <Icon icon={Server} color="secondaryText" size={15} />
      <Text variant="footnote" color="secondaryText" numberOfLines={1} style={styles.address}>
        {address}
      </Text>
      <Text variant="footnote" weight="semibold" color="accent">
        Change
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
  },
  address: { flexShrink: 1 },
});
