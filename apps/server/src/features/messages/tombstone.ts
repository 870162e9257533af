import type { Updateable } from 'kysely';
import type { Tables } from '../../infrastructure/database/tables';

/** The column values that leave nothing of a message's content. */
export function getTombstoneValues(now: Date): Updateable<Tables['messages']> {
  return {
    body: null,
    attachmentId: null,
    systemEvent: null,
    replyToId: null,
    isForwarded: false,
    reactions: '[]',
    editedAt: null,
    deletedAt: now,
  };
}
