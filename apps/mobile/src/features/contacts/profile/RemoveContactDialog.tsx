import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { getDisplayName } from '../../users/display-name';

export function RemoveContactDialog({
  profile,
  ...dialogProps
}: ConfirmationState & { profile: Profile }): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title={`Remove ${getDisplayName(profile)} from contacts?`}
      description="Your chats stay, and they can still message you. They won't be told."
      confirmLabel="Remove"
      isDestructive
    />
  );
}
