import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { getDisplayName } from '../users/display-name';

interface BlockDialogViewProps {
  profile: Profile;
  isOpen: boolean;
  isConfirming: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function BlockDialogView({ profile, ...dialogProps }: BlockDialogViewProps): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title={`Block ${getDisplayName(profile)}?`}
      description="Their messages won't reach you, and they can't add you to groups. They won't be told."
      confirmLabel="Block"
      isDestructive
    />
  );
}
