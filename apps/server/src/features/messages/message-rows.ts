import type { Attachment, Message } from '@all-one/protocol';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { ATTACHMENT_JSON } from '../attachments/attachment-service';

type MessageRow = Selectable<Tables['messages']> & { attachment: Attachment | null };
export type MessageQuery = SelectQueryBuilder<Tables, 'messages', MessageRow>;

/** Selects messages with their attachments, without any access check. */
export function selectMessages(database: Database): MessageQuery {
  return database
    .selectFrom('messages')
    .selectAll('messages')
    .select((builder) =>
      builder
        .selectFrom('attachments')
        .select(ATTACHMENT_JSON)
        .whereRef('attachments.id', '=', 'messages.attachmentId')
        .as('attachment'),
    );
}

export function convertMessageRow(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    sequence: row.sequence,
    revision: row.revision,
    kind: row.kind,
    body: row.body,
    attachment: row.attachment,
    systemEvent: row.systemEvent,
    replyToId: row.replyToId,
    isForwarded: row.isForwarded,
    reactions: row.reactions,
    ttlSeconds: row.ttlSeconds,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    editedAt: row.editedAt?.toISOString() ?? null,
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}
