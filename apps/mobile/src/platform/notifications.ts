import type {
  CallPushData,
  CirclePushData,
  DeviceToken,
  MessagePushData,
  PushData,
} from '@all-one/protocol';
import type { PermissionSource } from './permission';

export interface DisplayedNotification {
  id: string;
  data: PushData;
}

interface NotificationLine {
  senderName: string;
  text: string;
  timeMs: number;
}

export type LocalNotification = { id: string; title: string; body: string } & (
  | { kind: 'messages'; data: MessagePushData; isGroup: boolean; lines: NotificationLine[] }
  | { kind: 'incomingCall'; data: CallPushData }
  | { kind: 'missedCall'; data: CallPushData; timeMs: number }
  | { kind: 'circleEvent' | 'sos'; data: CirclePushData; timeMs: number }
);

export type NotificationEvent =
  | { type: 'open' | 'dismiss'; data: PushData }
  | { type: 'markRead'; data: MessagePushData }
  | { type: 'reply'; data: MessagePushData; text: string }
  | { type: 'accept' | 'decline'; data: CallPushData }
  | { type: 'openCurrentCall' | 'hangUp' | 'serviceStarted' | 'backgroundPushReceived' };

/** The system lets the app run in the background until the promise settles. */
export type NotificationEventHandler = (event: NotificationEvent) => Promise<void>;

/** `call` also keeps the microphone. Android permits that change only in the foreground. */
export type ServiceMode = 'connection' | 'call';

/** What the user can grant on Android besides the notification permission. */
export type SpecialPermission = 'batteryExemption' | 'fullScreenIntent';

interface BaseNotifications extends PermissionSource {
  listNotifications(): Promise<DisplayedNotification[]>;
  cancelNotification(id: string): Promise<void>;
  /** Call it once, while the bundle loads: an event can be what started the process. */
  setEventHandler(handleEvent: NotificationEventHandler): void;
  /** Removes every notification, and ends delivery in the background. */
  stopDelivery(): Promise<void>;
}

/** Android: a foreground service keeps the socket open, and the app shows notifications itself. */
export interface SocketNotifications extends BaseNotifications {
  transport: 'socket';
  /** Requires the permission. Replaces the one with the same id, with a sound only if `isNew`. */
  showNotification(notification: LocalNotification, isNew: boolean): Promise<void>;
  /** Starts the service if it is not running. */
  setServiceMode(mode: ServiceMode): Promise<void>;
  getSpecialPermissions(): Promise<Record<SpecialPermission, boolean>>;
  /** Resolves when the user returns from the system's prompt or settings page. */
  requestSpecialPermission(permission: SpecialPermission): Promise<void>;
}

/** iOS: the system suspends the app, and shows what the server sends through APNs. */
export interface ApnsNotifications extends BaseNotifications {
  transport: 'apns';
  registerWithApns(): Promise<DeviceToken>;
  setBadgeCount(count: number): Promise<void>;
}

export type Notifications = SocketNotifications | ApnsNotifications;
