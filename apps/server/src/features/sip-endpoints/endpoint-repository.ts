import { ApiError, type SipEndpoint } from '@all-one/protocol';
import { type Expression, type RawBuilder, type Selectable, sql, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';

export type EndpointRow = Selectable<Tables['sipEndpoints']>;
export type EndpointChanges = Updateable<Tables['sipEndpoints']>;

/** Holds for a row of `sip_endpoints` that is not disabled and whose owner can use the service. */
export const IS_ENDPOINT_ENABLED = sql<boolean>`(sip_endpoints.state <> 'disabled' AND EXISTS (
  SELECT FROM users WHERE users.id = owner_id AND NOT is_suspended AND NOT is_deleted
))`;

/** A condition that holds for a row of `sip_endpoints` that accepts requests from `address`. */
export function buildAddressCondition(address: string | Expression<string>): RawBuilder<boolean> {
  return sql`${address}::inet <<= ANY (allowed_ips)`;
}

export function convertEndpointRow(row: EndpointRow): SipEndpoint {
  const { id, label, sipUsername, allowedIps, state } = row;
  const lastSeenAt = row.lastSeenAt?.toISOString() ?? null;
  return { id, label, sipUsername, allowedIps, state, lastSeenAt };
}

export function listEndpointRows(database: Database, ownerId: string): Promise<EndpointRow[]> {
  return database
    .selectFrom('sipEndpoints')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('creationOrder')
    .execute();
}

/** The access check for endpoints. */
export function getEndpointForOwner(
  database: Database,
  endpointId: string,
  ownerId: string,
): Promise<EndpointRow> {
  return database
    .selectFrom('sipEndpoints')
    .selectAll()
    .where('id', '=', endpointId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `endpointId=${endpointId} was not found`),
    );
}

/**
 * Runs `callback` under the lock that serializes changes to an endpoint, its attempts and its
 * sessions. It precedes the lock of a call or conversation. The endpoint may have been deleted.
 */
export function runWithEndpointLock<Result>(
  database: Database,
  endpointId: string,
  callback: (transaction: Transaction, endpoint: EndpointRow | undefined) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const endpoint = await transaction
      .selectFrom('sipEndpoints')
      .selectAll()
      .where('id', '=', endpointId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    return callback(transaction, endpoint);
  });
}

export function updateEndpointRow(
  transaction: Transaction,
  endpointId: string,
  changes: EndpointChanges,
): Promise<EndpointRow> {
  return transaction
    .updateTable('sipEndpoints')
    .set(changes)
    .where('id', '=', endpointId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
