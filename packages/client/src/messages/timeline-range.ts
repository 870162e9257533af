import type { Sql } from '../cache/cache';
import { findCachedConversation } from '../cache/conversation-store';
import { findSequenceAfter, findSequenceBefore, type SequenceRange } from '../cache/message-store';

/** The number of messages by which a timeline's range grows. */
export const TIMELINE_PAGE_SIZE = 50;
/** Every change reads the whole range again, so paging back keeps it within this many messages. */
export const MAX_TIMELINE_LENGTH = 6 * TIMELINE_PAGE_SIZE;

/** Returns the start of the page before `sequence`, within the history that has no gaps. */
export async function getPageStart(
  sql: Sql,
  conversationId: string,
  sequence: number,
): Promise<number> {
  const cached = await findCachedConversation(sql, conversationId);
  const pageStart = await findSequenceBefore(sql, conversationId, sequence, TIMELINE_PAGE_SIZE);
  return Math.max(pageStart ?? 0, cached?.oldestLoadedSequence ?? 0);
}

/** Returns the end of `messageCount` messages after `sequence`, or null if they include the newest. */
export async function findPageEnd(
  sql: Sql,
  conversationId: string,
  sequence: number,
  messageCount = TIMELINE_PAGE_SIZE,
): Promise<number | null> {
  const nextPageStart = await findSequenceAfter(sql, conversationId, sequence, messageCount + 1);
  return nextPageStart === null ? null : nextPageStart - 1;
}

/** Adds the page before `range`, and drops the newest messages beyond `MAX_TIMELINE_LENGTH`. */
export async function extendRangeBack(
  sql: Sql,
  conversationId: string,
  range: SequenceRange,
): Promise<SequenceRange> {
  const fromSequence = await getPageStart(sql, conversationId, range.fromSequence);
  const maxSequence = await findPageEnd(sql, conversationId, fromSequence - 1, MAX_TIMELINE_LENGTH);
  if (maxSequence === null) return { ...range, fromSequence };
  return { fromSequence, toSequence: Math.min(maxSequence, range.toSequence ?? Infinity) };
}

/** Returns one page on each side of `sequence`, or the newest page if it is omitted. */
export async function getRangeAround(
  sql: Sql,
  conversationId: string,
  sequence = Number.MAX_SAFE_INTEGER,
): Promise<SequenceRange> {
  return {
    fromSequence: await getPageStart(sql, conversationId, sequence),
    toSequence: await findPageEnd(sql, conversationId, sequence),
  };
}
