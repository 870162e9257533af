import { randomUUID } from 'node:crypto';
import { createSendCommand } from '@all-one/test-support/test-user';
import type { PrivateResources } from './private-resources';

/** Returns one valid command of each type. Each names a private resource. */
export function createCommands(
  { conversationId, messageId }: PrivateResources,
  forwardTargetId: string,
) {
  return [
    createSendCommand(conversationId, { replyToId: messageId, attachmentId: null, ttlSeconds: 30 }),
    {
      type: 'message.forward',
      conversationId: forwardTargetId,
      messageId: randomUUID(),
      ttlSeconds: 30,
      source: { conversationId, messageId },
    },
    { type: 'message.edit', conversationId, messageId, body: 'Edited' },
    { type: 'message.delete', conversationId, messageId },
    { type: 'message.react', conversationId, messageId, emoji: '👍' },
    { type: 'conversation.read', conversationId, sequence: 1 },
    { type: 'conversation.typing', conversationId },
    { type: 'presence.update', conversationId, isActive: true },
  ];
}
