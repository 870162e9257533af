import { expect, it } from 'vitest';
import { getNotificationText } from './push-text';

const MESSAGE = { kind: 'text', body: 'Hello', ttlSeconds: null, deletedAt: null };

it.each([
  [{}, 'Hello'],
  [{ kind: 'image', body: null }, 'Photo'],
  [{ kind: 'voice', body: null }, 'Voice message'],
  [{ kind: 'image', body: null, ttlSeconds: 30 }, 'New message'],
  [{ body: null, deletedAt: '2026-05-01T10:00:00.000Z' }, 'Message deleted'],
])('describes a message with %j as "%s"', (fields, expectedText) => {
  expect(getNotificationText({ ...MESSAGE, ...fields }, true)).toBe(expectedText);
});

it('truncates a long body without splitting a surrogate pair', () => {
  const body = `a${'😀'.repeat(200)}`;

  expect(getNotificationText({ ...MESSAGE, body }, true)).toBe(`a${'😀'.repeat(149)}…`);
});
