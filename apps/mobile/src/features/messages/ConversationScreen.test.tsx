import { act, screen } from '@testing-library/react-native';
import { renderConversation } from '../../../test/render-conversation';
import { createMessage, MAYA, OMAR, TRAIL_CREW } from '../conversations/conversation.fixtures';

const conversationId = TRAIL_CREW.id;

function renderGroup() {
  return renderConversation([createMessage(TRAIL_CREW, MAYA, 'Hello')], {
    conversations: [TRAIL_CREW],
  });
}

it.each([
  ['5 members, 3 online', { type: 'presence.changed', onlineUserIds: [MAYA.id, OMAR.id] }],
  ['Omar is typing…', { type: 'conversation.typing', userId: OMAR.id }],
])('shows "%s" in the header', async (expected, frame) => {
  const { services, waitForCommand } = await renderGroup();
  await waitForCommand('conversation.read');

  act(() => services.network.emitFrame({ ...frame, conversationId }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('replaces the messages with a notice when the user is removed', async () => {
  const { account, services } = await renderGroup();
  account.conversations = [];

  act(() => services.network.emitFrame({ type: 'conversation.changed', conversationId }));

  expect(await screen.findByText("You're no longer a member")).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
});
