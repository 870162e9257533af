import type { Sql } from '../cache/cache';
import { findCachedConversation } from '../cache/conversation-store';
import { findSequenceAfter, findSequenceBefore, type SequenceRange } from '../cache/message-store';

/** The number of messages by which a timeline's range grows. */
export const TIMELINE_PAGE_SIZE = 50;

/** Returns the start of the page before `sequence`, within the history that has no gaps. */
export async function getPageStartSequence(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<number> {
  const cached = await findCachedConversation(sql, conversationId);
  const pageStart = await findSequenceBefore(sql, conversationId, sequence, TIMELINE_PAGE_SIZE);
  return Math.max(pageStart ?? 0, cached?.oldestLoadedSequence ?? 0);
}

/** Returns the end of the page after `sequence`, or null if that page has the newest message. */
export async function findPageEndSequence(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<number | null> {
  const nextPageStart = await findSequenceAfter(
    sql,
    conversationId,
    sequence,
    TIMELINE_PAGE_SIZE + 1,
  );
  return nextPageStart === null ? null : nextPageStart - 1;
}

/** Returns one page on each side of `sequence`, or the newest page if it is omitted. */
export async function getRangeAround(
  sql: Sql,
  conversationId: string,
  sequence = Number.MAX_SAFE_INTEGER,
): Promise<SequenceRange> {
  return {
    fromSequence: await getPageStartSequence(sql, conversationId, sequence),
    toSequence: await findPageEndSequence(sql, conversationId, sequence),
  };
}
