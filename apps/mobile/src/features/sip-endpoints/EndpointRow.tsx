import type { SipEndpoint, SipEndpointState } from '@all-one/protocol';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { RowContainer } from '../../ui/RowContainer';
import { Text } from '../../ui/Text';
import { formatEndpointStatus } from './endpoint-labels';
import { SipEndpointAvatar } from './SipEndpointAvatar';

export const ENDPOINT_ROW_HEIGHT = 72;

const STATE_BADGES: Record<SipEndpointState, ComponentProps<typeof Badge>> = {
  pending: { text: 'Pending', tone: 'warning' },
  active: { text: 'Active', tone: 'success' },
  failing: { text: 'Failing', tone: 'danger' },
  disabled: { text: 'Disabled', tone: 'neutral' },
};

interface EndpointRowProps {
  endpoint: SipEndpoint;
  startOfTodayMs: number;
  onPress?: () => void;
}

export function EndpointRow({ endpoint, startOfTodayMs, onPress }: EndpointRowProps): ReactElement {
  return (
    <RowContainer onPress={onPress} style={styles.row}>
      <SipEndpointAvatar />
      <View style={styles.text}>
        <Text variant="headline" align="left" numberOfLines={2} directionFrom={endpoint.label}>
          {endpoint.label}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatEndpointStatus(endpoint, startOfTodayMs)}
        </Text>
      </View>
      <Badge {...STATE_BADGES[endpoint.state]} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ENDPOINT_ROW_HEIGHT },
  text: { flex: 1 },
});
