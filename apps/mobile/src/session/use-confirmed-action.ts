import { useCallback, useState } from 'react';
import type { ConfirmationState } from '../ui/ConfirmationDialog';
import { useAsyncAction } from './use-async-action';

interface ConfirmedAction {
  /** Keeps its identity between renders. */
  openDialog: () => void;
  dialog: ConfirmationState;
}

/** Runs `action` from a ConfirmationDialog, which closes on success and shows a failure. */
export function useConfirmedAction(action: () => Promise<unknown>): ConfirmedAction {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, isPending, errorMessage, clearError } = useAsyncAction(async () => {
    await action();
    setIsOpen(false);
  });

  const openDialog = useCallback(() => {
    clearError();
    setIsOpen(true);
  }, [clearError]);

  return {
    openDialog,
    dialog: {
      isOpen,
      isConfirming: isPending,
      error: errorMessage,
      onConfirm: runAction,
      onCancel: () => setIsOpen(false),
    },
  };
}
