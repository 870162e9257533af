import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import {
  ALEX,
  createDirectConversation,
  createMessage,
  MAYA,
  TRAIL_CREW,
} from '../conversation.fixtures';

async function renderRow(conversation = createDirectConversation(MAYA)) {
  const messages = [createMessage(conversation, MAYA, 'Hello')];
  const app = await renderSignedInApp({ conversations: [conversation], messages });
  mockRoute(
    'PATCH /v1/conversations/:id/membership',
    ({ body }) => void Object.assign(conversation, body),
  );
  return { ...app, conversation, row: await screen.findByLabelText(/1 unread, .*Hello/) };
}

async function selectAction(row, label) {
  fireEvent(row, 'longPress');
  await pressButton(label);
}

it.each([
  ['Pin', /^Maya Lind.*Pinned/],
  ['Mute', /^Maya Lind.*Muted/],
  ['Mark as read', /^Maya Lind, Hello/],
])('applies "%s" to the row', async (actionLabel, expectedLabel) => {
  const { row } = await renderRow();

  await selectAction(row, actionLabel);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('offers the same actions to a screen reader', async () => {
  const { row } = await renderRow();
  const action = row.props.accessibilityActions.find(({ label }) => label === 'Delete chat');

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(await screen.findByText('Delete this chat?')).toBeOnTheScreen();
});

it('reports that pinning failed offline', async () => {
  const { row, services } = await renderRow();
  await act(async () => services.network.setOnline(false));

  await selectAction(row, 'Pin');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('deletes a conversation after confirmation', async () => {
  const { row, conversation } = await renderRow();
  mockRoute('DELETE /v1/conversations/:id/messages', () => {
    conversation.historyStartSequence = 1;
  });

  await selectAction(row, 'Delete chat');
  await pressButton('Delete');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('leaves a group after confirmation', async () => {
  const { row, account } = await renderRow({ ...TRAIL_CREW });
  mockRoute(`DELETE /v1/conversations/:id/members/${ALEX.id}`, () => {
    account.conversations = [];
  });

  await selectAction(row, 'Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});
