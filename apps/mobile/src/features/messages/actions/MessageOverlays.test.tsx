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
  const { waitForCommand } = await renderConversation([
    { ...HELLO, reactions: [{ userId: ALEX.id, emoji: '👍' }] },
  ]);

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
