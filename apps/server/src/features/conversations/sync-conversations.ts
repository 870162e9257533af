import { createHash } from 'node:crypto';
import {
  type Conversation,
  CONVERSATION_HASH_LENGTH,
  type ConversationSnapshot,
} from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import { listConversations } from './conversation-repository';
import { getSyncEpoch } from './sync-epoch';

function hashConversation(conversation: Conversation): string {
  const hash = createHash('sha256').update(JSON.stringify(conversation));
  return hash.digest('base64url').slice(0, CONVERSATION_HASH_LENGTH);
}

/** Returns the conversations of `viewerId`, with only the id of each whose hash the device has. */
export async function syncConversations(
  database: Database,
  viewerId: string,
  cachedHashes: string[],
): Promise<ConversationSnapshot> {
  const cachedHashSet = new Set(cachedHashes);
  const syncEpoch = await getSyncEpoch(database);
  const snapshot: ConversationSnapshot = { syncEpoch, changed: [], unchangedIds: [] };
  for (const conversation of await listConversations(database, viewerId)) {
    const hash = hashConversation(conversation);
    if (cachedHashSet.has(hash)) snapshot.unchangedIds.push(conversation.id);
    else snapshot.changed.push({ conversation, hash });
  }
  return snapshot;
}
