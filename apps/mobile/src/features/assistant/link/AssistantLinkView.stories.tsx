import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OPEN_DIALOG } from '../../contacts/contact.fixtures';
import { createLinkStatus, IDLE_CONNECTOR, UNLINKED_STATUS } from '../assistant.fixtures';
import { AssistantLinkView, type AssistantLinkViewProps } from './AssistantLinkView';

function Example(props: Partial<AssistantLinkViewProps>): ReactElement {
  return (
    <AssistantLinkView
      status={UNLINKED_STATUS}
      connector={IDLE_CONNECTOR}
      disconnectDialog={{ ...OPEN_DIALOG, isOpen: false }}
      onOpenConversation={ignoreEvent}
      onDisconnect={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const NotConnected: Story = () => <Example />;

export const Connecting: Story = () => (
  <Example connector={{ ...IDLE_CONNECTOR, isConnecting: true }} />
);

export const Cancelled: Story = () => (
  <Example connector={{ ...IDLE_CONNECTOR, failure: 'cancelled' }} />
);

export const Denied: Story = () => <Example connector={{ ...IDLE_CONNECTOR, failure: 'denied' }} />;

export const TimedOut: Story = () => (
  <Example connector={{ ...IDLE_CONNECTOR, failure: 'timed_out' }} />
);

export const SignInFailed: Story = () => (
  <Example connector={{ ...IDLE_CONNECTOR, failure: 'failed' }} />
);

export const Connected: Story = () => <Example status={createLinkStatus('linked')} />;

export const Expired: Story = () => <Example status={createLinkStatus('expired')} />;

export const ReconnectDenied: Story = () => (
  <Example
    status={createLinkStatus('expired')}
    connector={{ ...IDLE_CONNECTOR, failure: 'denied' }}
  />
);

export const Disconnecting: Story = () => (
  <Example status={createLinkStatus('linked')} disconnectDialog={OPEN_DIALOG} />
);

export const NotConfigured: Story = () => (
  <Example status={{ ...UNLINKED_STATUS, isConfigured: false }} />
);

export const Loading: Story = () => <Example status={null} />;

export const Offline: Story = () => (
  <Example status={null} error={getFailureMessage('network_error')} />
);
