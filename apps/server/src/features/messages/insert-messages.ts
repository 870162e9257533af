import type { Message } from '@all-one/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { EVENT_CHANNEL, type ServerEvent } from '../../infrastructure/events/publish-event';
import { buildBlockCondition } from '../contacts/block-service';
import { buildMessageAudience, type MessageAudience } from '../push/message-audience';
import { buildQueueStatement } from '../push/push-queue';

export interface NewMessage extends Pick<
  Message,
  | 'id'
  | 'conversationId'
  | 'senderId'
  | 'kind'
  | 'body'
  | 'attachment'
  | 'systemEvent'
  | 'replyToId'
  | 'isForwarded'
> {
  /** Undefined selects the conversation's default. */
  ttlSeconds: number | null | undefined;
}

export interface InsertedMessage {
  /** The message's index in the batch. */
  index: number;
  sequence: number;
  ttlSeconds: number | null;
  /** The members who can see the message, including its sender. */
  recipientIds: string[];
  isSenderAccepted: boolean;
  audience: MessageAudience;
}

interface InsertOptions {
  deliveredByProcessId?: string;
  /** Which messages may be written. The default is `IS_MEMBER_MESSAGE`. */
  accessCondition?: RawBuilder<unknown>;
}

const IS_MEMBER_MESSAGE = sql`sender_id = ANY (member_ids) AND type <> 'assistant'`;
const IS_BLOCKED_PAIR = buildBlockCondition(sql`member_ids[1]`, sql`member_ids[2]`);
const AUDIENCE = buildMessageAudience({
  conversationId: sql`written.conversation_id`,
  senderId: sql`written.sender_id`,
  viewerIds: sql`written.recipient_ids`,
});
const QUEUE_PUSHES = buildQueueStatement(
  'messageCreated',
  sql`SELECT id, array_remove(recipient_ids, sender_id) FROM written WHERE kind <> 'system'`,
);

function createInputRow(message: NewMessage, index: number): object {
  // An undefined property is left out of the JSON, and PostgreSQL reads it as NULL.
  return {
    index,
    id: message.id,
    conversation_id: message.conversationId,
    sender_id: message.senderId,
    kind: message.kind,
    body: message.body,
    attachment_id: message.attachment?.id,
    system_event: message.systemEvent ?? undefined,
    reply_to_id: message.replyToId ?? undefined,
    is_forwarded: message.isForwarded,
    requested_ttl_seconds: message.ttlSeconds,
    uses_default_ttl: message.ttlSeconds === undefined,
  };
}

/**
 * Builds the one statement that creates messages. It locks their conversations, assigns sequences,
 * inserts the rows, queues their pushes and publishes the event. It returns no row for a message
 * that fails `accessCondition` or whose id is in use, so one refusal does not fail the batch.
 */
export function buildInsertStatement(
  messages: NewMessage[],
  now: Date,
  { deliveredByProcessId, accessCondition = IS_MEMBER_MESSAGE }: InsertOptions = {},
): RawBuilder<InsertedMessage> {
  const conversationIds = messages.map((message) => message.conversationId);
  const messageIds = messages.map((message) => message.id);
  const event: ServerEvent = {
    type: 'messagesChanged',
    messageIds,
    isNew: true,
    deliveredByProcessId,
  };

  return sql`
    WITH locked AS MATERIALIZED (
      SELECT input.*, type, revision, default_ttl_seconds, member_ids, unaccepted_member_ids
      FROM json_to_recordset(${JSON.stringify(messages.map(createInputRow))}) AS input (
        index integer, id uuid, conversation_id uuid, sender_id uuid, kind text, body text,
        attachment_id uuid, system_event jsonb, reply_to_id uuid, is_forwarded boolean,
        requested_ttl_seconds integer, uses_default_ttl boolean
      )
      JOIN lock_conversations(${conversationIds}) AS conversation ON conversation.id = conversation_id
    ), accepted AS (
      SELECT *,
        sender_id <> ALL (unaccepted_member_ids) AS is_sender_accepted,
        type = 'direct' AND ${IS_BLOCKED_PAIR} AS is_sender_only,
        CASE WHEN uses_default_ttl THEN default_ttl_seconds ELSE requested_ttl_seconds END AS ttl_seconds,
        revision + row_number() OVER (PARTITION BY conversation_id ORDER BY index)::integer AS sequence
      FROM locked
      -- Unlike NOT EXISTS, a scalar subquery is never planned as a scan of the whole table per batch.
      WHERE ${accessCondition}
        AND (SELECT id FROM messages WHERE id = locked.id) IS NULL
        AND (SELECT id FROM retired_message_ids WHERE id = locked.id) IS NULL
    ), inserted AS (
      INSERT INTO messages (
        id, conversation_id, sender_id, sequence, revision, kind, body, attachment_id, system_event,
        reply_to_id, is_forwarded, is_sender_only, ttl_seconds, created_at, expires_at
      )
      SELECT id, conversation_id, sender_id, sequence, sequence, kind, body, attachment_id, system_event,
        reply_to_id, is_forwarded, is_sender_only, ttl_seconds, ${now},
        ${now}::timestamptz + make_interval(secs => ttl_seconds)
      FROM accepted
      ON CONFLICT (id) DO NOTHING
      RETURNING conversation_id, sequence
    ), advanced AS (
      UPDATE conversations SET revision = latest.sequence
      FROM (SELECT conversation_id, max(sequence) AS sequence FROM inserted GROUP BY 1) AS latest
      WHERE id = latest.conversation_id
    ), written AS (
      SELECT *, CASE WHEN is_sender_only THEN ARRAY[sender_id] ELSE member_ids END AS recipient_ids
      FROM accepted WHERE ((conversation_id, sequence) IN (SELECT * FROM inserted)) IS TRUE
    ), queued AS (${QUEUE_PUSHES})
    SELECT index, sequence, ttl_seconds AS "ttlSeconds", is_sender_accepted AS "isSenderAccepted",
      to_json(recipient_ids) AS "recipientIds", ${AUDIENCE} AS audience
    -- PostgreSQL runs a SELECT in a WITH clause only if the statement reads it.
    FROM written, (SELECT count(*) FROM queued) AS jobs,
      pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`;
}

/** The only way to write to a conversation of type `assistant`. The caller checks access. */
export async function insertAssistantMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
): Promise<InsertedMessage[]> {
  const options = { accessCondition: sql`type = 'assistant'` };
  const { rows } = await buildInsertStatement(messages, now, options).execute(transaction);
  return rows;
}
