import type { ReactElement } from 'react';
import { useServices } from '../../platform/services';
import { useErrorToast } from '../../session/use-error-toast';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';

interface MicrophonePermissionDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MicrophonePermissionDialog({
  isOpen,
  onClose,
}: MicrophonePermissionDialogProps): ReactElement {
  const { links } = useServices();
  const showErrorToast = useErrorToast();

  function openSettings(): void {
    onClose();
    links.openSystemSettings().catch(showErrorToast);
  }

  return (
    <ConfirmationDialog
      isOpen={isOpen}
      title="Microphone is turned off"
      description="So that others can hear you, allow All One to use the microphone in your phone's settings."
      confirmLabel="Open Settings"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
