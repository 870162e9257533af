import { useCallback, useEffect, useState } from 'react';
import { subscribeToForeground } from '../../../platform/foreground';
import type { SpecialPermission } from '../../../platform/notifications';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';

export interface SpecialPermissions {
  isGranted: Record<SpecialPermission, boolean>;
  onRequest: (permission: SpecialPermission) => void;
}

/** Returns null on iOS, and until Android has answered. */
export function useSpecialPermissions(): SpecialPermissions | null {
  const { notifications } = useServices();
  const showErrorToast = useErrorToast();
  const [isGranted, setIsGranted] = useState<SpecialPermissions['isGranted']>();

  const refreshPermissions = useCallback(() => {
    if (notifications.transport !== 'socket') return;
    notifications.getSpecialPermissions().then(setIsGranted, showErrorToast);
  }, [notifications, showErrorToast]);

  useEffect(() => {
    refreshPermissions();
    return subscribeToForeground(refreshPermissions);
  }, [refreshPermissions]);

  if (notifications.transport !== 'socket' || !isGranted) return null;
  return {
    isGranted,
    onRequest: (permission) =>
      void notifications
        .requestSpecialPermission(permission)
        .then(refreshPermissions, showErrorToast),
  };
}
