import { CIRCLE_PING_STALE_AGE_MS, SECOND_MS } from '@all-one/protocol';
import * as Notifications from 'expo-notifications';
import { type SharingNotices, STOPPED_TEXT } from './sharing-notices';

const NOTIFICATION_ID = 'locationSharing';

/** Replaces the pending notice, because the identifier is the same. */
async function scheduleStoppedNotice(delayMs: number): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { ...STOPPED_TEXT, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delayMs / SECOND_MS,
    },
  });
}

/**
 * iOS relaunches a terminated app only with the access `always`, and only after a significant move.
 * The running app therefore keeps postponing a notice, which iOS delivers once the app has stopped.
 */
export function createSharingNotices(): SharingNotices {
  return {
    async confirmRunning() {
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
      await scheduleStoppedNotice(CIRCLE_PING_STALE_AGE_MS);
    },

    async showStoppedNotice() {
      await scheduleStoppedNotice(SECOND_MS);
    },

    async cancelNotices() {
      await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },
  };
}
