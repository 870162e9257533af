import { createLocalMessage, MAYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { isLargeEmojiMessage } from './large-emoji';

it.each([
  [{ body: '👍' }, true],
  [{ body: '👨‍👩‍👧‍👦 🇫🇮 👍🏽' }, true],
  [{ body: '👍👍👍👍' }, false],
  [{ body: 'k👍' }, false],
  [{ body: '12' }, false],
  [{ body: '👍', isForwarded: true }, false],
  [{ body: '👍', kind: 'image' }, false],
])('for %j returns %s', (overrides, expected) => {
  expect(isLargeEmojiMessage(createLocalMessage(TRAIL_CREW, MAYA, null, overrides))).toBe(expected);
});
