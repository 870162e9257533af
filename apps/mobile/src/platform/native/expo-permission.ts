import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission';

export function getPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
