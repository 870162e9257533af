import { addMilliseconds } from '@all-one/node-service';
import {
  type AuthenticatedSipEndpoint,
  SIP_FAILURE_THRESHOLD,
  SIP_FAILURE_WINDOW_MS,
  type SipAttemptOutcome,
  type SipAuthenticationRequest,
} from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { recordAttempt } from './attempt-repository';
import { isDigestValid } from './credentials';
import {
  buildAddressCondition,
  type EndpointRow,
  IS_ENDPOINT_ENABLED,
  updateEndpointRow,
} from './endpoint-repository';

interface CheckedEndpoint extends EndpointRow {
  isEnabled: boolean;
  isAddressAllowed: boolean;
}

function lockEndpointByUsername(
  transaction: Transaction,
  { sourceAddress, digest }: SipAuthenticationRequest,
): Promise<CheckedEndpoint | undefined> {
  return transaction
    .selectFrom('sipEndpoints')
    .selectAll()
    .select(IS_ENDPOINT_ENABLED.as('isEnabled'))
    .select(buildAddressCondition(sourceAddress).as('isAddressAllowed'))
    .where('sipUsername', '=', digest.username)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function findRefusal(
  { isEnabled, isAddressAllowed }: CheckedEndpoint,
  hasValidDigest: boolean,
): SipAttemptOutcome | null {
  if (!isAddressAllowed) return hasValidDigest ? 'address_not_allowed' : 'unknown_source';
  if (!isEnabled) return 'endpoint_disabled';
  return hasValidDigest ? null : 'wrong_password';
}

async function recordFailure(
  transaction: Transaction,
  endpoint: EndpointRow,
  now: Date,
): Promise<void> {
  const windowStart = addMilliseconds(now, -SIP_FAILURE_WINDOW_MS);
  const failureTimes = [...endpoint.failureTimes, now]
    .filter((time) => time >= windowStart)
    .slice(-SIP_FAILURE_THRESHOLD);
  const state = failureTimes.length === SIP_FAILURE_THRESHOLD ? 'failing' : endpoint.state;
  await updateEndpointRow(transaction, endpoint.id, { failureTimes, state });
}

/** Checks a request's source address and digest, and records the result. Null means refused. */
export async function authenticateEndpoint(
  { clock, database, keys }: ServerContext,
  request: SipAuthenticationRequest,
): Promise<AuthenticatedSipEndpoint | null> {
  const { sourceAddress, digest } = request;
  // Anyone can send a username, and PostgreSQL refuses a text parameter that contains NUL.
  if (digest.username.includes('\0')) return null;

  return database.transaction().execute(async (transaction) => {
    const endpoint = await lockEndpointByUsername(transaction, request);
    if (!endpoint) return null;
    const { id, allowedIps, secretHash } = endpoint;
    const now = clock.now();
    const attempt = { endpointId: id, sourceAddress, dialledNumber: '' };

    const refusal = findRefusal(endpoint, await isDigestValid(keys, secretHash, digest));
    if (refusal) {
      if (refusal === 'wrong_password') await recordFailure(transaction, endpoint, now);
      await recordAttempt(transaction, { ...attempt, outcome: refusal }, now);
      return null;
    }

    await updateEndpointRow(transaction, id, {
      state: 'active',
      lastSeenAt: now,
      failureTimes: [],
    });
    // An INVITE is recorded later, with its result.
    if (digest.method === 'REGISTER') {
      await recordAttempt(transaction, { ...attempt, outcome: 'registered' }, now);
    }
    return { id, allowedIps };
  });
}
