import {
  ApiError,
  type Message,
  MESSAGE_PAGE_SIZE,
  type MessagePage,
  type MessagePageQuery,
} from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import type { Membership } from '../memberships/membership-access';
import { convertMessageRow, type MessageQuery, selectMessages } from './message-rows';
import { buildVisibilityCondition, JOINED_VIEWER } from './message-visibility';

function selectVisibleMessages(
  database: Database,
  membership: Membership,
  now: Date,
): MessageQuery {
  return selectMessages(database)
    .where('messages.conversationId', '=', membership.conversationId)
    .where(buildVisibilityCondition(membership, now));
}

/** The access check for messages. */
export async function getMessageForMember(
  database: Database,
  membership: Membership,
  messageId: string,
  now: Date,
): Promise<Message> {
  const row = await selectVisibleMessages(database, membership, now)
    .where('messages.id', '=', messageId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `messageId=${messageId} was not found`),
    );
  return convertMessageRow(row);
}

async function readPage(query: MessageQuery): Promise<Omit<MessagePage, 'revision'>> {
  const rows = await query.limit(MESSAGE_PAGE_SIZE + 1).execute();
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE).map(convertMessageRow),
    hasMore: rows.length > MESSAGE_PAGE_SIZE,
  };
}

/**
 * `membership.revision` was read before the messages, and revisions commit in order. So the page
 * reflects every change up to the `revision` that it reports.
 */
export async function getMessagePage(
  database: Database,
  membership: Membership,
  { afterRevision, beforeSequence }: MessagePageQuery,
  now: Date,
): Promise<MessagePage> {
  const query = selectVisibleMessages(database, membership, now);

  if (afterRevision !== undefined) {
    // A revision is never below its message's sequence, so the scan can skip the hidden history.
    const startRevision = Math.max(afterRevision, membership.historyStartSequence);
    const page = await readPage(query.where('revision', '>', startRevision).orderBy('revision'));
    const lastRevision = page.messages.at(-1)?.revision ?? 0;
    return {
      ...page,
      revision: page.hasMore ? lastRevision : Math.max(lastRevision, membership.revision),
    };
  }

  const olderQuery =
    beforeSequence === undefined ? query : query.where('sequence', '<', beforeSequence);
  const { messages, hasMore } = await readPage(olderQuery.orderBy('sequence', 'desc'));
  return { messages: messages.reverse(), hasMore, revision: membership.revision };
}

export async function isInVisibleMessage(
  database: Database,
  attachmentId: string,
  userId: string,
  now: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('messages')
    .innerJoin('memberships', 'memberships.conversationId', 'messages.conversationId')
    .select('messages.id')
    .where('attachmentId', '=', attachmentId)
    .where('memberships.userId', '=', userId)
    .where(buildVisibilityCondition(JOINED_VIEWER, now))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
