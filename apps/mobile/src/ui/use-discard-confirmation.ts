import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { DiscardChangesDialogProps } from './DiscardChangesDialog';

/** While `hasUnsavedChanges`, defers leaving the screen until the user confirms in the dialog. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardChangesDialogProps {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setDeferredAction(data.action));

  return {
    isOpen: deferredAction !== null,
    onDiscard: () => {
      setDeferredAction(null);
      if (deferredAction) navigation.dispatch(deferredAction);
    },
    onCancel: () => setDeferredAction(null),
  };
}
