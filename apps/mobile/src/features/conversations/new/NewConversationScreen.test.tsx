import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { CONTACTS, createDirectConversation, MAYA, TRAIL_CREW } from '../conversation.fixtures';

async function openNewConversation(accountData = {}) {
  const conversations = [TRAIL_CREW, createDirectConversation(MAYA)];
  const app = await renderSignedInApp({ contacts: CONTACTS, conversations, ...accountData });
  await pressButton('New chat');
  return app;
}

it('returns to Chats from the chat that it opened', async () => {
  await openNewConversation();
  await pressButton('Maya Lind');
  await screen.findByLabelText('Message');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it.each(['55102284', ' 55 10-22 84 '])('offers to add the number %j', async (query) => {
  await openNewConversation();

  await userEvent.paste(screen.getByLabelText('Name or number'), query);
  await pressButton('Add 5510 2284');

  expect(await screen.findByDisplayValue('5510 2284')).toBeOnTheScreen();
});

it('shows the contact who has a typed number instead of offering to add it', async () => {
  await openNewConversation();

  await userEvent.paste(screen.getByLabelText('Name or number'), '2648 0115');

  expect(await screen.findByText('Sam Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Add 2648 0115')).not.toBeOnTheScreen();
});

it('omits a blocked contact', async () => {
  await openNewConversation({ blockedUsers: [MAYA] });

  await screen.findByText('Sam Weber');

  expect(screen.queryByText('Maya Lind')).not.toBeOnTheScreen();
});

it('says that there are no contacts', async () => {
  await openNewConversation({ contacts: [] });

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

it('reports that a first chat cannot start offline', async () => {
  const { services } = await openNewConversation();
  await act(async () => services.network.setOnline(false));

  await pressButton('Sam Weber');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});
