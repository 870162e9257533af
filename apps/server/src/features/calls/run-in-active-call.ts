import { ApiError } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { runAsMember } from '../memberships/membership-access';
import { getCallForMember } from './call-access';
import { type CallRow, findActiveCall } from './call-repository';

/** Runs `callback` under the lock of the call's conversation, which serializes changes to a call. */
export async function runInActiveCall<Result>(
  database: Database,
  caller: Caller,
  callId: string,
  callback: (transaction: Transaction, call: CallRow) => Promise<Result>,
): Promise<Result> {
  const { conversationId } = await getCallForMember(database, caller, callId);
  return runAsMember(database, conversationId, caller.userId, async (transaction) => {
    const call = await findActiveCall(transaction, conversationId);
    if (call?.id !== callId) throw new ApiError('call_ended', `callId=${callId} has ended`);
    return callback(transaction, call);
  });
}
