import type { CurrentUser } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { LONG_NAME_PROFILE } from '../../conversations/conversation.fixtures';
import { CURRENT_USER, EXAMPLE_SERVER_URL } from '../contact.fixtures';
import { ContactCodeView } from './ContactCodeView';

function Example({ user }: { user: CurrentUser }): ReactElement {
  return (
    <ContactCodeView
      user={user}
      serverUrl={EXAMPLE_SERVER_URL}
      onShareLink={ignoreEvent}
      onCopyPhoneNumber={ignoreEvent}
      onScanCode={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export const Default: Story = () => <Example user={CURRENT_USER} />;

export const LongName: Story = () => <Example user={{ ...CURRENT_USER, ...LONG_NAME_PROFILE }} />;
