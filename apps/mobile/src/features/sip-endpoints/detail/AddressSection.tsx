import { MAX_ALLOWED_IPS, type SipEndpoint } from '@all-one/protocol';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

export const ADDRESS_LIMIT_MESSAGE = `An endpoint can have up to ${MAX_ALLOWED_IPS} addresses. Remove one to add another.`;

export interface AddressSectionProps {
  endpoint: SipEndpoint;
  onAddAddress: () => void;
  onRemoveAddress: (address: string) => void;
}

function getFooter(addressCount: number): string | undefined {
  if (addressCount === 0) return "It can't connect until you allow the address it connects from.";
  return addressCount >= MAX_ALLOWED_IPS ? ADDRESS_LIMIT_MESSAGE : undefined;
}

export function AddressSection({
  endpoint: { allowedIps },
  onAddAddress,
  onRemoveAddress,
}: AddressSectionProps): ReactElement {
  return (
    <Section title="Allowed addresses" footer={getFooter(allowedIps.length)}>
      {allowedIps.map((address) => (
        <ListRow
          key={address}
          title={address}
          subtitle={
            address.endsWith('/0') ? 'Any address. Only the password protects it.' : undefined
          }
          trailing={
            <IconButton
              icon={X}
              label={`Remove ${address}`}
              color="secondaryText"
              onPress={() => onRemoveAddress(address)}
              style={styles.button}
            />
          }
        />
      ))}
      {allowedIps.length < MAX_ALLOWED_IPS && (
        <ListRow title="Add address" icon={Plus} tone="accent" onPress={onAddAddress} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -5, marginEnd: -11 },
});
