import type { SipEndpoint, SipEndpointState } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../ui/Badge';
import { StatusRow } from '../../ui/StatusRow';
import { formatEndpointStatus } from './endpoint-labels';
import { SipEndpointAvatar } from './SipEndpointAvatar';

const STATE_BADGES: Record<SipEndpointState, BadgeProps> = {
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
    <StatusRow
      avatar={<SipEndpointAvatar />}
      title={endpoint.label}
      subtitle={formatEndpointStatus(endpoint, startOfTodayMs)}
      badge={STATE_BADGES[endpoint.state]}
      onPress={onPress}
    />
  );
}
