import { isSosPush, pushDataSchema } from '@all-one/protocol';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { ApnsNotifications, NotificationEventHandler } from '../../notifications';
import { getPermissionStatus } from '../expo-permission';

const BACKGROUND_TASK_NAME = 'background-push';

/** In the foreground the app shows its own banners. Only an SOS also sounds and stays listed. */
function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const { data } = pushDataSchema.safeParse(request.content.data);
  const isSos = data !== undefined && isSosPush(data);
  return Promise.resolve({
    shouldShowBanner: false,
    shouldShowList: isSos,
    shouldPlaySound: isSos,
    shouldSetBadge: false,
  });
}

function setEventHandler(handleEvent: NotificationEventHandler): void {
  function receiveResponse(response: Notifications.NotificationResponse | null): void {
    const { data } = pushDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    void handleEvent({ type: 'open', data });
  }

  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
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
