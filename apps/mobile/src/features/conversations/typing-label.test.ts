import { createDirectConversation, JONAS, MAYA, OMAR, TRAIL_CREW } from './conversation.fixtures';
import { getTypingLabel } from './typing-label';

const DIRECT_CONVERSATION = createDirectConversation(MAYA);

it.each([
  ['typing…', DIRECT_CONVERSATION, [MAYA]],
  ['Maya is typing…', TRAIL_CREW, [MAYA]],
  ['Maya and Jonas are typing…', TRAIL_CREW, [MAYA, JONAS]],
  ['3 people are typing…', TRAIL_CREW, [MAYA, JONAS, OMAR]],
])('returns "%s"', (expected, conversation, users) => {
  const typists = users.map((user) => ({ conversationId: conversation.id, userId: user.id }));

  expect(getTypingLabel(conversation, typists)).toBe(expected);
});

it('ignores a member who types in another conversation', () => {
  const typists = [{ conversationId: DIRECT_CONVERSATION.id, userId: MAYA.id }];

  expect(getTypingLabel(TRAIL_CREW, typists)).toBeNull();
});
