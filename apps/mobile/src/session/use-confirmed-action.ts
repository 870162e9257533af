import { useCallback, useState } from 'react';
import type { ConfirmationState } from '../ui/ConfirmationDialog';
import { getErrorMessage } from './error-messages';
import { useAsyncAction } from './use-async-action';

interface ConfirmedAction {
  /** Keeps its identity between renders. */
  openDialog: () => void;
  dialog: ConfirmationState;
}

/** Runs `action` from a ConfirmationDialog, which closes on success and shows a failure. */
export function useConfirmedAction(action: () => Promise<unknown>): ConfirmedAction {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, isPending, error, clearError } = useAsyncAction(async () => {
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
      error: error ? getErrorMessage(error) : undefined,
      onConfirm: runAction,
      onCancel: () => setIsOpen(false),
    },
  };
}
