import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { subscribeToForeground } from '../platform/foreground';
import type { PermissionStatus } from '../platform/permission';
import { useServices } from '../platform/services';
import { useErrorToast } from './use-error-toast';

/** Shared, so that every mounted screen sees the answer to one screen's request. */
const STATUS_ATOMS = {
  location: atom<PermissionStatus>(),
  notifications: atom<PermissionStatus>(),
  qrScanner: atom<PermissionStatus>(),
};

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  onRequest: () => void;
  onOpenSettings: () => void;
}

/** Follows a service's permission, which the user can change in the system settings. */
export function usePermission(serviceName: keyof typeof STATUS_ATOMS): Permission {
  const { [serviceName]: service, links } = useServices();
  const showErrorToast = useErrorToast();
  const [status, setStatus] = useAtom(STATUS_ATOMS[serviceName]);

  useEffect(() => {
    function refreshStatus(): void {
      service.getPermission().then(setStatus, showErrorToast);
    }
    refreshStatus();
    return subscribeToForeground(refreshStatus);
  }, [service, setStatus, showErrorToast]);

  return {
    status,
    onRequest: () => void service.requestPermission().then(setStatus, showErrorToast),
    onOpenSettings: () => void links.openSystemSettings().catch(showErrorToast),
  };
}
