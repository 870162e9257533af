import { ApiError } from '@all-one/protocol';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';

/** A user's membership with its conversation's columns. Holding one proves access. */
export type Membership = Selectable<Tables['memberships']> &
  Pick<
    Selectable<Tables['conversations']>,
    'type' | 'title' | 'photoId' | 'defaultTtlSeconds' | 'revision'
  >;

export function createConversationNotFoundError(conversationId: string): ApiError {
  return new ApiError('not_found', `conversationId=${conversationId} was not found`);
}

export function findMembership(
  database: Database,
  conversationId: string,
  userId: string,
): Promise<Membership | undefined> {
  return database
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .selectAll('memberships')
    .select(['type', 'title', 'photoId', 'defaultTtlSeconds', 'revision'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The access check for conversations. A non-member cannot tell whether the conversation exists. */
export async function getMembership(
  database: Database,
  conversationId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(database, conversationId, userId);
  if (!membership) throw createConversationNotFoundError(conversationId);
  return membership;
}

/** Every change to a conversation's members or messages takes this lock first. */
export async function lockConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  await transaction
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .execute();
}

/** Runs `callback` in a transaction that locks the conversation and then checks membership. */
export function runAsMember<Result>(
  database: Database,
  conversationId: string,
  userId: string,
  callback: (transaction: Transaction, membership: Membership) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, conversationId);
    return callback(transaction, await getMembership(transaction, conversationId, userId));
  });
}

/** A direct conversation has no owner. */
export function assertGroupOwner({ conversationId, role }: Membership): void {
  if (role === 'owner') return;
  throw new ApiError('forbidden', `The caller does not own conversationId=${conversationId}`);
}

/** For the actions that need another person, such as calls and reactions. */
export function assertNotAssistantConversation({
  conversationId,
  type,
}: Pick<Membership, 'conversationId' | 'type'>): void {
  if (type !== 'assistant') return;
  throw new ApiError('forbidden', `conversationId=${conversationId} has type=assistant`);
}
