import { ApiError } from '@all-one/protocol';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import {
  assertCircleOwner,
  changeCircle,
  getCircleMembership,
  listMemberStatuses,
  type MemberKey,
} from './circle-access';
import { replaceInviteCode } from './invite-codes';
import { deleteMember, listMemberKeys } from './member-repository';

/** An owner passes the circle to its longest-standing member. The last member deletes it. */
async function leaveLockedCircle(transaction: Transaction, key: MemberKey): Promise<void> {
  await deleteMember(transaction, key);
  const members = await listMemberStatuses(transaction, key.circleId);
  const successor = members.find((member) => member.status !== 'invited');
  if (!successor) {
    await transaction.deleteFrom('circles').where('id', '=', key.circleId).execute();
    return;
  }
  await transaction
    .updateTable('circles')
    .set({ ownerId: successor.userId })
    .where('id', '=', key.circleId)
    .where('ownerId', '=', key.userId)
    .execute();
}

/** Removes a member or an invitation. Anyone may remove their own; the owner may remove any. */
export function removeCircleMember(
  { clock, database }: ServerContext,
  callerId: string,
  key: MemberKey,
): Promise<void> {
  const { circleId, userId } = key;
  return changeCircle(database, circleId, async (transaction) => {
    const membership = await getCircleMembership(transaction, { circleId, userId: callerId });
    if (userId === callerId) return leaveLockedCircle(transaction, key);

    assertCircleOwner(membership);
    const members = await listMemberStatuses(transaction, circleId);
    const member = members.find((item) => item.userId === userId);
    if (!member) throw new ApiError('not_found', `userId=${userId} is not in circleId=${circleId}`);
    await deleteMember(transaction, key);
    // A joined member has seen the code, and could use it to join again.
    if (member.status !== 'invited') await replaceInviteCode(transaction, circleId, clock.now());
  });
}

export async function leaveAllCircles(database: Database, userId: string): Promise<void> {
  for (const key of await listMemberKeys(database, userId)) {
    await changeCircle(database, key.circleId, (transaction) =>
      leaveLockedCircle(transaction, key),
    );
  }
}
