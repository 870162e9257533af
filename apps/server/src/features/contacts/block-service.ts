import { ApiError } from '@all-one/protocol';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import {
  publishEvents,
  publishFrame,
  publishPresenceChange,
} from '../../infrastructure/events/publish-event';
import { lockExistingUsers } from '../users/user-repository';

type UserIdOperand = string | Expression<string>;

/** A condition that holds if either user blocks the other. Every block applies both ways. */
export function buildBlockCondition(
  firstUserId: UserIdOperand,
  secondUserId: UserIdOperand,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))
  )`;
}

/** Only the blocker is told. The blocked user just sees them go offline. */
async function publishBlockChange(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await publishFrame(transaction, [blockerId], { type: 'contacts.changed' });
  await publishPresenceChange(transaction, [blockerId, blockedId]);
  await publishEvents(transaction, [{ type: 'roomAccessChanged', userIds: [blockerId] }]);
}

export async function blockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError('invalid_request', `userId=${blockedId} is the caller`);
  }

  await database.transaction().execute(async (transaction) => {
    await lockExistingUsers(transaction, [blockerId, blockedId]);
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await publishBlockChange(transaction, blockerId, blockedId);
  });
}

export function unblockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .execute();
    await publishBlockChange(transaction, blockerId, blockedId);
  });
}
