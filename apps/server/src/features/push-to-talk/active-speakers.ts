import { type ActiveSpeaker, type RoomGrant, type RoomReport, SECOND_MS } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockConversation } from '../memberships/membership-access';
import { listUnblockedPeerIds } from '../memberships/membership-repository';

export const ORPHANED_SPEAKER_INTERVAL_MS = SECOND_MS;

/** Stores the speaker, and tells each member for whom the speaker has changed. */
async function replaceActiveSpeaker(
  transaction: Transaction,
  { room: { id: roomId, conversationId }, activeSpeakerId: userId }: RoomReport,
): Promise<void> {
  const previous = await transaction
    .deleteFrom('activeSpeakers')
    .where('conversationId', '=', conversationId)
    .returning(['userId', 'observerIds'])
    .executeTakeFirst();
  const observerIds = userId
    ? await listUnblockedPeerIds(transaction, { conversationId, userId })
    : [];
  if (userId) {
    const values = { conversationId, userId, observerIds, roomId };
    await transaction.insertInto('activeSpeakers').values(values).execute();
  }

  const informedIds = previous?.userId === userId ? previous.observerIds : [];
  const addedIds = observerIds.filter((id) => !informedIds.includes(id));
  const removedIds = previous?.observerIds.filter((id) => !observerIds.includes(id)) ?? [];
  const frame = { type: 'speaker.changed', conversationId } as const;
  await publishFrame(transaction, addedIds, { ...frame, userId });
  await publishFrame(transaction, removedIds, { ...frame, userId: null });
}

/** Admits every member, and records who holds the speaker lock. */
export async function handlePushToTalkRoomReport(
  { database }: ServerContext,
  report: RoomReport,
  memberGrants: RoomGrant[],
): Promise<RoomGrant[]> {
  await database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, report.room.conversationId);
    await replaceActiveSpeaker(transaction, report);
  });
  return memberGrants;
}

export function listActiveSpeakers(
  database: Database,
  observerId: string,
): Promise<ActiveSpeaker[]> {
  return database
    .selectFrom('activeSpeakers')
    .select(['conversationId', 'userId'])
    .where(sql<boolean>`${observerId} = ANY (observer_ids)`)
    .execute();
}

/** Deletes the speakers whose media server has stopped, and tells their observers. */
export function deleteOrphanedSpeakers(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const speakers = await transaction
      .deleteFrom('activeSpeakers')
      .where('roomId', 'is', null)
      .returning(['conversationId', 'observerIds'])
      .execute();
    for (const { conversationId, observerIds } of speakers) {
      const frame = { type: 'speaker.changed', conversationId, userId: null } as const;
      await publishFrame(transaction, observerIds, frame);
    }
  });
}
