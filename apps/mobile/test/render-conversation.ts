import type { Message } from '@all-one/protocol';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { getConversationTitle } from '../src/features/conversations/conversation-title';
import { MAYA_CONVERSATION } from '../src/features/messages/message.fixtures';
import { TEST_USER, type AccountData } from './mock-account';
import { renderSignedInApp } from './render-app';

beforeEach(() => {
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((callback) => callback(0, 0, 200, 38, 12, 400));
});

/** Launches the app, and opens the first of `conversations`. Sent commands stay unanswered. */
export async function renderConversation(messages: Message[], accountData: AccountData = {}) {
  const { conversations = [MAYA_CONVERSATION] } = accountData;
  const { account, services } = await renderSignedInApp({
    ...accountData,
    conversations,
    messages,
  });
  const { network } = services;
  const title = getConversationTitle(conversations[0], TEST_USER.id);
  network.answerCommand = ({ type }) => (type.startsWith('message.') ? null : { type: 'ack' });
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${title}`) }));
  await screen.findByTestId('timeline');

  const listCommands = (type: string) =>
    network.commands.filter((command) => command.type === type);
  return {
    account,
    services,
    listCommands,
    waitForCommand: (type: string, fields: object = {}) =>
      waitFor(() => expect(listCommands(type)).toContainEqual(expect.objectContaining(fields))),
    receiveMessage: (message: Message) =>
      act(() => network.emitFrame({ type: 'message.changed', message })),
  };
}

export function findBubble(text: string) {
  return screen.findByRole('article', { name: new RegExp(`, ${text}, `) });
}

export async function openMenu(text: string) {
  fireEvent(await findBubble(text), 'longPress');
  await screen.findAllByRole('menuitem');
}

export async function selectAction(text: string, action: string) {
  await openMenu(text);
  await fireEventAsync.press(screen.getByRole('menuitem', { name: action }));
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

/** Returns `message` as the tombstone that the server sends for it, with the next revision. */
export function markDeleted(message: Message): Message {
  const deletedAt = new Date().toISOString();
  return { ...message, body: null, attachment: null, deletedAt, revision: message.revision + 1 };
}
