import type { Unsubscribe } from '../platform';
import type { SessionContext } from '../session-context';

const NO_USER_IDS: string[] = [];

/** Reports whether the app is in use, and tracks who is online in the conversation on screen. */
export class PresenceTracker {
  /** Screens overlap during a transition, so this is a stack. The last entry is watched. */
  private readonly watchedIds: string[] = [];
  private onlineUserIds = NO_USER_IDS;
  private isForeground = true;

  constructor(private readonly context: SessionContext) {}

  /** Returns the other members who are online, if `conversationId` is being watched. */
  getOnlineUserIds(conversationId: string): string[] {
    return conversationId === this.watchedIds.at(-1) ? this.onlineUserIds : NO_USER_IDS;
  }

  watchConversation(conversationId: string): Unsubscribe {
    this.watchedIds.push(conversationId);
    this.resetPresence();
    return () => {
      this.watchedIds.splice(this.watchedIds.lastIndexOf(conversationId), 1);
      this.resetPresence();
    };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.reportPresence();
  }

  /** Clears the online users, and requests them again if connected. */
  resetPresence(): void {
    this.setOnlineUserIds(NO_USER_IDS);
    this.reportPresence();
  }

  /** The server answers with the online members of the watched conversation. */
  reportPresence(): void {
    this.context.connection.sendCommand({
      type: 'presence.update',
      isActive: this.isForeground,
      conversationId: this.watchedIds.at(-1) ?? null,
    });
  }

  receivePresence(conversationId: string, onlineUserIds: string[]): void {
    if (conversationId === this.watchedIds.at(-1)) this.setOnlineUserIds(onlineUserIds);
  }

  private setOnlineUserIds(onlineUserIds: string[]): void {
    this.onlineUserIds = onlineUserIds;
    this.context.events.emit('presenceChanged');
  }
}
