import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { mockAddContactRoutes } from '../../../../test/mock-contact-routes';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { MAYA_CONTACT } from '../../contacts/contact.fixtures';
import { CONTACTS, createDirectConversation, MAYA, TRAIL_CREW } from '../conversation.fixtures';

async function openNewConversation(accountData = {}) {
  const conversations = [TRAIL_CREW, createDirectConversation(MAYA)];
  const app = await renderSignedInApp({ contacts: CONTACTS, conversations, ...accountData });
  await pressButton('New chat');
  return app;
}

it('returns to Chats from the conversation that it opened', async () => {
  await openNewConversation();
  await pressButton('Maya Lind');
  await screen.findByLabelText('Message');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it.each(['73015526', ' 73 01-55 26 '])(
  'adds the number %j and opens its conversation',
  async (query) => {
    const { account } = await openNewConversation({ contacts: [], conversations: [TRAIL_CREW] });
    mockAddContactRoutes(account, MAYA_CONTACT);

    await userEvent.paste(screen.getByLabelText('Name or number'), query);
    await pressButton('Add 7301 5526');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  },
);

it('prefills Add contact from a pasted link', async () => {
  await openNewConversation();

  await userEvent.paste(
    screen.getByLabelText('Name or number'),
    'allone://contact/55102284?server=chat.test',
  );

  expect(screen.getByLabelText('Their All One number')).toHaveDisplayValue('5510 2284');
});

it('shows an error when no user has the typed number', async () => {
  await openNewConversation();
  mockRoute('POST /v1/contacts', () => createErrorResponse('not_found'));

  await userEvent.paste(screen.getByLabelText('Name or number'), '55102284');
  await pressButton('Add 5510 2284');

  expect(await screen.findByText('Nobody on this server has that number.')).toBeOnTheScreen();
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

it('shows the empty state without contacts', async () => {
  await openNewConversation({ contacts: [] });

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

it('reports that a first conversation cannot start offline', async () => {
  const { services } = await openNewConversation();
  await act(async () => services.network.setOnline(false));

  await pressButton('Sam Weber');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});
