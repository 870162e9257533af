import type { ReadCommand } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import { getMembership, type Membership } from './membership-access';
import { listUnblockedPeerIds, lockMembershipRow } from './membership-repository';

/** Lists who may see that this member reads or types: nobody until the request is accepted. */
async function listActivityObserverIds(
  database: Database,
  membership: Membership,
): Promise<string[]> {
  return membership.isAccepted ? listUnblockedPeerIds(database, membership) : [];
}

/** Raises `lastReadSequence` to `sequence`, and notifies the members who may see it. */
export async function advanceReadSequence(
  transaction: Transaction,
  membership: Membership,
  sequence: number,
): Promise<void> {
  const { conversationId, userId } = membership;
  const observerIds = await listActivityObserverIds(transaction, membership);
  const sharedSequence = observerIds.length > 0 ? sequence : 0;
  await transaction
    .updateTable('memberships')
    .set({
      lastReadSequence: sql`greatest(last_read_sequence, ${sequence})`,
      sharedReadSequence: sql`greatest(shared_read_sequence, ${sharedSequence})`,
    })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
  await publishFrame(transaction, [userId, ...observerIds], {
    type: 'conversation.read',
    conversationId,
    userId,
    sequence,
  });
}

export function markConversationRead(
  database: Database,
  userId: string,
  { conversationId, sequence }: ReadCommand,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // Waits for a concurrent accept, so that isAccepted is current. Sends do not take this lock.
    await lockMembershipRow(transaction, { conversationId, userId });
    const membership = await getMembership(transaction, conversationId, userId);
    await advanceReadSequence(transaction, membership, Math.min(sequence, membership.revision));
  });
}

export async function publishTyping(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<void> {
  const membership = await getMembership(database, conversationId, userId);
  const observerIds = await listActivityObserverIds(database, membership);
  await publishFrame(database, observerIds, {
    type: 'conversation.typing',
    conversationId,
    userId,
  });
}
