import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { findBubble, renderConversation, typeMessage } from '../../../../test/render-conversation';
import { setAppState } from '../../../../test/set-app-state';
import { ALEX, createMessage, MAYA } from '../../conversations/conversation.fixtures';
import * as bubbleModule from '../bubble/MessageBubble';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const LATER_MESSAGE = createMessage(MAYA_CONVERSATION, MAYA, 'Still there', { sequence: 2 });

function createExpiringMessage() {
  const expiresAt = new Date(Date.now() + 300_000).toISOString();
  return createMessage(MAYA_CONVERSATION, MAYA, 'Secret', { ttlSeconds: 300, expiresAt });
}

/** Longer than the interval at which visible messages are marked as read. */
function waitForReadInterval() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 800)));
}

it('marks a message on screen as read', async () => {
  const { waitForCommand } = await renderConversation([HELLO]);

  await waitForCommand('conversation.read', { sequence: 1 });
});

it.each([
  ['the app is in the background', () => setAppState('background')],
  ['another screen covers the chat', () => fireEvent.press(screen.getByLabelText('Chat info'))],
])('does not mark a message as read while %s', async (_name, hideChat) => {
  const { listCommands, receiveMessage, waitForCommand } = await renderConversation([HELLO]);
  await waitForCommand('conversation.read');
  mockRoute('GET /v1/users/:id', () => MAYA);
  hideChat();

  receiveMessage(LATER_MESSAGE);
  await screen.findByLabelText(/^Maya Lind, Still there, [^,]+$/, { includeHiddenElements: true });
  await waitForReadInterval();

  expect(listCommands('conversation.read').at(-1)).toMatchObject({ sequence: 1 });
});

it('covers a message with a lifetime in the app switcher', async () => {
  await renderConversation([createExpiringMessage(), LATER_MESSAGE]);
  await findBubble('Secret');

  setAppState('inactive');

  expect(screen.getByText('Secret')).not.toBeVisible();
  expect(screen.getByText('Still there')).toBeVisible();
});

it('covers the reactions to a message with a lifetime in the app switcher', async () => {
  const reactions = [{ userId: ALEX.id, emoji: '😍' }];
  await renderConversation([{ ...createExpiringMessage(), reactions }]);
  await findBubble('Secret');

  setAppState('inactive');

  expect(screen.getByText('😍')).not.toBeVisible();
});

it('omits a message that expired in the background from the first frame after resuming', async () => {
  const { services } = await renderConversation([createExpiringMessage()]);
  await findBubble('Secret');
  act(() => services.network.setOnline(false));
  setAppState('background');
  const wallClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3600_000);

  setAppState('active');
  wallClock.mockRestore();

  expect(screen.queryByText('Secret')).not.toBeOnTheScreen();
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('renders only the new bubble for a keystroke and a new message', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
  const { receiveMessage } = await renderConversation([
    createMessage(MAYA_CONVERSATION, ALEX, 'Hi'),
  ]);
  await findBubble('Hi');
  renderBubble.mockClear();

  typeMessage('a');
  receiveMessage(LATER_MESSAGE);
  await findBubble('Still there');
  await waitForReadInterval();

  expect(renderBubble.mock.calls.map(([props]) => props.item.message.body)).toEqual([
    'Still there',
  ]);
});

it('opens a link', async () => {
  const { services } = await renderConversation([{ ...HELLO, body: 'See example.org' }]);

  fireEvent.press(await screen.findByRole('link', { name: 'example.org' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('https://example.org');
});
