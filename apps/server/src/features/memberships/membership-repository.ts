import { sql, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishFrame } from '../../infrastructure/events/publish-event';
import { buildBlockCondition } from '../contacts/block-service';
import type { Membership } from './membership-access';

type MembershipKey = Pick<Membership, 'conversationId' | 'userId'>;

/** Returns the longest-standing member first. */
export async function listMemberIds(database: Database, conversationId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .orderBy('joinOrder')
    .execute();
  return rows.map((row) => row.userId);
}

/** Lists the other members, except those who block the user or whom the user blocks. */
export async function listUnblockedPeerIds(
  database: Database,
  { conversationId, userId }: MembershipKey,
): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '!=', userId)
    .where((builder) => builder.not(buildBlockCondition(userId, sql.ref('memberships.userId'))))
    .execute();
  return rows.map((row) => row.userId);
}

/** Whether this is a direct conversation in which nothing that the user does may reach the peer. */
export async function isPeerUnreachable(
  database: Database,
  membership: Membership,
): Promise<boolean> {
  if (membership.type !== 'direct') return false;
  const peerIds = await listUnblockedPeerIds(database, membership);
  return peerIds.length === 0;
}

export async function lockMembershipRow(
  transaction: Transaction,
  { conversationId, userId }: MembershipKey,
): Promise<void> {
  await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export async function updateMembershipRow(
  database: Database,
  { conversationId, userId }: MembershipKey,
  changes: Updateable<Tables['memberships']>,
): Promise<void> {
  await database
    .updateTable('memberships')
    .set(changes)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}

/** Tells `userIds`, or by default all current members, to fetch the conversation again. */
export async function publishConversationChange(
  database: Database,
  conversationId: string,
  userIds?: string[],
): Promise<void> {
  const recipientIds = userIds ?? (await listMemberIds(database, conversationId));
  await publishFrame(database, recipientIds, { type: 'conversation.changed', conversationId });
}
