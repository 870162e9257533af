import { pushDataSchema } from '@all-one/protocol';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { ApnsNotifications, NotificationEventHandler } from '../../notifications';
import { getPermissionStatus } from '../expo-permission';

const BACKGROUND_TASK_NAME = 'background-push';

/** Sets no notification handler, so iOS shows nothing while the app is in the foreground. */
function setEventHandler(handleEvent: NotificationEventHandler): void {
  function receiveResponse(response: Notifications.NotificationResponse | null): void {
    const { data } = pushDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    void handleEvent({ type: 'open', data });
  }

  receiveResponse(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(receiveResponse);
  defineTask(BACKGROUND_TASK_NAME, async () => {
    await handleEvent({ type: 'backgroundPushReceived' });
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
}

export function createNotifications(): ApnsNotifications {
  return {
    transport: 'apns',
    setEventHandler,
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionStatus(await Notifications.requestPermissionsAsync()),
    cancelNotification: (id) => Notifications.dismissNotificationAsync(id),
    setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),

    async registerWithApns() {
      await Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
      const token = await Notifications.getDevicePushTokenAsync();
      const environment = await getIosPushNotificationServiceEnvironmentAsync();
      return { pushToken: String(token.data), isSandbox: environment === 'development' };
    },

    async listNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => {
        const { data } = pushDataSchema.safeParse(request.content.data);
        return data ? { id: request.identifier, data } : [];
      });
    },

    async stopDelivery() {
      // After a sign-out with no network, the server still has the token and keeps sending.
      await Notifications.unregisterForNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },
  };
}
