import type { ReactElement } from 'react';
import { ignoreEvent, STORY_TIME_MS, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../../contacts/contact.fixtures';
import {
  createAttempt,
  createEndpoint,
  EXAMPLE_PASSWORD,
  REFUSED_ADDRESS_ATTEMPT,
} from '../endpoint.fixtures';
import { EndpointDetailView, type EndpointDetailViewProps } from './EndpointDetailView';

const CLOSED_DIALOG = { ...OPEN_DIALOG, isOpen: false };
const NEW_ENDPOINT = createEndpoint({ state: 'pending', lastSeenAt: null });
const ATTEMPTS = [
  createAttempt('registered', 2, { requestCount: 48 }),
  createAttempt('answered', 25, { dialledNumber: '48210937' }),
];

function Example(props: Partial<EndpointDetailViewProps>): ReactElement {
  return (
    <EndpointDetailView
      endpoint={createEndpoint({ attempts: ATTEMPTS })}
      startOfTodayMs={STORY_TIME_MS}
      selectedAddress="203.0.113.0/28"
      isUpdating={false}
      removeAddressDialog={CLOSED_DIALOG}
      resetPasswordDialog={CLOSED_DIALOG}
      disableDialog={CLOSED_DIALOG}
      deleteDialog={CLOSED_DIALOG}
      onRename={ignoreEvent}
      onAddAddress={ignoreEvent}
      onAllowAddress={ignoreEvent}
      onRemoveAddress={ignoreEvent}
      onResetPassword={ignoreEvent}
      onDisable={ignoreEvent}
      onEnable={ignoreEvent}
      onDelete={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const JustCreated: Story = () => (
  <Example endpoint={NEW_ENDPOINT} password={EXAMPLE_PASSWORD} />
);
export const Active: Story = () => <Example />;
export const AddressRefused: Story = () => (
  <Example endpoint={{ ...NEW_ENDPOINT, allowedIps: [], attempts: [REFUSED_ADDRESS_ATTEMPT] }} />
);
export const Failing: Story = () => (
  <Example
    endpoint={createEndpoint({
      state: 'failing',
      attempts: [createAttempt('wrong_password', 1, { requestCount: 5 })],
    })}
  />
);
export const Disabled: Story = () => (
  <Example endpoint={createEndpoint({ state: 'disabled', allowedIps: ['0.0.0.0/0'] })} />
);
export const GatewayRemoved: Story = () => (
  <Example endpoint={createEndpoint({ sipDomain: null })} />
);

export const Loading: Story = () => <Example endpoint={undefined} />;
export const Offline: Story = () => <Example endpoint={undefined} error={OFFLINE_MESSAGE} />;
export const Stale: Story = () => <Example error={OFFLINE_MESSAGE} />;
export const DeletedElsewhere: Story = () => <Example endpoint={null} />;

export const RemovingAddress: Story = () => <Example removeAddressDialog={OPEN_DIALOG} />;
export const ResettingPassword: Story = () => <Example resetPasswordDialog={OPEN_DIALOG} />;
export const Disabling: Story = () => <Example disableDialog={OPEN_DIALOG} />;
export const Deleting: Story = () => <Example deleteDialog={OPEN_DIALOG} />;
