import { countCodePoints, type Message } from '@all-one/protocol';
import type { Sql } from './cache';
import { parseMessageRow } from './message-store';

export const MAX_SEARCH_RESULT_COUNT = 50;
/** The number of newest messages that a search scans before it uses the trigram index. */
export const RECENT_MESSAGE_COUNT = 5000;
const TRIGRAM_LENGTH = 3;
const EARLIEST_TIMESTAMP = '';

type MessageRows = Promise<{ json: string }[]>;

function isIndexedTerm(term: string): boolean {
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

/** Reads from the newest message until it has enough. The first `instr` spares most subqueries. */
function scanMessages(sql: Sql, terms: string[], startTimestamp: string): MessageRows {
  return sql`
    SELECT json FROM messages
    WHERE created_at >= ${startTimestamp} AND instr(search_text, ${terms[0] ?? null})
      AND NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(terms)}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

/** Reads every match, because the index is not in time order. Requires an indexed term. */
function queryTrigramIndex(sql: Sql, terms: string[]): MessageRows {
  const indexQuery = terms.filter(isIndexedTerm).map(quoteSearchTerm).join(' ');
  const shortTerms = terms.filter((term) => !isIndexedTerm(term));
  return sql`
    SELECT json FROM messages
    WHERE row_id IN (SELECT rowid FROM message_search(${indexQuery}))
      AND NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(shortTerms)}) WHERE NOT instr(search_text, value))
    ORDER BY created_at DESC LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

/** A scan is fast for frequent terms, and the index is fast for rare ones. */
async function selectMatchingRows(sql: Sql, terms: string[]): MessageRows {
  if (!terms.some(isIndexedTerm)) return scanMessages(sql, terms, EARLIEST_TIMESTAMP);
  const recentRows = await scanMessages(sql, terms, await getRecentStartTimestamp(sql));
  return recentRows.length === MAX_SEARCH_RESULT_COUNT ? recentRows : queryTrigramIndex(sql, terms);
}

/** Returns the newest messages whose search text contains all `terms`, newest first. */
export async function listMatchingMessages(sql: Sql, terms: string[]): Promise<Message[]> {
  return (await selectMatchingRows(sql, terms)).map(parseMessageRow);
}
