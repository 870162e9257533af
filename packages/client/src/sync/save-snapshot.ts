import { type ConversationList, SECOND_MS } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import {
  deleteConversation,
  listConversations,
  resetMessageCache,
  saveConversation,
} from '../cache/conversation-store';
import { findValue, saveValue } from '../cache/value-store';

/** The largest error of the estimated server time that network delay explains. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Whether revision cursors can no longer bring the cached messages up to date. */
async function isCacheInvalid(sql: Sql, syncEpoch: string, serverTime: number): Promise<boolean> {
  const cachedEpoch = await findValue(sql, 'syncEpoch');
  if (cachedEpoch !== null && cachedEpoch !== syncEpoch) return true;

  // A device clock that was set forward while offline has purged messages before their time.
  const purgedExpiresAt = await findValue(sql, 'latestPurgedExpiresAt');
  return purgedExpiresAt !== null && Date.parse(purgedExpiresAt) > serverTime + CLOCK_TOLERANCE_MS;
}

/** Replaces the cached conversations by the server's. Returns the ids of those that changed. */
export async function saveSnapshot(
  sql: Sql,
  snapshot: ConversationList,
  userId: string,
  serverTime: number,
): Promise<string[]> {
  const isInvalid = await isCacheInvalid(sql, snapshot.syncEpoch, serverTime);
  if (isInvalid) {
    await resetMessageCache(sql);
    await saveValue(sql, 'latestPurgedExpiresAt', null);
  }
  await saveValue(sql, 'syncEpoch', snapshot.syncEpoch);

  const cachedConversations = await listConversations(sql);
  const currentIds = new Set(snapshot.conversations.map(({ id }) => id));
  const removedConversations = cachedConversations.filter(({ id }) => !currentIds.has(id));
  for (const { id } of removedConversations) await deleteConversation(sql, id);

  const cachedJson = new Set(
    cachedConversations.map((conversation) => JSON.stringify(conversation)),
  );
  const changedConversations = snapshot.conversations.filter(
    (conversation) => isInvalid || !cachedJson.has(JSON.stringify(conversation)),
  );
  for (const conversation of changedConversations) {
    await saveConversation(sql, conversation, userId);
  }

  return [...removedConversations, ...changedConversations].map(({ id }) => id);
}
