import type { Database } from '../../infrastructure/database/database';
import type { SocketConnection } from '../../infrastructure/socket/socket-connection';
import { findMembership, getMembership } from '../memberships/membership-access';
import { listMemberIds, listUnblockedPeerIds } from '../memberships/membership-repository';
import { listOnlineMemberIds } from './presence-repository';

interface Subscription {
  connection: SocketConnection;
  conversationId: string;
  /** A change to one of these users refreshes the subscription. */
  memberIds: string[];
  /** Numbers the refreshes, so that a slow one cannot overwrite a later one. */
  refreshCount: number;
  sentUserIds: string[] | null;
}

/** Sends each socket the online members of the one conversation that it has open. */
export class PresenceSubscriptions {
  private readonly subscriptions = new Map<SocketConnection, Subscription>();

  constructor(private readonly database: Database) {}

  /** Replaces the connection's subscription. A null `conversationId` ends it. */
  async setSubscription(
    connection: SocketConnection,
    conversationId: string | null,
  ): Promise<void> {
    this.removeSubscription(connection);
    if (conversationId === null) return;

    await getMembership(this.database, conversationId, connection.userId);
    const memberIds = await listMemberIds(this.database, conversationId);
    if (!connection.isOpen()) return;
    const subscription = {
      connection,
      conversationId,
      memberIds,
      refreshCount: 0,
      sentUserIds: null,
    };
    this.subscriptions.set(connection, subscription);
    await this.refreshSubscription(subscription);
  }

  removeSubscription(connection: SocketConnection): void {
    this.subscriptions.delete(connection);
  }

  async handlePresenceChange(userIds: string[]): Promise<void> {
    const changedIds = new Set(userIds);
    const affectedSubscriptions = [...this.subscriptions.values()].filter(({ memberIds }) =>
      memberIds.some((memberId) => changedIds.has(memberId)),
    );
    await Promise.all(
      affectedSubscriptions.map((subscription) => this.refreshSubscription(subscription)),
    );
  }

  private async refreshSubscription(subscription: Subscription): Promise<void> {
    const { connection, conversationId } = subscription;
    const refreshNumber = ++subscription.refreshCount;
    // Access is checked on every refresh, because the subscriber may have been removed or blocked.
    const membership = await findMembership(this.database, conversationId, connection.userId);
    const peerIds = membership ? await listUnblockedPeerIds(this.database, membership) : [];
    const onlineUserIds = await listOnlineMemberIds(this.database, conversationId, peerIds);

    // Repeating an unchanged list would reveal when a hidden member connects.
    const isUnchanged = subscription.sentUserIds?.join() === onlineUserIds.join();
    if (isUnchanged || refreshNumber !== subscription.refreshCount) return;
    subscription.sentUserIds = onlineUserIds;
    connection.sendFrame({ type: 'presence.changed', conversationId, onlineUserIds });
  }
}
