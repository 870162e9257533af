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
  /** Starts with what an earlier process left on display. */
  private displayed?: DisplayedNotification[];

  constructor(
    private readonly session: Session,
    private readonly notifications: SocketNotifications,
  ) {}

  async syncNotifications(): Promise<void> {
    this.displayed ??= await this.notifications.listNotifications();
    const isPermitted = (await this.notifications.getPermission()) === 'granted';
    const due = await this.selectDueNotifications();
    const expected = isPermitted ? due : [];
    const obsolete = this.displayed.filter(({ id }) => !expected.some((item) => item.id === id));

    for (const { id } of obsolete) await this.notifications.cancelNotification(id);
    for (const notification of expected) await this.showIfChanged(notification);
    this.displayed = expected;
    await this.syncServiceMode();
  }

  /** In the foreground, the app itself rings and shows messages and events, which dismisses them. */
  private async selectDueNotifications(): Promise<LocalNotification[]> {
    const candidates = await listLocalNotifications(this.session);
    if (!isForeground()) return candidates;

    const seenInApp = candidates.filter(
      ({ id, kind }) => (kind === 'messages' || kind === 'circleEvent') && !this.findDisplayed(id),
    );
    for (const { data } of seenInApp) await this.session.push.dismissNotification(data);
    return candidates.filter((item) => item.kind !== 'incomingCall' && !seenInApp.includes(item));
  }

  private async showIfChanged(notification: LocalNotification): Promise<void> {
    const previous = this.findDisplayed(notification.id);
    if (JSON.stringify(previous) === JSON.stringify(notification)) return;
    const isNew = !previous || getSequence(notification) > getSequence(previous);
    const hasSound = isNew && (!isForeground() || notification.kind === 'sos');
    await this.notifications.showNotification(notification, hasSound);
  }

  private async syncServiceMode(): Promise<void> {
    if (!this.session.calls.isInCall()) await this.notifications.setServiceMode('connection');
    else if (isForeground()) await this.notifications.setServiceMode('call');
  }

  private findDisplayed(id: string): DisplayedNotification | undefined {
    return this.displayed?.find((notification) => notification.id === id);
  }
}
