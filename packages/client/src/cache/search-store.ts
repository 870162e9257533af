import { countCodePoints, type Message } from '@all-one/protocol';
import type { Sql } from './cache';
import { parseMessageRow } from './message-store';

export const MAX_SEARCH_RESULT_COUNT = 50;
/** The number of newest messages that a search scans before it uses the trigram index. */
export const RECENT_MESSAGE_COUNT = 5000;
const TRIGRAM_LENGTH = 3;
/** A short term with more occurrences is found sooner by a scan than through the index. */
const MAX_SHORT_TERM_OCCURRENCE_COUNT = 2000;
const MAX_CODE_POINT = '\u{10ffff}';
const EARLIEST_TIMESTAMP = '';

type MessageRows = Promise<{ json: string }[]>;

function hasTrigram(term: string): boolean {
  return countCodePoints(term) >= TRIGRAM_LENGTH;
}

/** Inside double quotes, FTS5 reads operators and punctuation as plain text. */
function quoteSearchTerm(term: string): string {
  return `"${term.replaceAll('"', '""')}"`;
}

async function getRecentStartTimestamp(sql: Sql): Promise<string> {
  const [row] = await sql<{ createdAt: string }>`
    SELECT created_at AS createdAt FROM messages
    ORDER BY created_at DESC LIMIT 1 OFFSET ${RECENT_MESSAGE_COUNT - 1}`;
  return row?.createdAt ?? EARLIEST_TIMESTAMP;
}

/** Reads from the newest message until it has enough. The first two `instr` avoid most subqueries. */
function scanMessages(sql: Sql, terms: string[], startTimestamp: string): MessageRows {
  return sql`
    SELECT json FROM messages
    WHERE created_at >= ${startTimestamp}
      AND instr(search_text, ${terms[0] ?? ''}) AND instr(search_text, ${terms.at(-1) ?? ''})
      AND NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(terms)}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

/** Reads every match, because the index is not in time order. One term must have a trigram. */
function queryTrigramIndex(sql: Sql, terms: string[]): MessageRows {
  const indexQuery = terms.filter(hasTrigram).map(quoteSearchTerm).join(' ');
  const shortTerms = terms.filter((term) => !hasTrigram(term));
  return sql`
    SELECT json FROM messages
    WHERE row_id IN (SELECT rowid FROM message_search(${indexQuery}))
      AND NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(shortTerms)}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

async function isRareShortTerm(sql: Sql, term: string): Promise<boolean> {
  const rows = await sql`
    SELECT 1 FROM message_trigrams WHERE term BETWEEN ${term} AND ${term + MAX_CODE_POINT}
    LIMIT 1 OFFSET ${MAX_SHORT_TERM_OCCURRENCE_COUNT}`;
  return rows.length === 0;
}

/** Reads every message with a trigram that starts with `prefix`, which is one of `terms`. */
function queryTrigramPrefix(sql: Sql, terms: string[], prefix: string): MessageRows {
  return sql`
    SELECT json FROM messages
    WHERE row_id IN (
        SELECT doc FROM message_trigrams WHERE term BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT}
      )
      AND NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(terms)}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

/** A scan is fast for frequent terms, and the index is fast for rare ones. */
async function selectMatchingRows(sql: Sql, terms: string[]): MessageRows {
  const recentRows = await scanMessages(sql, terms, await getRecentStartTimestamp(sql));
  if (recentRows.length === MAX_SEARCH_RESULT_COUNT) return recentRows;
  if (terms.some(hasTrigram)) return queryTrigramIndex(sql, terms);
  for (const term of terms) {
    if (await isRareShortTerm(sql, term)) return queryTrigramPrefix(sql, terms, term);
  }
  return scanMessages(sql, terms, EARLIEST_TIMESTAMP);
}

/** Returns the newest messages whose search text contains all `terms`, newest first. */
export async function listMatchingMessages(sql: Sql, terms: string[]): Promise<Message[]> {
  return (await selectMatchingRows(sql, terms)).map(parseMessageRow);
}
