import type { Conversation } from '@all-one/protocol';
import { findMessages, listMessagesInRange, type SequenceRange } from '../cache/message-store';
import { listOutboxEntries } from '../cache/outbox-store';
import { filterUnplayedIds } from '../cache/voice-store';
import type { SessionContext } from '../session-context';
import { type LocalMessage, LocalMessageBuilder } from './local-message';

export interface TimelineMessage extends LocalMessage {
  /**
   * The message that `replyToId` names. Null for a reply whose original is not cached: it is being
   * fetched, or it is from before the user joined.
   */
  quotedMessage: LocalMessage | null;
  /** True for another user's voice message that this device has never played. */
  isUnplayed: boolean;
}

/** Reads the messages in `range`, followed by the unsent ones if the range has no upper end. */
export function readTimeline(
  { cache, serverClock, userId }: SessionContext,
  conversation: Conversation,
  range: SequenceRange,
): Promise<TimelineMessage[]> {
  // One transaction, so that a message which is being acknowledged appears exactly once.
  return cache.runTransaction(async (sql) => {
    const now = serverClock.getTimestamp();
    const builder = new LocalMessageBuilder(conversation, await listOutboxEntries(sql), userId);
    const serverMessages = await listMessagesInRange(sql, conversation.id, range, now);
    const messages = [
      ...serverMessages.map((message) => builder.buildMessage(message)),
      ...(range.toSequence === null ? builder.buildPendingMessages() : []),
    ];

    const quotedIds = messages.flatMap((message) => message.replyToId ?? []);
    const quotedMessages = await findMessages(sql, quotedIds, now);
    const quotedMessagesById = new Map<string | null, LocalMessage>(
      quotedMessages.map((message) => [message.id, builder.buildMessage(message)]),
    );
    const receivedVoiceIds = messages.flatMap(({ id, voice, isOwn }) =>
      voice && !isOwn ? id : [],
    );
    const unplayedIds = new Set(await filterUnplayedIds(sql, receivedVoiceIds));
    return messages.map((message) => ({
      ...message,
      quotedMessage: quotedMessagesById.get(message.replyToId) ?? null,
      isUnplayed: unplayedIds.has(message.id),
    }));
  });
}
