import { useEffect, useState } from 'react';
import { subscribeToForeground } from '../../platform/foreground';
import type { PermissionStatus } from '../../platform/qr-scanner';
import { useServices } from '../../platform/services';
import { useErrorToast } from '../../session/use-error-toast';

export interface CameraPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  onRequest: () => void;
  onOpenSettings: () => void;
}

/** Follows the camera permission, which the user can change in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { qrScanner, links } = useServices();
  const showErrorToast = useErrorToast();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    function refreshStatus(): void {
      qrScanner.getPermission().then(setStatus, showErrorToast);
    }
    refreshStatus();
    return subscribeToForeground(refreshStatus);
  }, [qrScanner, showErrorToast]);

  return {
    status,
    onRequest: () => void qrScanner.requestPermission().then(setStatus, showErrorToast),
    onOpenSettings: () => void links.openSystemSettings().catch(showErrorToast),
  };
}
