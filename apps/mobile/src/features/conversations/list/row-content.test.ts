import {
  ALEX,
  createDirectConversation,
  createLocalMessage,
  createSummary,
  MAYA,
  TRAIL_CREW,
} from '../conversation.fixtures';
import { formatPreview } from '../preview/preview';
import { PREVIEW_OPTIONS } from '../preview/preview.fixtures';
import { getRowContent } from './row-content';

function getContent({
  conversation = createDirectConversation(MAYA),
  sender = MAYA,
  message = {},
  ...summaryFields
}) {
  const lastMessage = createLocalMessage(conversation, sender, 'Hello', message);
  return getRowContent(
    createSummary(conversation, { lastMessage, ...summaryFields }),
    null,
    PREVIEW_OPTIONS,
  );
}

it.each([
  ["a peer's message", {}, 'Hello'],
  ['an own message', { sender: ALEX }, 'You: Hello'],
  ["a group member's message", { conversation: TRAIL_CREW }, 'Maya: Hello'],
  ['a draft', { draft: '\nAbout\nSaturday' }, 'Draft: About Saturday'],
  ['an unread message over a draft', { draft: 'About Saturday', unreadCount: 1 }, 'Hello'],
  ['a conversation whose messages expired', { lastMessage: null }, 'No messages'],
])('previews %s', (_title, options, expected) => {
  expect(formatPreview(getContent(options).preview)).toBe(expected);
});

it.each([
  ['read', 'an own read message', { sender: ALEX, message: { status: 'read' } }],
  [
    'failed',
    'a failed message under a draft',
    { sender: ALEX, draft: 'Hi', message: { status: 'failed' } },
  ],
  [null, 'a sent message under a draft', { sender: ALEX, draft: 'Hi' }],
  [null, "a peer's message", {}],
  [null, 'an own system message', { sender: ALEX, message: { kind: 'system' } }],
])('has status=%s for %s', (expected, _title, options) => {
  expect(getContent(options).status).toBe(expected);
});
