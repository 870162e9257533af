import { fireEvent, screen } from '@testing-library/react-native';
import {
  markDeleted,
  renderConversation,
  selectAction,
} from '../../../../test/render-conversation';
import { createMessage, FAMILY, MAYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');

async function renderPicker(blockedUsers = []) {
  const conversations = [MAYA_CONVERSATION, TRAIL_CREW, FAMILY];
  const result = await renderConversation([HELLO], { conversations, blockedUsers });
  await selectAction('Hello', 'Forward');
  await screen.findByText('Family');
  return result;
}

it('forwards to conversations that were selected across searches', async () => {
  const { waitForCommand } = await renderPicker();
  fireEvent.press(screen.getByText('Family'));
  fireEvent.changeText(screen.getByLabelText('Search chats'), ' TRAIL ');
  fireEvent.press(await screen.findByText('Trail crew'));

  fireEvent.press(screen.getByLabelText('Forward'));

  await waitForCommand('message.forward', { conversationId: FAMILY.id });
  await waitForCommand('message.forward', { conversationId: TRAIL_CREW.id });
});

it('shows the message to forward', async () => {
  await renderPicker();

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('omits the conversation with a blocked user', async () => {
  await renderPicker([MAYA]);

  expect(screen.queryByRole('checkbox', { name: 'Maya Lind' })).not.toBeOnTheScreen();
});

it('closes when the message is deleted', async () => {
  const { receiveMessage } = await renderPicker();

  receiveMessage(markDeleted(HELLO));

  expect(await screen.findByText('This message was deleted.')).toBeOnTheScreen();
  expect(screen.queryByText('Forward to')).not.toBeOnTheScreen();
});
