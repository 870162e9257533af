import type { CallEndReason, SipAttemptOutcome, SipSessionFailure } from '@all-one/protocol';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishEvents } from '../../../infrastructure/events/publish-event';
import type { ServerContext } from '../../../infrastructure/server-context';
import { endSipCall, findCallStatus } from '../../calls/sip-calls';
import { recordAttempt } from '../attempt-repository';
import { runWithEndpointLock } from '../endpoint-repository';
import {
  findSession,
  selectSessions,
  selectStaleSessions,
  type SessionRow,
} from './session-repository';

// A call under a block ends as `missed`, so its attempt does not reveal the block.
const OUTCOME_BY_END_REASON: Record<CallEndReason, SipAttemptOutcome> = {
  completed: 'answered',
  cancelled: 'cancelled',
  missed: 'unanswered',
  declined: 'declined',
  busy: 'busy',
  failed: 'callee_connection_failed',
};

async function getOutcome(
  transaction: Transaction,
  { roomId, roomMode }: SessionRow,
): Promise<SipAttemptOutcome> {
  if (roomMode === 'push-to-talk') return 'joined_group';
  // The callee's account deletion also deletes the call.
  const call = await findCallStatus(transaction, roomId);
  return OUTCOME_BY_END_REASON[call?.endReason ?? 'missed'];
}

/** Ends the session and its call, and records the attempt. Requires the endpoint's lock. */
async function endSession(
  transaction: Transaction,
  session: SessionRow,
  now: Date,
  failure: SipSessionFailure = null,
): Promise<void> {
  await transaction.deleteFrom('sipSessions').where('id', '=', session.id).execute();
  if (session.roomMode === 'call') await endSipCall(transaction, session.roomId, now);
  const outcome = failure ?? (await getOutcome(transaction, session));
  await recordAttempt(transaction, { ...session, outcome }, now);
  await publishEvents(transaction, [
    { type: 'sipSessionChanged', sessionId: session.id },
    { type: 'roomAccessChanged', userIds: [session.ownerId] },
  ]);
}

/** Requires the endpoint's lock. */
export async function endEndpointSessions(
  transaction: Transaction,
  endpointId: string,
  now: Date,
): Promise<void> {
  const query = selectSessions(transaction).where('endpointId', '=', endpointId);
  for (const session of await query.execute()) await endSession(transaction, session, now);
}

/** Requires the endpoint's lock. */
export async function endStaleSessions(
  transaction: Transaction,
  endpointId: string,
  now: Date,
): Promise<void> {
  const query = selectStaleSessions(transaction, now).where('endpointId', '=', endpointId);
  for (const session of await query.execute()) {
    const hasTimedOut = session.deadlineAt !== null && session.deadlineAt <= now;
    await endSession(transaction, session, now, hasTimedOut ? 'media_unavailable' : null);
  }
}

/** Does nothing if the session has ended. */
export async function endSessionById(
  { clock, database }: ServerContext,
  sessionId: string,
  failure: SipSessionFailure,
): Promise<void> {
  const endpointId = (await findSession(database, sessionId))?.endpointId;
  if (!endpointId) return;
  await runWithEndpointLock(database, endpointId, async (transaction) => {
    const session = await findSession(transaction, sessionId);
    if (session) await endSession(transaction, session, clock.now(), failure);
  });
}
