import type { SystemEvent, UpdateConversationRequest } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { releaseAttachments } from '../attachments/attachment-references';
import { getAttachmentForOwner } from '../attachments/attachment-service';
import {
  assertGroupOwner,
  assertNotAssistantConversation,
  type Membership,
  runAsMember,
} from '../memberships/membership-access';
import {
  isPeerUnreachable,
  publishConversationChange,
  updateMembershipRow,
} from '../memberships/membership-repository';
import { purgeHistory } from '../messages/purge-messages';
import { addSystemMessage } from '../messages/system-messages';

/** Returns one event for each field of `changes` that differs from its current value. */
function listSystemEvents(current: Membership, changes: UpdateConversationRequest): SystemEvent[] {
  const { title, photoId, defaultTtlSeconds } = { ...current, ...changes };
  const events: SystemEvent[] = [];
  if (title && title !== current.title) events.push({ type: 'title_changed', title });
  if (photoId !== current.photoId) events.push({ type: 'photo_changed' });
  if (defaultTtlSeconds !== current.defaultTtlSeconds) {
    events.push({ type: 'ttl_changed', ttlSeconds: defaultTtlSeconds });
  }
  return events;
}

/** Any member can change the default TTL. Only a group's owner can change its title or photo. */
export function updateConversation(
  { clock, database }: ServerContext,
  conversationId: string,
  userId: string,
  changes: UpdateConversationRequest,
): Promise<void> {
  return runAsMember(database, conversationId, userId, async (transaction, membership) => {
    assertNotAssistantConversation(membership);
    if ('title' in changes || 'photoId' in changes) assertGroupOwner(membership);
    if (changes.photoId) await getAttachmentForOwner(transaction, changes.photoId, userId);
    const events = listSystemEvents(membership, changes);
    if (events.length === 0 || (await isPeerUnreachable(transaction, membership))) return;

    await transaction
      .updateTable('conversations')
      .set(changes)
      .where('id', '=', conversationId)
      .execute();
    await releaseAttachments(transaction, [membership.photoId]);
    for (const event of events) await addSystemMessage(transaction, membership, event, clock.now());
    await publishConversationChange(transaction, conversationId);
  });
}

/** Hides all existing messages from this member. The other members keep them. */
export function clearHistory(
  { database }: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  return runAsMember(database, conversationId, userId, async (transaction, membership) => {
    await updateMembershipRow(transaction, membership, {
      historyStartSequence: membership.revision,
    });
    // Nobody else has a copy of the assistant's conversation.
    if (membership.type === 'assistant') {
      await purgeHistory(transaction, { conversationId, maxSequence: membership.revision });
    }
    await publishConversationChange(transaction, conversationId, [userId]);
  });
}
