import { addMilliseconds } from '@all-one/node-service';
import {
  ApiError,
  assistantTextSchema,
  type Message,
  parseRequest,
  SECOND_MS,
} from '@all-one/protocol';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { FileStorage } from '../../infrastructure/file-storage';
import type { ServerContext } from '../../infrastructure/server-context';
import { getStorageKey } from '../attachments/attachment-files';
import { createConversationNotFoundError, runAsMember } from '../memberships/membership-access';
import { insertAssistantMessages, type NewMessage } from '../messages/insert-messages';
import { getMessageForMember } from '../messages/message-access';
import { getAlexaSettings } from './assistant-status';
import { findLink } from './link-repository';

/** A request that has not started by then fails. Exceeds the time to detect a crashed process. */
export const QUEUE_TIMEOUT_MS = 30 * SECOND_MS;

async function assertValidRequest(storage: FileStorage, message: NewMessage): Promise<void> {
  const { kind, body, attachment, isForwarded, replyToId, ttlSeconds } = message;
  if (kind === 'image' || isForwarded || replyToId || ttlSeconds) {
    throw new ApiError(
      'forbidden',
      'A conversation of type=assistant allows no image, forward, replyToId or ttlSeconds',
    );
  }
  parseRequest(assistantTextSchema.nullable(), body);
  if (attachment && !(await storage.readFile(getStorageKey(attachment.id, 'speech')))) {
    const description = `attachmentId=${attachment.id} is not an unused upload with purpose=speech`;
    throw new ApiError('invalid_audio', description);
  }
}

/** Stores a message to the assistant, and queues its execution in the same transaction. */
export async function submitAssistantRequest(
  context: ServerContext,
  message: NewMessage,
): Promise<Message> {
  const { clock, database, rateLimiter, storage } = context;
  const { id: messageId, conversationId, senderId: userId } = message;
  const link = await findLink(database, userId);
  if (link?.conversationId !== conversationId) {
    throw createConversationNotFoundError(conversationId);
  }
  getAlexaSettings(context);
  if (link.refreshTokenEncrypted === null) {
    throw new ApiError('assistant_link_expired', `The link of userId=${userId} has expired`);
  }
  await assertValidRequest(storage, message);
  await rateLimiter.consumeLimit('assistantRequests', userId);

  return runAsMember(database, conversationId, userId, async (transaction, membership) => {
    const now = clock.now();
    // Nothing is inserted if a retry on another socket has stored the message first.
    const [inserted] = await insertAssistantMessages(transaction, [message], now);
    if (inserted) {
      const deadlineAt = addMilliseconds(now, QUEUE_TIMEOUT_MS);
      await transaction
        .insertInto('assistantRequests')
        .values({ messageId, userId, conversationId, sequence: inserted.sequence, deadlineAt })
        .execute();
      await publishEvents(transaction, [{ type: 'assistantLinkChanged', userId }]);
    }
    return getMessageForMember(transaction, membership, messageId, now);
  });
}
