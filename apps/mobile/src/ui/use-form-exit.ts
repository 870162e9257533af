import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { DiscardChangesDialogProps } from './DiscardChangesDialog';
import { useDiscardConfirmation } from './use-discard-confirmation';

interface FormExit {
  discardDialog: DiscardChangesDialogProps;
  /** Runs `navigate` without asking, unless the user has already left the screen. */
  exitSavedForm: (navigate: () => void) => void;
}

export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  const discardDialog = useDiscardConfirmation(hasChanges && !exit);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (navigation.isFocused()) exit?.navigate();
  }, [exit, navigation]);

  return { discardDialog, exitSavedForm: (navigate) => setExit({ navigate }) };
}
