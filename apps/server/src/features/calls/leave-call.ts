import type { Caller } from '../../infrastructure/caller';
import type { ServerContext } from '../../infrastructure/server-context';
import { advanceCall, endParticipation } from './advance-call';
import { listParticipants } from './call-repository';
import { runInActiveCall } from './run-in-active-call';

/** Declines or hangs up. Has no effect on a call that another of the user's devices has answered. */
export function leaveCall(
  { clock, database }: ServerContext,
  caller: Caller,
  callId: string,
  hasFailed: boolean,
): Promise<void> {
  return runInActiveCall(database, caller, callId, async (transaction, call) => {
    const participants = await listParticipants(transaction, callId);
    const ownParticipant = participants.find(({ userId }) => userId === caller.userId);
    if (!ownParticipant) return;
    if (ownParticipant.state !== 'ringing' && ownParticipant.deviceId !== caller.deviceId) return;

    await endParticipation(transaction, ownParticipant, 'declined');
    await advanceCall(transaction, call, clock.now(), hasFailed);
  });
}
