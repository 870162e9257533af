import notifee from 'react-native-notify-kit';
import { prepareChannel } from '../notifications/android-channels';
import { SHARING_TEXT, type SharingNotices, STOPPED_TEXT } from './sharing-notices';

/** The two notices replace each other. */
const NOTIFICATION_ID = 'locationSharing';

export function createSharingNotices(): SharingNotices {
  return {
    // After a reboot, expo-location delivers positions without its service and its notification.
    async confirmRunning(wasStartedInForeground) {
      if (wasStartedInForeground) return notifee.cancelDisplayedNotification(NOTIFICATION_ID);
      await notifee.displayNotification({
        ...SHARING_TEXT,
        id: NOTIFICATION_ID,
        android: { ...(await prepareChannel('locationSharing')), ongoing: true, autoCancel: false },
      });
    },

    async showStoppedNotice() {
      await notifee.displayNotification({
        ...STOPPED_TEXT,
        id: NOTIFICATION_ID,
        android: await prepareChannel('circleEvent'),
      });
    },

    cancelNotices: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
  };
}
