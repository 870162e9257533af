import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { MicrophonePermissionDialog } from './MicrophonePermissionDialog';
import { isMicrophoneDialogOpenAtom } from './use-call-error';

/** The dialog that `useCallError` opens. The Call screen is modal, so it mounts its own. */
export function MicrophonePrompt(): ReactElement {
  const [isOpen, setIsOpen] = useAtom(isMicrophoneDialogOpenAtom);
  return <MicrophonePermissionDialog isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}
