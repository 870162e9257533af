import { type Expression, type RawBuilder, sql } from 'kysely';

/** A member, as values or as references to columns. */
interface Viewer {
  userId: string | Expression<string>;
  historyStartSequence: number | Expression<number>;
}

/** The viewer of a query that joins `memberships`. */
export const JOINED_VIEWER: Viewer = {
  userId: sql.ref('memberships.userId'),
  historyStartSequence: sql.ref('memberships.historyStartSequence'),
};

/** Whether a member may see a row of `messages`. Serves events, pages, quotes and attachments. */
export function buildVisibilityCondition(viewer: Viewer, now: Date): RawBuilder<boolean> {
  return sql`
    messages.sequence > ${viewer.historyStartSequence}
    AND (NOT messages.is_sender_only OR messages.sender_id = ${viewer.userId})
    AND (messages.expires_at IS NULL OR messages.expires_at > ${now})`;
}
