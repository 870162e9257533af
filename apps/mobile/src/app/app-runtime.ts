import { AuthClient, type LocationFix, type Session, type Unsubscribe } from '@all-one/client';
import { createStore } from 'jotai';
import { startCallAudio } from '../features/calls/call-audio';
import { handleNotificationEvent } from '../features/push/handle-notification-event';
import { notificationTargetAtom } from '../features/push/notification-target';
import {
  type NotificationSync,
  startNotificationSync,
} from '../features/push/sync/notification-sync';
import { isForeground, subscribeToForeground } from '../platform/foreground';
import type { NotificationEvent } from '../platform/notifications';
import type { Services } from '../platform/services';
import { logUnexpectedError } from '../session/log-unexpected-error';
import { activateSessionAtom, sessionAtom } from '../session/session-atoms';
import { clearFormatterCache } from '../ui/time-format';

/**
 * The state of the process, outside the React tree. Both platforms can run the process without a
 * screen, and can unmount and mount `<App>` within it. The entry point creates one.
 */
export class AppRuntime {
  readonly store = createStore();
  readonly authClient: AuthClient;
  private restoration: Promise<void> | null = null;
  private notificationSync: NotificationSync | null = null;
  private sessionSubscriptions: Unsubscribe[] = [];

  constructor(readonly services: Services) {
    this.authClient = new AuthClient(services);
    this.store.sub(sessionAtom, () => this.attachSession(this.store.get(sessionAtom)));
    services.notifications.setEventHandler((event) =>
      this.receiveNotificationEvent(event).catch(logUnexpectedError),
    );
    services.backgroundLocation.setFixHandler((fix) =>
      this.receiveLocationFix(fix).catch(logUnexpectedError),
    );
  }

  /** Opens the stored session once for all concurrent callers. A failure can be retried. */
  async restoreSession(): Promise<void> {
    if (this.store.get(sessionAtom)) return;
    this.restoration ??= this.openStoredSession().catch((error: unknown) => {
      this.restoration = null;
      throw error;
    });
    await this.restoration;
  }

  /** Discards a stored session that cannot be opened. */
  async eraseDevice(): Promise<void> {
    await this.authClient.eraseDevice();
    await this.restoreSession();
  }

  /** Stops all activity, as the end of the process does. */
  async close(): Promise<void> {
    this.attachSession(null);
    await this.store.get(sessionAtom)?.close();
  }

  private async openStoredSession(): Promise<void> {
    const session = await this.authClient.restoreSession();
    if (session) await this.store.set(activateSessionAtom, session);
    else this.stopBackgroundWork().catch(logUnexpectedError);
  }

  /** Ends what an earlier process started for a user who is no longer signed in. */
  private async stopBackgroundWork(): Promise<void> {
    const { backgroundLocation, notifications } = this.services;
    await Promise.all([backgroundLocation.stopUpdates(), notifications.stopDelivery()]);
  }

  private attachSession(session: Session | null): void {
    this.notificationSync?.stop();
    this.notificationSync = null;
    for (const unsubscribe of this.sessionSubscriptions.splice(0)) unsubscribe();
    if (!session) return;

    if (!isForeground()) session.setForeground(false);
    this.sessionSubscriptions = [
      startCallAudio(session, this.services),
      subscribeToForeground(clearFormatterCache),
      subscribeToForeground((value) => session.setForeground(value)),
    ];
    this.notificationSync = startNotificationSync(session, this.services.notifications);
  }

  private async receiveLocationFix(fix: LocationFix): Promise<void> {
    await this.restoreSession();
    const session = this.store.get(sessionAtom);
    await (session ? session.circles.sharing.receiveFix(fix) : this.stopBackgroundWork());
  }

  private async receiveNotificationEvent(event: NotificationEvent): Promise<void> {
    await this.restoreSession();
    const session = this.store.get(sessionAtom);
    if (!session) return this.stopBackgroundWork();

    await handleNotificationEvent(session, event, (target) =>
      this.store.set(notificationTargetAtom, target),
    );
    await this.notificationSync?.flush();
  }
}
