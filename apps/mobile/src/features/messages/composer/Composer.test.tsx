import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  findBubble,
  markDeleted,
  renderConversation,
  selectAction,
  typeMessage,
} from '../../../../test/render-conversation';
import { ALEX, createMessage, MAYA } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');
const OWN_MESSAGE = createMessage(MAYA_CONVERSATION, ALEX, 'At five');

it('sends the trimmed text, and empties the input at once', async () => {
  const { waitForCommand } = await renderConversation([HELLO]);
  typeMessage('  On my way \n');

  fireEvent.press(screen.getByLabelText('Send'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await waitForCommand('message.send', { body: 'On my way' });
  expect(await screen.findAllByRole('article', { name: /On my way/ })).toHaveLength(1);
});

it('reports typing', async () => {
  const { waitForCommand } = await renderConversation([HELLO]);

  typeMessage('O');

  await waitForCommand('conversation.typing');
});

it('refuses text past the limit and keeps it', async () => {
  const text = '👍'.repeat(10_003);
  await renderConversation([HELLO]);

  typeMessage(text);

  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 10,000 characters. Remove 3.');
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

it('restores a draft that was typed just before leaving', async () => {
  await renderConversation([HELLO]);
  typeMessage('Half a thought');

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('button', { name: /^Maya Lind/ }));

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('shows why a message was refused, and sends it again on Retry', async () => {
  const { services, listCommands } = await renderConversation([OWN_MESSAGE]);
  services.network.answerCommand = ({ type }) =>
    type === 'message.send' ? { type: 'error', code: 'forbidden', message: '' } : { type: 'ack' };
  typeMessage('Anyone?');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText("You can't send messages to this chat.");

  fireEvent.press(screen.getByLabelText('Retry'));

  await waitFor(() => expect(listCommands('message.send')).toHaveLength(2));
});

it.each([
  [55, 0],
  [56, 1],
])(
  'a swipe of %i points starts %i replies, each with a haptic',
  async (distance, expectedCount) => {
    const { services } = await renderConversation([HELLO]);
    await findBubble('Hello');

    await act(async () =>
      fireGestureHandler(getByGestureTestId(`swipe:${HELLO.id}`), [
        { translationX: 0 },
        { translationX: -20 },
        { translationX: -distance },
      ]),
    );

    expect(screen.queryAllByText('Reply to Maya Lind')).toHaveLength(expectedCount);
    expect(services.haptics.playEffect).toHaveBeenCalledTimes(expectedCount);
  },
);

it('sends a reply', async () => {
  const { waitForCommand } = await renderConversation([HELLO]);
  await selectAction('Hello', 'Reply');
  typeMessage('Hi');

  fireEvent.press(screen.getByLabelText('Send'));

  await waitForCommand('message.send', { body: 'Hi', replyToId: HELLO.id });
  await waitFor(() => expect(screen.queryByLabelText('Cancel reply')).not.toBeOnTheScreen());
});

it('saves an edit, and returns to the draft', async () => {
  const { waitForCommand } = await renderConversation([OWN_MESSAGE]);
  typeMessage('Half a thought');
  await selectAction('At five', 'Edit');

  fireEvent.changeText(screen.getByDisplayValue('At five'), 'At six');
  fireEvent.press(screen.getByLabelText('Save'));

  await waitForCommand('message.edit', { messageId: OWN_MESSAGE.id, body: 'At six' });
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('ends an edit when another device deletes the message', async () => {
  const { receiveMessage } = await renderConversation([OWN_MESSAGE]);
  await selectAction('At five', 'Edit');

  receiveMessage(markDeleted(OWN_MESSAGE));

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

it('asks before leaving discards an edit', async () => {
  await renderConversation([OWN_MESSAGE]);
  await selectAction('At five', 'Edit');
  typeMessage('At six');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
