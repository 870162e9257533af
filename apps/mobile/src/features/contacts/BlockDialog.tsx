import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../session/use-async-action';
import { useSession } from '../../session/use-session';
import { BlockDialogView } from './BlockDialogView';

interface BlockDialogProps {
  profile: Profile;
  isOpen: boolean;
  /** Called on cancel, and on success before `onBlocked`. */
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockDialog({
  profile,
  isOpen,
  onClose,
  onBlocked,
}: BlockDialogProps): ReactElement {
  const { contacts } = useSession();
  const blockAction = useAsyncAction(async () => {
    await contacts.blockUser(profile.id);
    onClose();
    onBlocked?.();
  });

  function cancelBlock(): void {
    blockAction.clearError();
    onClose();
  }

  return (
    <BlockDialogView
      profile={profile}
      isOpen={isOpen}
      isConfirming={blockAction.isPending}
      error={blockAction.errorMessage}
      onConfirm={blockAction.runAction}
      onCancel={cancelBlock}
    />
  );
}
