import type { Message } from '@all-one/protocol';
import { CompiledQuery, sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { EVENT_CHANNEL, type ServerEvent } from '../../infrastructure/events/publish-event';
import { buildBlockCondition } from '../contacts/block-service';
import { buildMessageAudience } from '../push/message-audience';
import { buildQueueStatement } from '../push/push-queue';
import type { MessageDelivery } from './deliver-messages';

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

export interface InsertedMessage extends Omit<MessageDelivery, 'message'> {
  /** The message's index in the batch. */
  index: number;
  sequence: number;
  ttlSeconds: number | null;
  isSenderAccepted: boolean;
}

interface InsertOptions {
  deliveredByProcessId?: string;
  /** The only way to write to a conversation of type `assistant`. The caller checks access. */
  isAssistantConversation?: boolean;
}

const IS_BLOCKED_PAIR = buildBlockCondition(sql`member_ids[1]`, sql`member_ids[2]`);
const AUDIENCE = buildMessageAudience(sql`written.conversation_id`, sql`written.sender_id`);
const QUEUE_PUSHES = buildQueueStatement(
  'messageCreated',
  sql`SELECT id, array_remove(recipient_ids, sender_id) FROM written WHERE kind <> 'system'`,
);

/**
 * The one statement that creates messages. It locks their conversations, assigns sequences, inserts
 * the rows, queues their pushes and publishes the event. It returns no row for a message whose
 * sender has no access or whose id is in use, so one refusal does not fail the batch.
 */
export const INSERT_STATEMENT = sql`
  WITH locked AS MATERIALIZED (
    SELECT input.*, type, revision, default_ttl_seconds, member_ids, unaccepted_member_ids
    FROM json_to_recordset($1) AS input (
      index integer, id uuid, conversation_id uuid, sender_id uuid, kind text, body text,
      attachment_id uuid, system_event jsonb, reply_to_id uuid, is_forwarded boolean,
      requested_ttl_seconds integer, uses_default_ttl boolean
    )
    JOIN lock_conversations($2) AS conversation ON conversation.id = conversation_id
  ), accepted AS (
    SELECT *,
      sender_id <> ALL (unaccepted_member_ids) AS is_sender_accepted,
      type = 'direct' AND ${IS_BLOCKED_PAIR} AS is_sender_only,
      CASE WHEN uses_default_ttl THEN default_ttl_seconds ELSE requested_ttl_seconds END AS ttl_seconds,
      revision + row_number() OVER (PARTITION BY conversation_id ORDER BY index)::integer AS sequence
    FROM locked
    -- Unlike NOT EXISTS, a scalar subquery is never planned as a scan of the whole table per batch.
    WHERE CASE type WHEN 'assistant' THEN $3 ELSE NOT $3 AND sender_id = ANY (member_ids) END
      AND (SELECT id FROM messages WHERE id = locked.id) IS NULL
      AND (SELECT id FROM retired_message_ids WHERE id = locked.id) IS NULL
  ), inserted AS (
    INSERT INTO messages (
      id, conversation_id, sender_id, sequence, revision, kind, body, attachment_id, system_event,
      reply_to_id, is_forwarded, is_sender_only, ttl_seconds, created_at, expires_at
    )
    SELECT id, conversation_id, sender_id, sequence, sequence, kind, body, attachment_id, system_event,
      reply_to_id, is_forwarded, is_sender_only, ttl_seconds, $4::timestamptz,
      $4::timestamptz + make_interval(secs => ttl_seconds)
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
    pg_notify(${sql.lit(EVENT_CHANNEL)}, jsonb_set(
      $5, '{messageIds}', to_jsonb(ARRAY(SELECT id FROM written ORDER BY sequence))
    )::text)`;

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

/** Returns `$1` to `$5` of `INSERT_STATEMENT`. */
export function createInsertParameters(
  messages: NewMessage[],
  now: Date,
  { deliveredByProcessId, isAssistantConversation = false }: InsertOptions,
): unknown[] {
  const inputRows = messages.map(createInputRow);
  const conversationIds = messages.map((message) => message.conversationId);
  const event: ServerEvent = {
    type: 'messagesChanged',
    // The statement adds the ids of the messages that it writes.
    messageIds: [],
    isNew: true,
    deliveredByProcessId,
  };
  return [
    JSON.stringify(inputRows),
    conversationIds,
    isAssistantConversation,
    now,
    JSON.stringify(event),
  ];
}

/** Writes messages as part of a larger transaction. Other writes go through `MessageWriter`. */
export async function insertMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
  options: InsertOptions = {},
): Promise<InsertedMessage[]> {
  const query = CompiledQuery.raw(
    INSERT_STATEMENT.compile(transaction).sql,
    createInsertParameters(messages, now, options),
  );
  const { rows } = await transaction.executeQuery<InsertedMessage>(query);
  return rows;
}

export function insertAssistantMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
): Promise<InsertedMessage[]> {
  return insertMessages(transaction, messages, now, { isAssistantConversation: true });
}
