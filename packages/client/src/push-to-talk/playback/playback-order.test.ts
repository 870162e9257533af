import { expect, it } from 'vitest';
import { selectNextVoiceMessage } from './playback-order';

const VOICE = { kind: 'voice', voice: { isOnMediaServer: false } };
const DELETED = { kind: 'voice', voice: null, deletedAt: '2026-05-01T12:00:00.000Z' };

it.each([
  ['continues with the next voice message', [VOICE], VOICE],
  ['continues past system and deleted messages', [{ kind: 'system' }, DELETED, VOICE], VOICE],
  ['stops at a text', [{ kind: 'text' }, VOICE], null],
  [
    'stops at a transmission that has not arrived',
    [{ kind: 'voice', voice: { isOnMediaServer: true } }],
    null,
  ],
  ['stops at the end', [], null],
])('%s', (_title, followingMessages, expected) => {
  expect(selectNextVoiceMessage(followingMessages)).toBe(expected);
});
