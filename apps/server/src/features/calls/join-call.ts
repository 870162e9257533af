import { addMilliseconds } from '@all-one/node-service';
import {
  ApiError,
  hasErrorCode,
  type JoinCallResponse,
  MAX_CALL_PARTICIPANTS,
  ROOM_CONNECT_TIMEOUT_MS,
  SECOND_MS,
} from '@all-one/protocol';
import pg from 'pg';
import type { Caller } from '../../infrastructure/caller';
import type { Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { assertNotAssistantConversation, runAsMember } from '../memberships/membership-access';
import { listMemberIds } from '../memberships/membership-repository';
import { createRoomAccess, getDeviceIdentity } from '../rooms/room-access';
import { advanceCall } from './advance-call';
import { getCallForMember } from './call-access';
import { pushRingEnd } from './call-push';
import {
  type CallRow,
  findActiveCall,
  listParticipants,
  type ParticipantRow,
  saveParticipant,
} from './call-repository';
import { ringMembers } from './ring-members';
import { runInActiveCall } from './run-in-active-call';

/** Later than the client's own timeout, so that the client can report its failure first. */
export const JOIN_DEADLINE_MS = ROOM_CONNECT_TIMEOUT_MS + 5 * SECOND_MS;

function createAlreadyInCallError(userId: string): ApiError {
  return new ApiError(
    'already_in_call',
    `userId=${userId} is in another call or on another device`,
  );
}

export function assertCallCapacity(participants: ParticipantRow[]): void {
  const joinedCount = participants.filter(({ state }) => state === 'joined').length;
  if (joinedCount < MAX_CALL_PARTICIPANTS) return;
  throw new ApiError(
    'call_full',
    `The call has ${joinedCount} participants; the limit is ${MAX_CALL_PARTICIPANTS}`,
  );
}

/** Does nothing for a device that has already joined, as one that is reconnecting has. */
async function addJoinedParticipant(
  transaction: Transaction,
  callId: string,
  { userId, deviceId }: Caller,
  now: Date,
): Promise<void> {
  const participants = await listParticipants(transaction, callId);
  const ownParticipant = participants.find((participant) => participant.userId === userId);
  if (ownParticipant?.state === 'joined') {
    if (ownParticipant.deviceId === deviceId) return;
    throw createAlreadyInCallError(userId);
  }
  assertCallCapacity(participants);

  if (ownParticipant) await pushRingEnd(transaction, ownParticipant, deviceId);
  await saveParticipant(transaction, {
    callId,
    userId,
    deviceId,
    inviterId: ownParticipant?.inviterId ?? userId,
    state: 'joined',
    deadlineAt: addMilliseconds(now, JOIN_DEADLINE_MS),
    hasEnteredRoom: false,
    isSilenced: false,
    isHidden: false,
  }).catch((error: unknown) => {
    const isInOtherCall =
      error instanceof pg.DatabaseError &&
      error.constraint === 'call_participants_one_joined_per_user';
    throw isInOtherCall ? createAlreadyInCallError(userId) : error;
  });
}

async function completeJoin(
  context: ServerContext,
  transaction: Transaction,
  call: CallRow,
  caller: Caller,
): Promise<JoinCallResponse> {
  const { id, conversationId } = call;
  await addJoinedParticipant(transaction, id, caller, context.clock.now());
  const room = await createRoomAccess(
    context,
    transaction,
    { id, conversationId, mode: 'call' },
    getDeviceIdentity(caller),
  );
  await advanceCall(transaction, call, context.clock.now());
  return { callId: id, room };
}

async function createCall(
  transaction: Transaction,
  conversationId: string,
  initiatorId: string,
  now: Date,
): Promise<CallRow> {
  const call = await transaction
    .insertInto('calls')
    .values({ conversationId, initiatorId, state: 'ringing', createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const memberIds = await listMemberIds(transaction, conversationId);
  const inviteeIds = memberIds.filter((userId) => userId !== initiatorId);
  await ringMembers(transaction, call, initiatorId, inviteeIds, now);
  return call;
}

/** Joins the conversation's call if it has one, so two users who call each other share a call. */
export async function startOrJoinCall(
  context: ServerContext,
  caller: Caller,
  conversationId: string,
): Promise<JoinCallResponse> {
  const { clock, database, rateLimiter } = context;
  await rateLimiter.consumeLimit('callInvitations', caller.userId);
  return runAsMember(database, conversationId, caller.userId, async (transaction, { type }) => {
    assertNotAssistantConversation({ conversationId, type });
    const activeCall = await findActiveCall(transaction, conversationId);
    // A direct call that a block hides from the caller must not connect the two.
    if (activeCall && type === 'direct') await getCallForMember(transaction, caller, activeCall.id);
    const call =
      activeCall ?? (await createCall(transaction, conversationId, caller.userId, clock.now()));
    return completeJoin(context, transaction, call, caller);
  }).catch(async (error: unknown) => {
    // The client retries every second while no media server runs, and nobody was rung.
    if (hasErrorCode(error, 'media_unavailable')) {
      await rateLimiter.refundLimit('callInvitations', caller.userId);
    }
    throw error;
  });
}

/** Accepts a call, joins one in progress, or gets new room access after a lost connection. */
export function joinCall(
  context: ServerContext,
  caller: Caller,
  callId: string,
): Promise<JoinCallResponse> {
  return runInActiveCall(context.database, caller, callId, (transaction, call) =>
    completeJoin(context, transaction, call, caller),
  );
}
