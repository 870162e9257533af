import type { ReactElement } from 'react';
import { useServices } from '../platform/services';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { useErrorToast } from './use-error-toast';

const DIALOG_TEXTS = {
  camera: {
    title: 'Camera is turned off',
    description: "To take a photo, allow All One to use the camera in your phone's settings.",
  },
  microphone: {
    title: 'Microphone is turned off',
    description:
      "So that others can hear you, allow All One to use the microphone in your phone's settings.",
  },
};

interface PermissionDialogProps {
  permission: keyof typeof DIALOG_TEXTS;
  isOpen: boolean;
  onClose: () => void;
}

/** Explains a denied permission, and opens the system settings in which it can be granted. */
export function PermissionDialog({
  permission,
  isOpen,
  onClose,
}: PermissionDialogProps): ReactElement {
  const { links } = useServices();
  const showErrorToast = useErrorToast();

  function openSettings(): void {
    onClose();
    links.openSystemSettings().catch(showErrorToast);
  }

  return (
    <ConfirmationDialog
      {...DIALOG_TEXTS[permission]}
      isOpen={isOpen}
      confirmLabel="Open Settings"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
