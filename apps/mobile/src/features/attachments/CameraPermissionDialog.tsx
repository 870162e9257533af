import type { ReactElement } from 'react';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';

interface CameraPermissionDialogProps {
  isOpen: boolean;
  onOpenSettings: () => void;
  onCancel: () => void;
}

export function CameraPermissionDialog({
  isOpen,
  onOpenSettings,
  onCancel,
}: CameraPermissionDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      isOpen={isOpen}
      title="Camera is turned off"
      description="To take a photo, allow All One to use the camera in your phone's settings."
      confirmLabel="Open Settings"
      onConfirm={onOpenSettings}
      onCancel={onCancel}
    />
  );
}
