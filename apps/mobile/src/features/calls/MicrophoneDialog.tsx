import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { PermissionDialog } from '../../session/PermissionDialog';
import { isMicrophoneDialogOpenAtom } from './use-call-error';

/** The dialog that `useCallError` opens. The Call screen is modal, so it mounts its own. */
export function MicrophoneDialog(): ReactElement {
  const [isOpen, setIsOpen] = useAtom(isMicrophoneDialogOpenAtom);
  return (
    <PermissionDialog permission="microphone" isOpen={isOpen} onClose={() => setIsOpen(false)} />
  );
}
