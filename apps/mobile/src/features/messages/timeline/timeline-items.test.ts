import { ALEX, getPastTimestamp, MAYA } from '../../conversations/conversation.fixtures';
import {
  createTimelineItems,
  createTimelineMessages,
  MAYA_CONVERSATION,
} from '../message.fixtures';

function buildItems(entries, source = {}) {
  return createTimelineItems({
    messages: createTimelineMessages(MAYA_CONVERSATION, entries),
    ...source,
  });
}

function listTypes(entries, source = {}) {
  return buildItems(entries, source).map((item) => item.type);
}

it.each([
  ['the same sender 5 minutes apart', MAYA, 5, true],
  ['the same sender 6 minutes apart', MAYA, 6, false],
  ['two senders', ALEX, 1, false],
])('decides the grouping of messages from %s', (_name, sender, minuteCount, expected) => {
  const [, first, second] = buildItems([
    [MAYA, 'One', { createdAt: getPastTimestamp(minuteCount) }],
    [sender, 'Two', { createdAt: getPastTimestamp(0) }],
  ]);

  expect([first.isGroupedWithNext, second.isGroupedWithPrevious]).toEqual([expected, expected]);
});

it('starts each day with a date', () => {
  const types = listTypes([
    [MAYA, 'One', { createdAt: getPastTimestamp(24 * 60) }],
    [MAYA, 'Two'],
    [MAYA, 'Three'],
  ]);

  expect(types).toEqual(['date', 'message', 'date', 'message', 'message']);
});

it('omits the first date while older messages remain', () => {
  expect(listTypes([[MAYA, 'One']], { hasOlder: true })).toEqual(['message']);
});

it('keeps the unread divider when the first unread message has expired', () => {
  const types = listTypes(
    [
      [MAYA, 'Read'],
      [MAYA, 'Unread', { sequence: 3 }],
    ],
    { initialUnreadRange: { firstSequence: 2, messageCount: 2 } },
  );

  expect(types).toEqual(['date', 'message', 'unread', 'message']);
});

it('omits a deleted system message', () => {
  expect(listTypes([[MAYA, null, { kind: 'system', deletedAt: getPastTimestamp(0) }]])).toEqual([]);
});
