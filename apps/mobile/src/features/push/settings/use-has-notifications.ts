import { usePermission } from '../../../session/use-permission';
import { useCurrentUser } from '../../../session/use-session';

/** Whether the system permits notifications and the user has any kind switched on. */
export function useHasNotifications(): boolean {
  const { hasMessageNotifications, hasCallNotifications } = useCurrentUser();
  const { status } = usePermission('notifications');
  return status === 'granted' && (hasMessageNotifications || hasCallNotifications);
}
