import { ApiError } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { getMembership } from '../memberships/membership-access';
import { getCallForMember } from './call-access';
import { type CallRow, lockActiveCall } from './call-repository';

/** Runs `callback` under the call's lock. */
export async function runInActiveCall<Result>(
  database: Database,
  caller: Caller,
  callId: string,
  callback: (transaction: Transaction, call: CallRow) => Promise<Result>,
): Promise<Result> {
  const { conversationId } = await getCallForMember(database, caller, callId);
  return database.transaction().execute(async (transaction) => {
    const call = await lockActiveCall(transaction, { id: callId, conversationId });
    if (conversationId) await getMembership(transaction, conversationId, caller.userId);
    if (!call) throw new ApiError('call_ended', `callId=${callId} has ended`);
    return callback(transaction, call);
  });
}
