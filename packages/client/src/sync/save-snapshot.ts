import { conversationSnapshotSchema, SECOND_MS } from '@all-one/protocol';
import { z } from 'zod';
import type { Sql } from '../cache/cache';
import {
  deleteConversation,
  findConversations,
  listConversationIds,
  resetMessageCache,
  saveConversation,
} from '../cache/conversation-store';
import { findValue, saveValue } from '../cache/value-store';

/** The largest error of the estimated server time that network delay explains. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Validating every conversation at once blocks the screen, so each is validated as it is saved. */
export const snapshotEnvelopeSchema = conversationSnapshotSchema.extend({
  changed: z.array(z.unknown()),
});
const changedItemSchema = conversationSnapshotSchema.shape.changed.element;

/** Whether revision cursors can no longer bring the cached messages up to date. */
async function isCacheInvalid(sql: Sql, syncEpoch: string, serverTimeMs: number): Promise<boolean> {
  const cachedEpoch = await findValue(sql, 'syncEpoch');
  if (cachedEpoch !== null && cachedEpoch !== syncEpoch) return true;

  // A device clock that was set forward while offline has purged messages before their time.
  const purgedExpiresAt = await findValue(sql, 'latestPurgedExpiresAt');
  return (
    purgedExpiresAt !== null && Date.parse(purgedExpiresAt) > serverTimeMs + CLOCK_TOLERANCE_MS
  );
}

async function resetCache(sql: Sql, unchangedIds: string[], userId: string): Promise<void> {
  await resetMessageCache(sql);
  await saveValue(sql, 'latestPurgedExpiresAt', null);
  // Saving a conversation restores the read sequence that the reset has cleared.
  for (const conversation of (await findConversations(sql, unchangedIds)).values()) {
    await saveConversation(sql, conversation, userId);
  }
}

/** Replaces the cached conversations by the server's. Returns the ids of those that changed. */
export async function saveSnapshot(
  sql: Sql,
  snapshot: z.infer<typeof snapshotEnvelopeSchema>,
  userId: string,
  serverTimeMs: number,
): Promise<string[]> {
  const isInvalid = await isCacheInvalid(sql, snapshot.syncEpoch, serverTimeMs);
  if (isInvalid) await resetCache(sql, snapshot.unchangedIds, userId);
  await saveValue(sql, 'syncEpoch', snapshot.syncEpoch);

  const changedIds: string[] = [];
  for (const item of snapshot.changed) {
    const { conversation, hash } = changedItemSchema.parse(item);
    await saveConversation(sql, conversation, userId, hash);
    changedIds.push(conversation.id);
  }
  const currentIds = new Set([...changedIds, ...snapshot.unchangedIds]);
  const removedIds = (await listConversationIds(sql)).filter((id) => !currentIds.has(id));
  for (const id of removedIds) await deleteConversation(sql, id);

  return [...removedIds, ...(isInvalid ? currentIds : changedIds)];
}
