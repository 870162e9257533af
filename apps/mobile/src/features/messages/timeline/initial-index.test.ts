import { MAYA } from '../../conversations/conversation.fixtures';
import {
  createTimelineItems,
  createTimelineMessages,
  MAYA_CONVERSATION,
} from '../message.fixtures';
import { findInitialIndex } from './initial-index';
import { UNREAD_DIVIDER_KEY } from './timeline-items';

function createItems(bodies, initialUnreadRange = null) {
  const entries = bodies.map((body) => [MAYA, body]);
  const messages = createTimelineMessages(MAYA_CONVERSATION, entries);
  return createTimelineItems({ messages, initialUnreadRange, hasOlder: true });
}

it('opens two rows above a message', () => {
  const items = createItems(['One', 'Two', 'Three', 'Match']);

  expect(findInitialIndex(items, items[3].key)).toBe(1);
});

it('omits a preceding message that could fill the screen', () => {
  const items = createItems(['One', 'Line\n'.repeat(40), 'Three', 'Match']);

  expect(findInitialIndex(items, items[3].key)).toBe(2);
});

it('opens with the unread divider at the top', () => {
  const items = createItems(['One', 'Two', 'Three'], { firstSequence: 3, messageCount: 1 });

  expect(findInitialIndex(items, UNREAD_DIVIDER_KEY)).toBe(2);
});

it('returns undefined if no item has the key', () => {
  expect(findInitialIndex(createItems(['One']), UNREAD_DIVIDER_KEY)).toBeUndefined();
});
