import { ApiError } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { ServerContext } from '../../infrastructure/server-context';
import { advanceCall, isActiveParticipant } from './advance-call';
import { listParticipants } from './call-repository';
import { assertCallCapacity } from './join-call';
import { ringMembers } from './ring-members';
import { runInActiveCall } from './run-in-active-call';

/** Lets a participant ring a member who is not in the call. */
export async function inviteToCall(
  context: ServerContext,
  caller: Caller,
  callId: string,
  inviteeId: string,
): Promise<void> {
  const { clock, database, rateLimiter } = context;
  await rateLimiter.consumeLimit('callInvitations', caller.userId);
  await runInActiveCall(database, caller, callId, async (transaction, call) => {
    if (call.source === 'sip') throw new ApiError('forbidden', `callId=${callId} has source=sip`);
    const participants = await listParticipants(transaction, callId);
    if (!participants.some(({ deviceId }) => deviceId === caller.deviceId)) {
      throw new ApiError('forbidden', `The caller has not joined callId=${callId}`);
    }
    if (participants.filter(isActiveParticipant).some(({ userId }) => userId === inviteeId)) return;
    assertCallCapacity(participants);

    await ringMembers(transaction, call, caller.userId, [inviteeId], clock.now());
    await advanceCall(transaction, call, clock.now());
  });
}
