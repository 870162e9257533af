import type { Session } from '@all-one/client';
import { isForeground } from '../../../platform/foreground';
import type {
  DisplayedNotification,
  LocalNotification,
  SocketNotifications,
} from '../../../platform/notifications';
import { listLocalNotifications } from './list-local-notifications';

function getSequence({ data }: DisplayedNotification): number {
  return data.type === 'message' ? data.sequence : 0;
}

/**
 * Makes Android's notifications equal to the cache. Reading, editing, deleting, expiry and
 * catch-up all change the cache, so none of them needs a rule of its own.
 */
export class LocalNotificationSync {
  /** Initialized with the notifications that an earlier process displayed. */
  private displayedNotifications?: DisplayedNotification[];

  constructor(
    private readonly session: Session,
    private readonly notifications: SocketNotifications,
  ) {}

  async syncNotifications(): Promise<void> {
    this.displayedNotifications ??= await this.notifications.listNotifications();
    const isPermitted = (await this.notifications.getPermission()) === 'granted';
    const activeNotifications = await this.selectActiveNotifications();
    const expectedNotifications = isPermitted ? activeNotifications : [];
    const obsoleteNotifications = this.displayedNotifications.filter(
      ({ id }) => !expectedNotifications.some((item) => item.id === id),
    );

    for (const { id } of obsoleteNotifications) await this.notifications.cancelNotification(id);
    for (const notification of expectedNotifications) {
      await this.showNotificationIfChanged(notification);
    }
    this.displayedNotifications = expectedNotifications;
    await this.syncServiceMode();
  }

  /** In the foreground, the app itself rings and shows messages and events, which dismisses them. */
  private async selectActiveNotifications(): Promise<LocalNotification[]> {
    const candidates = await listLocalNotifications(this.session);
    if (!isForeground()) return candidates;

    const inAppNotifications = candidates.filter(
      ({ id, kind }) =>
        (kind === 'messages' || kind === 'circleEvent') && !this.findDisplayedNotification(id),
    );
    for (const { data } of inAppNotifications) await this.session.push.dismissNotification(data);
    return candidates.filter(
      (item) => item.kind !== 'incomingCall' && !inAppNotifications.includes(item),
    );
  }

  private async showNotificationIfChanged(notification: LocalNotification): Promise<void> {
    const previous = this.findDisplayedNotification(notification.id);
    if (JSON.stringify(previous) === JSON.stringify(notification)) return;
    const isNew = !previous || getSequence(notification) > getSequence(previous);
    const hasSound = isNew && (!isForeground() || notification.kind === 'sos');
    await this.notifications.showNotification(notification, hasSound);
  }

  private async syncServiceMode(): Promise<void> {
    if (!this.session.calls.isInCall()) await this.notifications.setServiceMode('connection');
    else if (isForeground()) await this.notifications.setServiceMode('call');
  }

  private findDisplayedNotification(id: string): DisplayedNotification | undefined {
    return this.displayedNotifications?.find((notification) => notification.id === id);
  }
}
