import { coalesceRuns, type Session } from '@all-one/client';
import { subscribeToForeground } from '../../../platform/foreground';
import type { Notifications } from '../../../platform/notifications';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { subscribeToEvents } from '../../../session/subscribe-to-events';
import { LocalNotificationSync } from './local-notification-sync';
import { RemoteNotificationSync } from './remote-notification-sync';

const EVENT_TYPES = [
  'callsChanged',
  'circlesChanged',
  'connectionChanged',
  'contactsChanged',
  'conversationChanged',
  'currentCallChanged',
  'currentUserChanged',
] as const;

export interface NotificationSync {
  /** Resolves once the system's notifications reflect every change so far. */
  flush(): Promise<void>;
  stop(): void;
}

/** Keeps the system's notifications up to date, and removes them all when `session` ends. */
export function startNotificationSync(
  session: Session,
  notifications: Notifications,
): NotificationSync {
  const sync =
    notifications.transport === 'socket'
      ? new LocalNotificationSync(session, notifications)
      : new RemoteNotificationSync(session, notifications);
  let hasEnded = false;
  // Runs never overlap, so one that is in progress at sign-out cannot show anything afterwards.
  const flush = coalesceRuns(() =>
    (hasEnded ? notifications.stopDelivery() : sync.syncNotifications()).catch(logUnexpectedError),
  );

  subscribeToEvents(session, EVENT_TYPES, () => void flush());
  session.events.on('ended', () => {
    hasEnded = true;
    void flush();
  });
  void flush();
  return { flush, stop: subscribeToForeground(() => void flush()) };
}
