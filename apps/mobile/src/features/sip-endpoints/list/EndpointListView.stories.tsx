import type { ReactElement } from 'react';
import { ignoreEvent, STORY_TIME_MS, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { getPastTimestamp } from '../../conversations/conversation.fixtures';
import { createEndpoint, SIP_DOMAIN } from '../endpoint.fixtures';
import { EndpointListView, type EndpointListViewProps } from './EndpointListView';

const ENDPOINTS = [
  createEndpoint(),
  createEndpoint({ label: 'Office PBX', state: 'failing', lastSeenAt: getPastTimestamp(900) }, 2),
  createEndpoint({ label: 'Workshop', state: 'pending', lastSeenAt: null }, 3),
  createEndpoint(
    { label: 'مكتب الاستقبال', state: 'disabled', lastSeenAt: getPastTimestamp(30_000) },
    4,
  ),
  createEndpoint({ label: 'Linden Street community centre, second floor reception desk' }, 5),
];

function Example(props: Partial<EndpointListViewProps>): ReactElement {
  return (
    <EndpointListView
      list={{ sipDomain: SIP_DOMAIN, endpoints: ENDPOINTS.slice(0, 3) }}
      startOfTodayMs={STORY_TIME_MS}
      onAdd={ignoreEvent}
      onOpen={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Default: Story = () => <Example />;
export const LimitReached: Story = () => (
  <Example list={{ sipDomain: SIP_DOMAIN, endpoints: ENDPOINTS }} />
);
export const Empty: Story = () => <Example list={{ sipDomain: SIP_DOMAIN, endpoints: [] }} />;
export const NotConfigured: Story = () => <Example list={{ sipDomain: null, endpoints: [] }} />;
export const GatewayRemoved: Story = () => (
  <Example list={{ sipDomain: null, endpoints: ENDPOINTS.slice(0, 1) }} />
);
export const Loading: Story = () => <Example list={undefined} />;
export const Offline: Story = () => <Example list={undefined} error={OFFLINE_MESSAGE} />;
export const Stale: Story = () => <Example error={OFFLINE_MESSAGE} />;
