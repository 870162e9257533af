import { ASSISTANT_PROFILE, type Conversation, type Member } from '@all-one/protocol';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { releaseAttachments } from '../attachments/attachment-references';
import { createConversationNotFoundError } from '../memberships/membership-access';
import { purgeHistory } from '../messages/purge-messages';
import { PROFILE_COLUMNS } from '../users/user-repository';

/** The assistant has no account, so it has no row in `memberships`. */
function createAssistantMember(lastReadSequence: number): Member {
  return { ...ASSISTANT_PROFILE, role: 'member', joinedSequence: 0, lastReadSequence };
}

/** Returns the conversations of `viewerId` as that user sees them, or only `conversationId`. */
export async function listConversations(
  database: Database,
  viewerId: string,
  conversationId?: string,
): Promise<Conversation[]> {
  const visibleReadSequence = sql<number>`
    CASE WHEN users.id = ${viewerId} THEN memberships.last_read_sequence
    ELSE memberships.shared_read_sequence END`;

  const query = database
    .selectFrom('memberships as viewer')
    .innerJoin('conversations', 'conversations.id', 'viewer.conversationId')
    .select(['id', 'type', 'title', 'photoId', 'defaultTtlSeconds', 'revision', 'createdAt'])
    .select(['inviterId', 'isAccepted', 'isMuted', 'isPinned', 'historyStartSequence'])
    .select('assistantReadSequence')
    .select((builder) => [
      jsonArrayFrom(
        builder
          .selectFrom('memberships')
          .innerJoin('users', 'users.id', 'memberships.userId')
          .select([...PROFILE_COLUMNS, 'memberships.role', 'memberships.joinedSequence'])
          .select(visibleReadSequence.as('lastReadSequence'))
          .whereRef('memberships.conversationId', '=', 'conversations.id')
          .orderBy('memberships.joinOrder'),
      ).as('members'),
      jsonArrayFrom(
        builder
          .selectFrom('formerMembers')
          .innerJoin('users', 'users.id', 'formerMembers.userId')
          .select(PROFILE_COLUMNS)
          .whereRef('formerMembers.conversationId', '=', 'conversations.id')
          .where(sql<boolean>`(type = 'direct' OR left_sequence > viewer.joined_sequence)`)
          .orderBy('users.id'),
      ).as('formerMembers'),
    ])
    .where('viewer.userId', '=', viewerId);

  const rows = await (
    conversationId ? query.where('conversations.id', '=', conversationId) : query
  ).execute();
  return rows.map(({ assistantReadSequence, members, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    members:
      row.type === 'assistant'
        ? [...members, createAssistantMember(assistantReadSequence ?? 0)]
        : members,
  }));
}

export async function getConversation(
  database: Database,
  conversationId: string,
  viewerId: string,
): Promise<Conversation> {
  const [conversation] = await listConversations(database, viewerId, conversationId);
  if (!conversation) throw createConversationNotFoundError(conversationId);
  return conversation;
}

export async function isGroupPhotoOfMember(
  database: Database,
  attachmentId: string,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('conversations')
    .innerJoin('memberships', 'memberships.conversationId', 'conversations.id')
    .select('id')
    .where('photoId', '=', attachmentId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Deletes a locked conversation with its messages and attachments. */
export async function deleteConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const { photoId, revision } = await transaction
    .deleteFrom('conversations')
    .where('id', '=', conversationId)
    .returning(['photoId', 'revision'])
    .executeTakeFirstOrThrow();
  await purgeHistory(transaction, { conversationId, maxSequence: revision });
  await releaseAttachments(transaction, [photoId]);
}
