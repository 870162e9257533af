import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { renderConversation } from '../../../../test/render-conversation';
import {
  BOOK_CLUB,
  createDirectConversation,
  createMessage,
  ELENA,
  MAYA,
} from '../../conversations/conversation.fixtures';
import { MAYA_CONVERSATION } from '../message.fixtures';

const HELLO = createMessage(MAYA_CONVERSATION, MAYA, 'Hello');

it('accepts a request', async () => {
  const conversation = { ...MAYA_CONVERSATION, isAccepted: false };
  await renderConversation([HELLO], { conversations: [conversation] });
  mockRoute('PATCH /v1/conversations/:id/membership', ({ body }) =>
    Object.assign(conversation, body),
  );

  fireEvent.press(screen.getByLabelText('Accept'));

  await waitFor(() => expect(conversation.isAccepted).toBe(true));
  await waitFor(() => expect(screen.queryByLabelText('Accept')).not.toBeOnTheScreen());
});

it('blocks the inviter of a group request, and leaves the group', async () => {
  await renderConversation([createMessage(BOOK_CLUB, ELENA, 'Hello')], {
    conversations: [{ ...BOOK_CLUB, isAccepted: false }],
  });
  const blockUser = mockRoute('PUT /v1/blocks/:userId');
  const removeMember = mockRoute('DELETE /v1/conversations/:id/members/:userId');

  fireEvent.press(screen.getByLabelText('Block'));
  fireEvent.press(within(screen.getByLabelText('Block Elena Rossi?')).getByLabelText('Block'));

  await waitFor(() => expect(removeMember).toHaveBeenCalled());
  expect(blockUser).toHaveBeenCalledWith({ params: { userId: ELENA.id } });
});

it('restores the composer after Unblock', async () => {
  const { account } = await renderConversation([HELLO], { blockedUsers: [MAYA] });
  mockRoute('DELETE /v1/blocks/:userId', () => void (account.blockedUsers = []));

  fireEvent.press(await screen.findByLabelText('Unblock'));

  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('replaces the composer with a notice for a deleted account', async () => {
  const conversation = createDirectConversation({ ...MAYA, displayName: null, isDeleted: true });

  await renderConversation([HELLO], { conversations: [conversation] });

  expect(screen.getByText(/This account was deleted/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
