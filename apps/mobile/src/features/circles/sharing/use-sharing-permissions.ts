import { useServices } from '../../../platform/services';
import { useSession } from '../../../session/use-session';

/**
 * Returns a function that asks for location, and then for the notifications that show sharing is
 * on. Call it after an explanation. `SharingIssueNotice` then explains and asks for "all the time".
 */
export function useSharingPermissions(): () => Promise<void> {
  const { location, notifications } = useServices();
  const { circles } = useSession();
  return async () => {
    if ((await location.requestPermission()) === 'granted') await notifications.requestPermission();
    circles.sharing.checkSharing();
  };
}
