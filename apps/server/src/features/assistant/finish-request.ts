import { randomUUID } from 'node:crypto';
import { ASSISTANT_PROFILE, type AssistantFailureReason } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockConversation } from '../memberships/membership-access';
import { insertAssistantMessages, type NewMessage } from '../messages/insert-messages';
import { type AssistantRequest, deleteRequest } from './request-repository';

/** A voice attachment, with its transcript as `body`. */
export type Reply = Pick<NewMessage, 'attachment' | 'body'>;

function createAssistantMessage(
  conversationId: string,
  content: Pick<NewMessage, 'kind'> & Partial<NewMessage>,
): NewMessage {
  return {
    id: randomUUID(),
    conversationId,
    senderId: ASSISTANT_PROFILE.id,
    body: null,
    attachment: null,
    systemEvent: null,
    replyToId: null,
    isForwarded: false,
    ttlSeconds: null,
    ...content,
  };
}

/** Runs `writeOutcome` unless the request has already finished, so that it has one outcome. */
function finishRequest(
  { database }: ServerContext,
  { conversationId, messageId }: AssistantRequest,
  writeOutcome: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, conversationId);
    if (await deleteRequest(transaction, messageId)) await writeOutcome(transaction);
  });
}

async function markRequestRead(
  transaction: Transaction,
  { conversationId, sequence, userId }: AssistantRequest,
): Promise<void> {
  await transaction
    .updateTable('conversations')
    .set({ assistantReadSequence: sequence })
    .where('id', '=', conversationId)
    .execute();
  await publishFrame(transaction, [userId], {
    type: 'conversation.read',
    conversationId,
    userId: ASSISTANT_PROFILE.id,
    sequence,
  });
}

export function answerRequest(
  context: ServerContext,
  request: AssistantRequest,
  replies: Reply[],
): Promise<void> {
  const messages = replies.map((reply) =>
    createAssistantMessage(request.conversationId, { ...reply, kind: 'voice' }),
  );
  return finishRequest(context, request, async (transaction) => {
    await insertAssistantMessages(transaction, messages, context.clock.now());
    await markRequestRead(transaction, request);
  });
}

export function failRequest(
  context: ServerContext,
  request: AssistantRequest,
  reason: AssistantFailureReason,
): Promise<void> {
  const notice = createAssistantMessage(request.conversationId, {
    kind: 'system',
    systemEvent: { type: 'assistant_failed', reason, requestId: request.messageId },
  });
  return finishRequest(context, request, (transaction) =>
    insertAssistantMessages(transaction, [notice], context.clock.now()),
  );
}
