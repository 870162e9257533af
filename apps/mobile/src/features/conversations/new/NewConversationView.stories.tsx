import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { CONTACTS, MAYA } from '../conversation.fixtures';
import { NewConversationView, type NewConversationViewProps } from './NewConversationView';

function Example(props: Partial<NewConversationViewProps>): ReactElement {
  return (
    <NewConversationView
      contacts={CONTACTS}
      hasFailed={false}
      query=""
      pendingUserId={null}
      isAddingNumber={false}
      onAddNumber={ignoreEvent}
      onChangeQuery={ignoreEvent}
      onOpenContact={ignoreEvent}
      onNewGroup={ignoreEvent}
      onAddContact={ignoreEvent}
      onScanCode={ignoreEvent}
      onShareNumber={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Contacts: Story = () => <Example />;

export const OpeningMatch: Story = () => <Example query="ma" pendingUserId={MAYA.id} />;

export const UnknownNumber: Story = () => <Example query="5510-22 84" />;

export const NumberNotFound: Story = () => (
  <Example query="5510 2284" addNumberError="Nobody on this server has that number." />
);

export const NoResults: Story = () => <Example query="Zelda" />;

export const NoContacts: Story = () => <Example contacts={[]} />;

export const Loading: Story = () => <Example contacts={undefined} />;

export const Failed: Story = () => <Example contacts={undefined} hasFailed />;
