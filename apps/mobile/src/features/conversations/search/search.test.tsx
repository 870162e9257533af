import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import {
  CONTACTS,
  createDirectConversation,
  createMessage,
  getPastTimestamp,
  MAYA,
  TRAIL_CREW,
} from '../conversation.fixtures';

const MAYA_CONVERSATION = createDirectConversation(MAYA);
const MESSAGE = createMessage(MAYA_CONVERSATION, MAYA, 'Meet at the Café?');

async function searchFor(query, accountData = {}) {
  const { services } = await renderSignedInApp({
    contacts: CONTACTS,
    conversations: [MAYA_CONVERSATION, TRAIL_CREW],
    messages: [MESSAGE],
    ...accountData,
  });
  await screen.findByText('Trail crew');
  await userEvent.paste(screen.getByLabelText('Search'), query);
  return services;
}

it.each([
  ['a conversation by its title', ' CREW ', '5 members'],
  ['a contact without a conversation', 'jonas', 'Jonas Okafor'],
  ['a message, and highlights the match', 'cafe', 'Café'],
])('finds %s', async (_title, query, expectedText) => {
  await searchFor(query);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists a contact who has a conversation only once', async () => {
  await searchFor('ma');

  await screen.findByText('Omar Haddad');

  expect(screen.getAllByText('Maya Lind')).toHaveLength(1);
});

it('shows the empty state when nothing matches', async () => {
  await searchFor('"zebra* OR');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it("omits the messages of a blocked user's request", async () => {
  const conversations = [{ ...MAYA_CONVERSATION, isAccepted: false }, TRAIL_CREW];

  await searchFor('cafe', { conversations, blockedUsers: [MAYA] });

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('drops a result when its message is deleted', async () => {
  const { network } = await searchFor('cafe');
  await screen.findByText('Café');
  const message = { ...MESSAGE, revision: 2, body: null, deletedAt: getPastTimestamp(0) };

  act(() => network.emitFrame({ type: 'message.changed', message }));

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('returns to the list on Cancel', async () => {
  await searchFor('zebra');

  await pressButton('Cancel');

  expect(await screen.findByText('Trail crew')).toBeOnTheScreen();
});
