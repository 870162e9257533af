import { randomUUID } from 'node:crypto';
import {
  ApiError,
  MAX_SIP_SESSIONS_PER_GROUP,
  type SipDialRequest,
  type SipDialResponse,
} from '@all-one/protocol';
import type { Transaction } from '../../../infrastructure/database/database';
import type { ServerContext } from '../../../infrastructure/server-context';
import { findCallStatus, startSipCall } from '../../calls/sip-calls';
import { lockConversation } from '../../memberships/membership-access';
import {
  buildAddressCondition,
  type EndpointRow,
  IS_ENDPOINT_ENABLED,
  runWithEndpointLock,
} from '../endpoint-repository';
import { assertEndpointPermitted } from '../groups/group-permissions';
import {
  getSessionDeadline,
  selectSessions,
  type SessionRow,
} from '../sessions/session-repository';
import { createSessionRoomAccess } from '../sessions/session-room-access';
import { normalizeCallerName } from './invite-text';
import type { DialTarget } from './resolve-number';

type SessionRoom = Pick<SessionRow, 'id' | 'roomId' | 'roomMode'>;

/** Checks again under the lock, because the endpoint can change after its authentication. */
function getEnabledEndpoint(
  transaction: Transaction,
  { endpointId, sourceAddress }: SipDialRequest,
): Promise<EndpointRow> {
  const message = `endpointId=${endpointId} may not dial from sourceAddress=${sourceAddress}`;
  return transaction
    .selectFrom('sipEndpoints')
    .selectAll()
    .where('id', '=', endpointId)
    .where(IS_ENDPOINT_ENABLED)
    .where(buildAddressCondition(sourceAddress))
    .executeTakeFirstOrThrow(() => new ApiError('forbidden', message));
}

/** Returns null if the user is busy. */
async function ringUser(
  transaction: Transaction,
  endpoint: EndpointRow,
  callerName: string,
  calleeId: string,
  now: Date,
): Promise<SessionRoom | null> {
  const values = {
    initiatorId: endpoint.ownerId,
    sipEndpointId: endpoint.id,
    sipEndpointLabel: endpoint.label,
    sipCallerName: normalizeCallerName(callerName, endpoint.sipUsername),
  };
  const callId = await startSipCall(transaction, values, calleeId, now);
  const status = await findCallStatus(transaction, callId);
  return status?.state === 'ringing' ? { id: callId, roomId: callId, roomMode: 'call' } : null;
}

/** Returns null if the group already has `MAX_SIP_SESSIONS_PER_GROUP` sessions. */
async function enterGroup(
  transaction: Transaction,
  endpointId: string,
  conversationId: string,
): Promise<SessionRoom | null> {
  await lockConversation(transaction, conversationId);
  await assertEndpointPermitted(transaction, conversationId, endpointId);
  const sessions = await selectSessions(transaction).where('roomId', '=', conversationId).execute();
  if (sessions.length >= MAX_SIP_SESSIONS_PER_GROUP) return null;
  return { id: randomUUID(), roomId: conversationId, roomMode: 'push-to-talk' };
}

/** A failure rings nobody. `busy` is returned and not thrown, so that the missed call is stored. */
export function startSession(
  context: ServerContext,
  request: SipDialRequest,
  target: DialTarget,
): Promise<SipDialResponse> {
  const { endpointId, sourceAddress, dialledNumber, callerName } = request;
  return runWithEndpointLock(context.database, endpointId, async (transaction) => {
    const now = context.clock.now();
    const endpoint = await getEnabledEndpoint(transaction, request);
    const session = await ('calleeId' in target
      ? ringUser(transaction, endpoint, callerName, target.calleeId, now)
      : enterGroup(transaction, endpointId, target.conversationId));
    if (!session) return { state: 'refused', reason: 'busy' };

    const deadlineAt = getSessionDeadline(now);
    await transaction
      .insertInto('sipSessions')
      .values({ ...session, endpointId, sourceAddress, dialledNumber, deadlineAt })
      .execute();
    return {
      state: session.roomMode === 'call' ? 'ringing' : 'live',
      sessionId: session.id,
      room: await createSessionRoomAccess(context, transaction, session.id),
    };
  });
}
