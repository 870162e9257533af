import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { DiscardChangesDialogProps } from './DiscardChangesDialog';
import { useDiscardConfirmation } from './use-discard-confirmation';

interface FormExit {
  discardDialog: DiscardChangesDialogProps;
  /** Calls `navigate` without a confirmation, as soon as no other screen covers the form. */
  exitSavedForm: (navigate: () => void) => void;
}

export function useFormExit(hasChanges: boolean): FormExit {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  const discardDialog = useDiscardConfirmation(hasChanges && !exit);

  // Navigation must follow the render that disables the discard confirmation.
  useFocusEffect(useCallback(() => void exit?.navigate(), [exit]));

  return { discardDialog, exitSavedForm: (navigate) => setExit({ navigate }) };
}
