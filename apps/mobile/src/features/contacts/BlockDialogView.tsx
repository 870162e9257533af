import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../ui/ConfirmationDialog';
import { getDisplayName } from '../users/display-name';

interface BlockDialogViewProps extends ConfirmationState {
  profile: Profile;
}

export function BlockDialogView({ profile, ...dialogProps }: BlockDialogViewProps): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title={`Block ${getDisplayName(profile)}?`}
      description="Their calls and direct messages won't reach you. They can't add you to groups or circles, or see where you are. They won't be told."
      confirmLabel="Block"
      isDestructive
    />
  );
}
