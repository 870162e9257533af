import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { CURRENT_USER, EXAMPLE_SERVER_URL, OFFLINE_MESSAGE } from '../contact.fixtures';
import { AddContactView, type AddContactViewProps } from './AddContactView';
import { OtherServerView } from './OtherServerView';

function Example(props: Partial<AddContactViewProps>): ReactElement {
  return (
    <AddContactView
      text="7301 5526"
      ownPhoneNumber={CURRENT_USER.phoneNumber}
      addLabel="Add and message"
      isAdding={false}
      onChangeText={ignoreEvent}
      onAdd={ignoreEvent}
      onScanCode={ignoreEvent}
      onShowCode={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Empty: Story = () => <Example text="" />;

export const Adding: Story = () => <Example isAdding />;

export const UnknownNumber: Story = () => (
  <Example error="Nobody on this server has that number." />
);

export const Offline: Story = () => <Example error={OFFLINE_MESSAGE} />;

export const OtherServer: Story = () => (
  <OtherServerView
    linkServerUrl="https://family.example.net"
    ownServerUrl={EXAMPLE_SERVER_URL}
    onBack={ignoreEvent}
  />
);
