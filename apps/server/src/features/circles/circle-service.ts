import type { Caller } from '../../infrastructure/caller';
import type { Database } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { assertCircleOwner, changeCircleAsMember, type MemberKey } from './circle-access';
import { generateInviteCode } from './invite-codes';
import { insertActiveMember, updateMember } from './member-repository';

export async function createCircle(
  { clock, database, rateLimiter }: ServerContext,
  caller: Caller,
  name: string,
): Promise<{ circleId: string }> {
  await rateLimiter.consumeLimit('newCircles', caller.userId);
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const invite = await generateInviteCode(transaction, now);
    const { circleId } = await transaction
      .insertInto('circles')
      .values({ ...invite, name, ownerId: caller.userId, createdAt: now })
      .returning('id as circleId')
      .executeTakeFirstOrThrow();
    await insertActiveMember(transaction, circleId, caller, now);
    await publishFrame(transaction, [caller.userId], { type: 'circles.changed' });
    return { circleId };
  });
}

export function renameCircle(database: Database, key: MemberKey, name: string): Promise<void> {
  return changeCircleAsMember(database, key, async (transaction, membership) => {
    assertCircleOwner(membership);
    await transaction.updateTable('circles').set({ name }).where('id', '=', key.circleId).execute();
  });
}

export function deleteCircle(database: Database, key: MemberKey): Promise<void> {
  return changeCircleAsMember(database, key, async (transaction, membership) => {
    assertCircleOwner(membership);
    await transaction.deleteFrom('circles').where('id', '=', key.circleId).execute();
  });
}

export function setCircleMuted(
  database: Database,
  key: MemberKey,
  isMuted: boolean,
): Promise<void> {
  return changeCircleAsMember(database, key, (transaction) =>
    updateMember(transaction, key, { isMuted }),
  );
}
