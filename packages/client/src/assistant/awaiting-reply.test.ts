import { expect, it } from 'vitest';
import { isAwaitingReply } from './awaiting-reply';

const REPLY = { isOwn: false };

function createRequest(id: string, fields: object = {}) {
  return { id, isOwn: true, sequence: 1, deletedAt: null, status: 'sent', ...fields };
}

function createNotice(requestId: string) {
  return { isOwn: false, systemEvent: { type: 'assistant_failed', requestId } };
}

it.each([
  ['an accepted request', [createRequest('a')]],
  [
    'a second request after the first is answered',
    [createRequest('a', { status: 'read' }), createRequest('b'), REPLY],
  ],
  [
    'a second request after the first has failed',
    [createRequest('a'), createRequest('b'), createNotice('a')],
  ],
])('waits for %s', (_name, messages) => {
  expect(isAwaitingReply(messages)).toBe(true);
});

it.each([
  ['an empty conversation', []],
  ['an unsent request', [createRequest('a', { sequence: null, status: 'sending' })]],
  ['an answered request', [createRequest('a', { status: 'read' }), REPLY]],
  ['a failed request', [createRequest('a'), createNotice('a')]],
  ['a deleted request', [createRequest('a', { deletedAt: '2026-05-01T12:00:00.000Z' })]],
])('does not wait for %s', (_name, messages) => {
  expect(isAwaitingReply(messages)).toBe(false);
});
