import {
  ApiError,
  type CreateSipEndpointRequest,
  MAX_SIP_ENDPOINTS,
  type SipEndpointDetail,
  type SipEndpointState,
  type SipEndpointWithPassword,
  type UpdateSipEndpointRequest,
} from '@all-one/protocol';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockUserForUpdate } from '../users/user-repository';
import { listAttempts } from './attempt-repository';
import { createSecretHash, generatePassword, type SipCredentials } from './credentials';
import {
  convertEndpointRow,
  type EndpointRow,
  getEndpointForOwner,
  listEndpointRows,
  runWithEndpointLock,
  updateEndpointRow,
} from './endpoint-repository';
import { endEndpointSessions, endStaleSessions } from './sessions/end-session';
import { findSipDomain } from './sip-settings';

function runAsEndpointOwner<Result>(
  database: Database,
  endpointId: string,
  ownerId: string,
  callback: (transaction: Transaction, endpoint: EndpointRow) => Promise<Result>,
): Promise<Result> {
  return runWithEndpointLock(database, endpointId, async (transaction) =>
    callback(transaction, await getEndpointForOwner(transaction, endpointId, ownerId)),
  );
}

export async function createEndpoint(
  { database, keys, rateLimiter }: ServerContext,
  ownerId: string,
  request: CreateSipEndpointRequest,
  { sipUsername, password }: SipCredentials,
): Promise<SipEndpointWithPassword> {
  // Other limits count per endpoint, and replacing an endpoint resets their counters.
  await rateLimiter.consumeLimit('sipEndpointCreations', ownerId);
  const secretHash = await createSecretHash(keys, { sipUsername, password });

  return database.transaction().execute(async (transaction) => {
    // The row lock serializes concurrent requests, so endpointCount cannot exceed the limit.
    await lockUserForUpdate(transaction, ownerId);
    const endpointCount = (await listEndpointRows(transaction, ownerId)).length;
    if (endpointCount >= MAX_SIP_ENDPOINTS) {
      throw new ApiError(
        'sip_endpoint_limit',
        `The caller has ${endpointCount} SIP endpoints; the limit is ${MAX_SIP_ENDPOINTS}`,
      );
    }
    const row = await transaction
      .insertInto('sipEndpoints')
      .values({ ...request, ownerId, sipUsername, secretHash })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...convertEndpointRow(row), password };
  });
}

export async function getEndpointDetail(
  context: ServerContext,
  endpointId: string,
  ownerId: string,
): Promise<SipEndpointDetail> {
  const row = await getEndpointForOwner(context.database, endpointId, ownerId);
  const attempts = await listAttempts(context.database, endpointId);
  return { ...convertEndpointRow(row), sipDomain: findSipDomain(context), attempts };
}

function getUpdatedState(state: SipEndpointState, isDisabled?: boolean): SipEndpointState {
  if (isDisabled) return 'disabled';
  return isDisabled === false && state === 'disabled' ? 'pending' : state;
}

/** Ends the sessions that the change no longer allows. */
export function updateEndpoint(
  { clock, database }: ServerContext,
  endpointId: string,
  ownerId: string,
  { isDisabled, ...changes }: UpdateSipEndpointRequest,
): Promise<void> {
  return runAsEndpointOwner(database, endpointId, ownerId, async (transaction, endpoint) => {
    const state = getUpdatedState(endpoint.state, isDisabled);
    await updateEndpointRow(transaction, endpointId, { ...changes, state });
    await endStaleSessions(transaction, endpointId, clock.now());
  });
}

/** Also ends the endpoint's sessions, because whoever had the old password may be in one. */
export function resetPassword(
  { clock, database, keys }: ServerContext,
  endpointId: string,
  ownerId: string,
): Promise<SipEndpointWithPassword> {
  return runAsEndpointOwner(database, endpointId, ownerId, async (transaction, endpoint) => {
    const password = generatePassword();
    const row = await updateEndpointRow(transaction, endpointId, {
      secretHash: await createSecretHash(keys, { sipUsername: endpoint.sipUsername, password }),
      state: endpoint.state === 'disabled' ? 'disabled' : 'pending',
      failureTimes: [],
    });
    await endEndpointSessions(transaction, endpointId, clock.now());
    return { ...convertEndpointRow(row), password };
  });
}

export function deleteEndpoint(
  database: Database,
  endpointId: string,
  ownerId: string,
  now: Date,
): Promise<void> {
  return runAsEndpointOwner(database, endpointId, ownerId, async (transaction) => {
    await endEndpointSessions(transaction, endpointId, now);
    await transaction.deleteFrom('sipEndpoints').where('id', '=', endpointId).execute();
  });
}
