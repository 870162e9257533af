import type {
  NotificationEvent,
  SocketNotifications,
} from '@all-one/mobile/src/platform/notifications';
import type { PermissionStatus } from '@all-one/mobile/src/platform/permission';
import { emitDeviceEvent, subscribeToDeviceEvent } from '../device-events';
import { getDeviceSetting, setDeviceSetting } from '../device-settings';
import { EMPTY_TRAY, loadTray, updateTray } from '../notification-tray';

/** Behaves as Android does, with the panel as the notification tray. */
export function createFakeNotifications(): SocketNotifications {
  let hasRequestedPermission = false;

  function getPermission(): Promise<PermissionStatus> {
    if (getDeviceSetting('notificationPermission')) return Promise.resolve('granted');
    return Promise.resolve(hasRequestedPermission ? 'denied' : 'undetermined');
  }

  return {
    transport: 'socket',
    getPermission,
    requestPermission() {
      hasRequestedPermission = true;
      return getPermission();
    },
    getSpecialPermissions: () =>
      Promise.resolve({
        batteryExemption: getDeviceSetting('batteryExemption'),
        fullScreenIntent: getDeviceSetting('fullScreenIntent'),
      }),
    requestSpecialPermission: (permission) => Promise.resolve(setDeviceSetting(permission, true)),
    listNotifications: () => Promise.resolve(loadTray().notifications),
    async showNotification(notification, isNew) {
      if (isNew) emitDeviceEvent('activity', `Notification sound: ${notification.kind}`);
      const others = loadTray().notifications.filter(({ id }) => id !== notification.id);
      await updateTray({ notifications: [notification, ...others] });
    },
    cancelNotification: (id) =>
      updateTray({ notifications: loadTray().notifications.filter((item) => item.id !== id) }),
    setServiceMode: (serviceMode) => updateTray({ serviceMode }),
    setEventHandler(handleEvent) {
      subscribeToDeviceEvent(
        'notification',
        (json) => void handleEvent(JSON.parse(json) as NotificationEvent),
      );
    },
    stopDelivery: () => updateTray(EMPTY_TRAY),
  };
}
