import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { LIGHT_COLORS } from '../../../ui/theme/colors';

/** Android keeps a channel's first sound and importance, so a change to them needs a new id. */
const CHANNELS = {
  messages: { name: 'Messages', importance: AndroidImportance.HIGH, sound: 'default' },
  incomingCall: {
    name: 'Incoming calls',
    importance: AndroidImportance.HIGH,
    // Settings.System.DEFAULT_RINGTONE_URI
    sound: 'content://settings/system/ringtone',
    vibrationPattern: [1000, 1000],
  },
  missedCall: { name: 'Missed calls', importance: AndroidImportance.DEFAULT },
  circleEvent: { name: 'Circles and places', importance: AndroidImportance.HIGH, sound: 'default' },
  sos: {
    name: 'SOS alerts',
    importance: AndroidImportance.HIGH,
    // Settings.System.DEFAULT_ALARM_ALERT_URI
    sound: 'content://settings/system/alarm_alert',
    vibrationPattern: [300, 600, 300, 600, 300, 600],
  },
  locationSharing: { name: 'Location sharing', importance: AndroidImportance.LOW, badge: false },
  service: { name: 'Background connection', importance: AndroidImportance.LOW, badge: false },
} satisfies Record<string, Omit<AndroidChannel, 'id'>>;

/** Creates the channel if it is missing, and returns the fields that its notifications share. */
export async function prepareChannel(id: keyof typeof CHANNELS): Promise<NotificationAndroid> {
  await notifee.createChannel({ id, ...CHANNELS[id] });
  return { channelId: id, smallIcon: 'status_bar_icon', color: LIGHT_COLORS.accentFill };
}
