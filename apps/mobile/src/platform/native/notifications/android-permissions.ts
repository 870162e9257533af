import { applicationId } from 'expo-application';
import { startActivityAsync } from 'expo-intent-launcher';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { SocketNotifications, SpecialPermission } from '../../notifications';
import type { PermissionStatus } from '../../permission';

const INTENT_ACTIONS: Record<SpecialPermission, string> = {
  batteryExemption: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  fullScreenIntent: 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT',
};

function getStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const androidPermissions = {
  getPermission: async () => getStatus(await notifee.getNotificationSettings()),
  requestPermission: async () => getStatus(await notifee.requestPermission()),
  async getSpecialPermissions() {
    const { android } = await notifee.getNotificationSettings();
    return {
      batteryExemption: !(await notifee.isBatteryOptimizationEnabled()),
      fullScreenIntent: android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
    };
  },
  async requestSpecialPermission(permission) {
    await startActivityAsync(INTENT_ACTIONS[permission], { data: `package:${applicationId}` });
  },
} satisfies Partial<SocketNotifications>;
