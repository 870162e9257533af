import { getFailureCode } from '@all-one/client';
import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { useErrorToast } from '../../session/use-error-toast';

export const isMicrophoneDialogOpenAtom = atom(false);

/** Returns a rejection handler that shows a dialog for a denied microphone, and otherwise a toast. */
export function useCallError(): (error: unknown) => void {
  const setIsDialogOpen = useSetAtom(isMicrophoneDialogOpenAtom);
  const showErrorToast = useErrorToast();
  return useCallback(
    (error) => {
      if (getFailureCode(error) === 'microphone_denied') setIsDialogOpen(true);
      else showErrorToast(error);
    },
    [setIsDialogOpen, showErrorToast],
  );
}
