import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { CURRENT_USER, OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { DeleteAccountView, type DeleteAccountViewProps } from './DeleteAccountView';

function Example(props: Partial<DeleteAccountViewProps>): ReactElement {
  return (
    <DeleteAccountView
      phoneNumber={CURRENT_USER.phoneNumber}
      confirmationText={CURRENT_USER.phoneNumber}
      hasMismatch={false}
      isDeleting={false}
      onChangeConfirmationText={ignoreEvent}
      onDelete={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Default: Story = () => <Example confirmationText="" />;

export const Mismatch: Story = () => <Example confirmationText="4821 0973" hasMismatch />;

export const Deleting: Story = () => <Example isDeleting />;

export const Offline: Story = () => <Example error={OFFLINE_MESSAGE} />;
