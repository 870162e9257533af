import { createReleasedStore } from '@all-one/test-support/released-cache';
import { expect, it } from 'vitest';
import { Cache } from './cache';
import { findCachedConversation, listServerHashes } from './conversation-store';
import {
  listMatchingMessages,
  MAX_SEARCH_RESULT_COUNT,
  RECENT_MESSAGE_COUNT,
} from './search-store';
import { listUnreadRanges } from './unread-store';

const CONVERSATION = { id: 'conversation', historyStartSequence: 0 };
const READ_SEQUENCE = 100;

/** Newest first, which is the order in which a device loads history. */
const MESSAGES = Array.from({ length: RECENT_MESSAGE_COUNT + 1000 }, (_, index) => ({
  id: `message-${index}`,
  senderId: 'peer',
  kind: 'text',
  sequence: index + 1,
  body: `${index < 100 ? 'early' : 'later'} #${index}.`,
  createdAt: new Date(index).toISOString(),
})).reverse();

async function openReleasedCache() {
  const sqlite = await createReleasedStore();
  sqlite.queryRows(
    `INSERT INTO conversations (id, json, read_sequence, draft) VALUES (?, ?, ?, 'Draft')`,
    [CONVERSATION.id, JSON.stringify(CONVERSATION), READ_SEQUENCE],
  );
  sqlite.queryRows(
    `INSERT INTO messages (id, conversation_id, search_text, json)
    SELECT value ->> 'id', ?, value ->> 'body', value FROM json_each(?)`,
    [CONVERSATION.id, JSON.stringify(MESSAGES)],
  );
  return Cache.open(sqlite);
}

const { sql } = await openReleasedCache();

it('keeps a conversation and its local state', async () => {
  expect(await findCachedConversation(sql, CONVERSATION.id)).toMatchObject({
    conversation: CONVERSATION,
    readSequence: READ_SEQUENCE,
    draft: 'Draft',
  });
});

it('has no hash, so that the next snapshot holds every conversation', async () => {
  expect(await listServerHashes(sql)).toEqual([]);
});

it('counts the unread messages', async () => {
  const ranges = await listUnreadRanges(sql, [CONVERSATION.id], 'user', new Date().toISOString());

  expect(ranges).toMatchObject([
    { firstSequence: READ_SEQUENCE + 1, messageCount: MESSAGES.length - READ_SEQUENCE },
  ]);
});

it.each([
  ['a frequent term', ['later']],
  ['a term that only old messages have', ['early']],
  ['a rare term in old and recent messages', ['777.']],
  ['a frequent and a rare term', ['later', '777.']],
  ['an indexed and a short term', ['early', '7.']],
  ['a short term that only the oldest message has', ['#0']],
  ['two short terms', ['#9', '9.']],
  ['a rare short term that ends the text', ['0.', '#0']],
  ['a frequent and a rare short term', ['#', 'ly']],
  ['a single character that only old messages have', ['y']],
  ['a rare combination of frequent short terms', ['1', '2', '3', '4']],
])('finds the newest matches of %s', async (_name, terms) => {
  const expected = MESSAGES.filter(({ body }) => terms.every((term) => body.includes(term)));

  expect(await listMatchingMessages(sql, terms)).toEqual(
    expected.slice(0, MAX_SEARCH_RESULT_COUNT),
  );
});
