import { ApiError, type GroupSipEndpoint } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database } from '../../../infrastructure/database/database';
import { publishEvents } from '../../../infrastructure/events/publish-event';
import { buildBlockCondition } from '../../contacts/block-service';
import {
  assertGroupOwner,
  type Membership,
  runAsMember,
} from '../../memberships/membership-access';

interface Permission {
  conversationId: string;
  endpointId: string;
}

/** Lists the endpoints of the members who have accepted the group, whether permitted or not. */
export function listMemberEndpoints(
  database: Database,
  { conversationId, userId: viewerId }: Membership,
): Promise<GroupSipEndpoint[]> {
  const isPermitted = sql<boolean>`EXISTS (
    SELECT FROM group_sip_permissions
    WHERE conversation_id = ${conversationId} AND endpoint_id = sip_endpoints.id
  )`;
  // Under a block, neither side sees the other in the room.
  const isConnected = sql<boolean>`EXISTS (
    SELECT FROM sip_sessions
    WHERE room_id = ${conversationId} AND endpoint_id = sip_endpoints.id AND deadline_at IS NULL
  ) AND NOT ${buildBlockCondition(viewerId, sql.ref('ownerId'))}`;

  return database
    .selectFrom('memberships')
    .innerJoin('sipEndpoints', 'sipEndpoints.ownerId', 'memberships.userId')
    .select([
      'id',
      'label',
      'ownerId',
      isPermitted.as('isPermitted'),
      isConnected.as('isConnected'),
    ])
    .where('conversationId', '=', conversationId)
    .where('isAccepted', '=', true)
    .orderBy('joinOrder')
    .orderBy('creationOrder')
    .execute();
}

export async function assertEndpointPermitted(
  database: Database,
  conversationId: string,
  endpointId: string,
): Promise<void> {
  const message = `endpointId=${endpointId} may not dial conversationId=${conversationId}`;
  await database
    .selectFrom('groupSipPermissions')
    .select('endpointId')
    .where('conversationId', '=', conversationId)
    .where('endpointId', '=', endpointId)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden', message));
}

/** Throws `not_found` unless the group has a number and the endpoint's owner has accepted it. */
export function grantPermission(
  database: Database,
  callerId: string,
  { conversationId, endpointId }: Permission,
): Promise<void> {
  return runAsMember(database, conversationId, callerId, async (transaction, membership) => {
    assertGroupOwner(membership);
    const message = `conversationId=${conversationId} has no number, or no member with endpointId=${endpointId}`;
    const { ownerId } = await transaction
      .selectFrom('sipEndpoints')
      .innerJoin('memberships', 'memberships.userId', 'ownerId')
      .innerJoin('groupNumbers', 'groupNumbers.conversationId', 'memberships.conversationId')
      .select('ownerId')
      .where('id', '=', endpointId)
      .where('memberships.conversationId', '=', conversationId)
      .where('isAccepted', '=', true)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', message));
    await transaction
      .insertInto('groupSipPermissions')
      .values({ conversationId, endpointId, memberId: ownerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Also removes the endpoint from the group's room. */
export function revokePermission(
  database: Database,
  callerId: string,
  { conversationId, endpointId }: Permission,
): Promise<void> {
  return runAsMember(database, conversationId, callerId, async (transaction, membership) => {
    assertGroupOwner(membership);
    const rows = await transaction
      .deleteFrom('groupSipPermissions')
      .where('conversationId', '=', conversationId)
      .where('endpointId', '=', endpointId)
      .returning('memberId')
      .execute();
    const userIds = rows.map((row) => row.memberId);
    await publishEvents(transaction, [{ type: 'roomAccessChanged', userIds }]);
  });
}
