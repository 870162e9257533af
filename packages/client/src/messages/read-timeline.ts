import type { Conversation } from '@all-one/protocol';
import type { Sql } from '../cache/cache';
import { findMessages, listRevisionsInRange, type SequenceRange } from '../cache/message-store';
import { listOutboxEntries } from '../cache/outbox-store';
import { filterUnplayedIds } from '../cache/voice-store';
import type { SessionContext } from '../session-context';
import { type LocalMessage, LocalMessageBuilder } from './local-message';
import { TimelineMemo } from './timeline-memo';
import { createTimelineMessage, type TimelineMessage } from './timeline-message';

async function addQuotes(
  sql: Sql,
  builder: LocalMessageBuilder,
  messages: TimelineMessage[],
  now: string,
): Promise<TimelineMessage[]> {
  const messagesById = new Map<string, LocalMessage>(messages.map((item) => [item.id, item]));
  const quotedIds = messages.map((message) => message.replyToId).filter((id) => id !== null);
  const missingIds = quotedIds.filter((id) => !messagesById.has(id));
  for (const message of await findMessages(sql, missingIds, now)) {
    messagesById.set(message.id, builder.buildMessage(message));
  }
  return messages.map((message) => {
    const quotedMessage = message.replyToId && messagesById.get(message.replyToId);
    return quotedMessage ? { ...message, quotedMessage } : message;
  });
}

async function addUnplayedFlags(sql: Sql, messages: TimelineMessage[]): Promise<TimelineMessage[]> {
  const voiceIds = messages.filter(({ voice, isOwn }) => voice && !isOwn).map(({ id }) => id);
  const unplayedIds = new Set(await filterUnplayedIds(sql, voiceIds));
  return messages.map((message) =>
    unplayedIds.has(message.id) ? { ...message, isUnplayed: true } : message,
  );
}

/** Reads the messages in `range`, followed by the unsent ones if the range has no upper end. */
export function readTimeline(
  { cache, serverClock, userId }: SessionContext,
  conversation: Conversation,
  range: SequenceRange,
  memo = new TimelineMemo(),
): Promise<TimelineMessage[]> {
  // One transaction, so that a message which is being acknowledged appears exactly once.
  return cache.runTransaction(async (sql) => {
    const now = serverClock.getTimestamp();
    const builder = new LocalMessageBuilder(conversation, await listOutboxEntries(sql), userId);
    const revisions = await listRevisionsInRange(sql, conversation.id, range, now);
    const pendingMessages = range.toSequence === null ? builder.buildPendingMessages() : [];
    const messages = [
      ...(await memo.listMessages(sql, builder, revisions, now)),
      ...pendingMessages.map(createTimelineMessage),
    ];
    return addUnplayedFlags(sql, await addQuotes(sql, builder, messages, now));
  });
}
