import type { Session } from '@all-one/client';
import type { ApnsNotifications } from '../../../platform/notifications';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { countUnreadMessages } from '../../conversations/list/unread-count';

/** Gives the server the device's token, and clears what APNs delivered once it is obsolete. */
export class RemoteNotificationSync {
  constructor(
    private readonly session: Session,
    private readonly notifications: ApnsNotifications,
  ) {
    // iOS can replace a token and the server can delete one, so every connection registers it.
    session.events.on('connectionChanged', () => this.registerTokenIfOnline());
    this.registerTokenIfOnline();
  }

  async syncNotifications(): Promise<void> {
    const { session, notifications } = this;
    for (const { id, data } of await notifications.listNotifications()) {
      if (await session.push.isPushObsolete(data)) await notifications.cancelNotification(id);
    }
    const summaries = await session.conversations.listSummaries();
    await notifications.setBadgeCount(countUnreadMessages(summaries));
  }

  private registerTokenIfOnline(): void {
    if (this.session.connection.getState() !== 'online') return;
    this.notifications
      .registerWithApns()
      .then((token) => this.session.push.registerDeviceToken(token))
      .catch(logUnexpectedError);
  }
}
