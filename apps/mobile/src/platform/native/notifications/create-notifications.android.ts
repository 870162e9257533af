import { pushDataSchema } from '@all-one/protocol';
import notifee, { type Event } from 'react-native-notify-kit';
import type { SocketNotifications } from '../../notifications';
import { prepareChannel } from './android-channels';
import { escapeHtml, getAndroidContent } from './android-content';
import { convertAndroidEvent } from './android-events';
import { androidPermissions } from './android-permissions';
import { AndroidService } from './android-service';

export function createNotifications(): SocketNotifications {
  const service = new AndroidService();
  let fullScreenCallId: string | null = null;

  return {
    ...androidPermissions,
    transport: 'socket',
    setServiceMode: (mode) => service.setMode(mode),
    cancelNotification: (id) => notifee.cancelDisplayedNotification(id),

    async showNotification(notification, isNew) {
      const { id, kind, title, body, data } = notification;
      // The activity stays behind the lock screen, so no chat is exposed. It can resume for a
      // moment there, which replaces the notification: a second launch would start a loop.
      const isFullScreen = kind === 'incomingCall' && data.id !== fullScreenCallId;
      if (isFullScreen) fullScreenCallId = data.id;

      await notifee.displayNotification({
        id,
        data,
        title: escapeHtml(title),
        body: escapeHtml(body),
        android: {
          ...(await prepareChannel(kind)),
          ...getAndroidContent(notification),
          ...(isFullScreen && { fullScreenAction: { id: 'default' } }),
          onlyAlertOnce: !isNew,
        },
      });
    },

    async listNotifications() {
      const notifications = await notifee.getDisplayedNotifications();
      return notifications.flatMap(({ notification }) => {
        const { data } = pushDataSchema.safeParse(notification.data);
        return notification.id && data ? { id: notification.id, data } : [];
      });
    },

    setEventHandler(handleEvent) {
      async function receiveEvent(androidEvent: Event): Promise<void> {
        const event = convertAndroidEvent(androidEvent);
        if (event) await handleEvent(event);
      }
      // A press that launches the app also arrives as a background event.
      notifee.onBackgroundEvent(receiveEvent);
      notifee.onForegroundEvent((event) => void receiveEvent(event));
      service.registerTask(() => void handleEvent({ type: 'serviceStarted' }));
    },

    async stopDelivery() {
      await service.stop();
      await notifee.cancelDisplayedNotifications();
    },
  };
}
