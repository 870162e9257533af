import type { GroupSipSettings } from '@all-one/protocol';
import type { Database } from '../../../infrastructure/database/database';
import { publishEvents } from '../../../infrastructure/events/publish-event';
import type { ServerContext } from '../../../infrastructure/server-context';
import { assertGroupOwner, getMembership, runAsMember } from '../../memberships/membership-access';
import { listMemberIds } from '../../memberships/membership-repository';
import { reservePhoneNumber } from '../../users/reserve-phone-number';
import { findSipDomain } from '../sip-settings';
import { listMemberEndpoints } from './group-permissions';

async function findGroupNumber(database: Database, conversationId: string): Promise<string | null> {
  const row = await database
    .selectFrom('groupNumbers')
    .select('phoneNumber')
    .where('conversationId', '=', conversationId)
    .executeTakeFirst();
  return row?.phoneNumber ?? null;
}

export async function getGroupSipSettings(
  context: ServerContext,
  conversationId: string,
  viewerId: string,
): Promise<GroupSipSettings> {
  const { database } = context;
  const membership = await getMembership(database, conversationId, viewerId);
  const phoneNumber = await findGroupNumber(database, conversationId);
  const endpoints = phoneNumber ? await listMemberEndpoints(database, membership) : [];
  return {
    sipDomain: findSipDomain(context),
    phoneNumber,
    endpoints: endpoints.filter(({ isPermitted }) => isPermitted || membership.role === 'owner'),
  };
}

/** Does nothing if the group has a number. */
export async function assignGroupNumber(
  { database, rateLimiter }: ServerContext,
  conversationId: string,
  callerId: string,
): Promise<void> {
  // Numbers are never reused, so one user must not be able to exhaust them.
  await rateLimiter.consumeLimit('groupNumbers', callerId);
  await runAsMember(database, conversationId, callerId, async (transaction, membership) => {
    assertGroupOwner(membership);
    if (await findGroupNumber(transaction, conversationId)) return;
    const phoneNumber = await reservePhoneNumber(transaction);
    await transaction.insertInto('groupNumbers').values({ conversationId, phoneNumber }).execute();
  });
}

/** Retires the number permanently, deletes its permissions, and removes its endpoints from the room. */
export function removeGroupNumber(
  database: Database,
  conversationId: string,
  callerId: string,
): Promise<void> {
  return runAsMember(database, conversationId, callerId, async (transaction, membership) => {
    assertGroupOwner(membership);
    await transaction
      .deleteFrom('groupNumbers')
      .where('conversationId', '=', conversationId)
      .execute();
    const userIds = await listMemberIds(transaction, conversationId);
    await publishEvents(transaction, [{ type: 'roomAccessChanged', userIds }]);
  });
}
