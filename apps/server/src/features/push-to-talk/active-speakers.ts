import {
  type ActiveSpeaker,
  type AudioSource,
  type RoomGrant,
  type RoomReport,
  SECOND_MS,
} from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockConversation } from '../memberships/membership-access';
import { listUnblockedPeerIds } from '../memberships/membership-repository';

export const ORPHANED_SPEAKER_INTERVAL_MS = SECOND_MS;

async function listObserverIds(
  database: Database,
  conversationId: string,
  { userId, sipEndpointLabel }: AudioSource,
): Promise<string[]> {
  const peerIds = await listUnblockedPeerIds(database, { conversationId, userId });
  // Anyone can be at a user's SIP endpoint, so its owner hears it too.
  return sipEndpointLabel ? [...peerIds, userId] : peerIds;
}

/** Stores the speaker, and tells each member for whom the speaker has changed. */
async function replaceActiveSpeaker(
  transaction: Transaction,
  conversationId: string,
  speaker: AudioSource | null,
): Promise<void> {
  const previousSpeaker = await transaction
    .deleteFrom('activeSpeakers')
    .where('conversationId', '=', conversationId)
    .returning(['userId', 'sipEndpointLabel', 'observerIds'])
    .executeTakeFirst();
  const observerIds = speaker ? await listObserverIds(transaction, conversationId, speaker) : [];
  if (speaker) {
    const values = { ...speaker, conversationId, observerIds, roomId: conversationId };
    await transaction.insertInto('activeSpeakers').values(values).execute();
  }

  const isSameSpeaker =
    previousSpeaker?.userId === speaker?.userId &&
    previousSpeaker?.sipEndpointLabel === (speaker?.sipEndpointLabel ?? null);
  const informedIds = isSameSpeaker ? previousSpeaker.observerIds : [];
  const addedIds = observerIds.filter((id) => !informedIds.includes(id));
  const removedIds = previousSpeaker?.observerIds.filter((id) => !observerIds.includes(id)) ?? [];
  const frame = { type: 'speaker.changed', conversationId, userId: null } as const;
  await publishFrame(transaction, addedIds, { ...frame, ...speaker });
  await publishFrame(transaction, removedIds, frame);
}

/** Admits every member, and records who holds the speaker lock. */
export async function handlePushToTalkRoomReport(
  { database }: ServerContext,
  { room: { id: conversationId }, activeSpeaker }: RoomReport,
  memberGrants: RoomGrant[],
): Promise<RoomGrant[]> {
  await database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, conversationId);
    await replaceActiveSpeaker(transaction, conversationId, activeSpeaker);
  });
  return memberGrants;
}

export async function listActiveSpeakers(
  database: Database,
  observerId: string,
): Promise<ActiveSpeaker[]> {
  const rows = await database
    .selectFrom('activeSpeakers')
    .select(['conversationId', 'userId', 'sipEndpointLabel'])
    .where(sql<boolean>`${observerId} = ANY (observer_ids)`)
    .execute();
  return rows.map((row) => ({ ...row, sipEndpointLabel: row.sipEndpointLabel ?? undefined }));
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
