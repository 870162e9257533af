import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findBubble,
  markDeleted,
  openMenu,
  renderConversation,
  selectAction,
  typeMessage,
} from '../../../../test/render-conversation';
import { ALEX, createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const LIKED_MESSAGE = { ...HELLO, reactions: [{ userId: ALEX.id, emoji: '👍' }] };

it('copies the text', async () => {
  const { services } = await renderConversation([HELLO]);

  await selectAction('Hello', 'Copy');

  expect(await screen.findByText('Message copied')).toBeOnTheScreen();
  expect(services.clipboard.copyText).toHaveBeenCalledWith('Hello');
});

it('adds a quick reaction before the server answers', async () => {
  await renderConversation([HELLO]);
  await openMenu('Hello');

  fireEvent.press(screen.getByText('👍'));

  expect(await screen.findByLabelText('👍, 1 reaction')).toBeChecked();
});

it("removes the user's reaction when its pill is pressed", async () => {
  const { waitForCommand } = await renderConversation([LIKED_MESSAGE]);

  fireEvent.press(await screen.findByLabelText('👍, 1 reaction'));

  await waitForCommand('message.react', { emoji: null });
});

it('cancels an unsent message', async () => {
  const { services } = await renderConversation([HELLO]);
  act(() => services.network.setOnline(false));
  typeMessage('Never mind');
  fireEvent.press(screen.getByLabelText('Send'));

  await selectAction('Never mind', 'Cancel sending');
  fireEvent.press(screen.getByLabelText('Discard'));

  await waitFor(() => expect(screen.getAllByRole('article').length).toBe(1));
});

it('closes the menu when its message is deleted', async () => {
  const { receiveMessage } = await renderConversation([HELLO]);
  await openMenu('Hello');

  receiveMessage(markDeleted(HELLO));

  await waitFor(() => expect(screen.queryByLabelText('Message actions')).not.toBeOnTheScreen());
});

it('offers an action to a screen reader', async () => {
  await renderConversation([HELLO]);

  fireEvent(await findBubble('Hello'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Info' },
  });

  expect(await screen.findByText('Message info')).toBeOnTheScreen();
});

it.each([
  ['a bubble', /^Maya Lind, Hello/, 'Message actions'],
  ['a reaction', '👍, 1 reaction', 'Message info'],
])('opens an overlay with a haptic on a long press of %s', async (_name, label, overlayLabel) => {
  const { services } = await renderConversation([LIKED_MESSAGE]);

  fireEvent(await screen.findByLabelText(label), 'longPress');

  expect(await screen.findByLabelText(overlayLabel)).toBeOnTheScreen();
  expect(services.haptics.playEffect.mock.calls).toEqual([['impact']]);
});

it('shows the whole of a collapsed text on Read more', async () => {
  await renderConversation([{ ...HELLO, body: `${'Item\n'.repeat(40)}\nThat is all` }]);

  fireEvent.press(await screen.findByText('Read more'));

  expect(await screen.findByText('That is all')).toBeOnTheScreen();
});
