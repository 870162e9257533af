import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';

export function ClearHistoryDialog(props: ConfirmationState): ReactElement {
  return (
    <ConfirmationDialog
      {...props}
      title="Clear this chat?"
      description="Your questions and Alexa's replies are deleted from all your devices. Amazon keeps its own history."
      confirmLabel="Clear"
      isDestructive
    />
  );
}
