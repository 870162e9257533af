import type { SipAttemptOutcome, SipInvite } from '@all-one/protocol';
import type { ServerContext } from '../../../infrastructure/server-context';
import { recordAttempt } from '../attempt-repository';
import { runWithEndpointLock } from '../endpoint-repository';
import { normalizeDialledNumber } from './invite-text';

/** Records an authenticated INVITE that started no session. */
export function recordRejection(
  { clock, database }: ServerContext,
  invite: SipInvite,
  outcome: SipAttemptOutcome,
): Promise<void> {
  const attempt = {
    ...invite,
    dialledNumber: normalizeDialledNumber(invite.dialledNumber),
    outcome,
  };
  return runWithEndpointLock(database, invite.endpointId, async (transaction, endpoint) => {
    if (endpoint) await recordAttempt(transaction, attempt, clock.now());
  });
}
