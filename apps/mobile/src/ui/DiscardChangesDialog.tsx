import type { ReactElement } from 'react';
import { ConfirmationDialog } from './ConfirmationDialog';

export interface DiscardChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  isOpen,
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      isOpen={isOpen}
      title="Discard changes?"
      description="Your changes aren't saved yet."
      confirmLabel="Discard"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
