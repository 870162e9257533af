import { randomUUID } from 'node:crypto';
import type { SystemEvent } from '@all-one/protocol';
import type { Transaction } from '../../infrastructure/database/database';
import type { Membership } from '../memberships/membership-access';
import { insertMessages, type NewMessage } from './insert-messages';

/** Records what `actor` did. The actor must still be a member. */
export async function addSystemMessage(
  transaction: Transaction,
  actor: Pick<Membership, 'conversationId' | 'userId'>,
  systemEvent: SystemEvent,
  now: Date,
): Promise<void> {
  const message: NewMessage = {
    id: randomUUID(),
    conversationId: actor.conversationId,
    senderId: actor.userId,
    kind: 'system',
    body: null,
    attachment: null,
    systemEvent,
    replyToId: null,
    isForwarded: false,
    ttlSeconds: null,
  };
  await insertMessages(transaction, [message], now);
}
