import { addMilliseconds } from '@all-one/node-service';
import { type Message, SECOND_MS } from '@all-one/protocol';
import pg from 'pg';
import { BatchQueue } from '../../infrastructure/batch-queue';
import type { ServerContext } from '../../infrastructure/server-context';
import type { MessageDelivery } from './deliver-messages';
import {
  createInsertParameters,
  INSERT_STATEMENT,
  type InsertedMessage,
  type NewMessage,
} from './insert-messages';

const FOREIGN_KEY_VIOLATION_CODE = '23503';
// With two small batches, PostgreSQL writes one while this process delivers the other.
// A batch's ids go into one event, so maxBatchSize cannot exceed MAX_IDS_PER_EVENT.
const BATCH_LIMITS = { maxBatchSize: 32, maxConcurrentBatches: 2 };

interface WrittenMessage extends MessageDelivery {
  isSenderAccepted: boolean;
}

type WriteResult = WrittenMessage | null;

function buildWrittenMessage(
  newMessage: NewMessage,
  inserted: InsertedMessage,
  now: Date,
): WrittenMessage {
  const { sequence, ttlSeconds, recipientIds, isSenderAccepted, audience } = inserted;
  const message: Message = {
    id: newMessage.id,
    conversationId: newMessage.conversationId,
    senderId: newMessage.senderId,
    kind: newMessage.kind,
    body: newMessage.body,
    attachment: newMessage.attachment,
    systemEvent: newMessage.systemEvent,
    replyToId: newMessage.replyToId,
    isForwarded: newMessage.isForwarded,
    sequence,
    revision: sequence,
    reactions: [],
    ttlSeconds,
    createdAt: now.toISOString(),
    expiresAt:
      ttlSeconds === null ? null : addMilliseconds(now, ttlSeconds * SECOND_MS).toISOString(),
    editedAt: null,
    deletedAt: null,
  };
  return { message, recipientIds, isSenderAccepted, audience };
}

/** Group commit: the messages that arrive during one write share the next statement and commit. */
export class MessageWriter {
  private readonly queue = new BatchQueue<NewMessage, WriteResult>(BATCH_LIMITS, (messages) =>
    this.writeBatch(messages),
  );

  private readonly statementText: string;

  constructor(private readonly context: ServerContext) {
    this.statementText = INSERT_STATEMENT.compile(context.database).sql;
  }

  /**
   * Resolves after the commit. Null means that the sender is not a member, the id is in use, or the
   * conversation is the assistant's. Concurrent writes have no defined order, so a socket waits for
   * each before its next.
   */
  writeMessage(message: NewMessage): Promise<WriteResult> {
    return this.queue.addItem(message);
  }

  private async writeBatch(
    messages: NewMessage[],
  ): Promise<WriteResult[] | Promise<WriteResult>[]> {
    try {
      return await this.insertMessages(messages);
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION_CODE) {
        throw error;
      }
      // One message's attachment was deleted after its check. Separate writes fail only that one.
      return messages.map(async (message) => (await this.insertMessages([message]))[0] ?? null);
    }
  }

  private async insertMessages(messages: NewMessage[]): Promise<WriteResult[]> {
    const { clock, pool, processId } = this.context;
    const now = clock.now();
    // A named statement is planned once per connection, which Kysely cannot request.
    const { rows } = await pool.query<InsertedMessage>({
      name: 'insert_messages',
      text: this.statementText,
      values: createInsertParameters(messages, now, { deliveredByProcessId: processId }),
    });

    const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
    return messages.map((message, index) => {
      const row = rowsByIndex.get(index);
      return row ? buildWrittenMessage(message, row, now) : null;
    });
  }
}
