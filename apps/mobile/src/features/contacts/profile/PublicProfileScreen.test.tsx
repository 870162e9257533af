import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderPublicProfile } from '../../../../test/render-public-profile';
import {
  createContact,
  createDirectConversation,
  FAMILY,
  MAYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { MAYA_CONTACT } from '../contact.fixtures';

it('shows the cached profile when fetching it fails', async () => {
  await renderPublicProfile(MAYA, {}, () => createErrorResponse('internal_error'));

  expect(await screen.findByText(MAYA.bio)).toBeOnTheScreen();
});

it('copies the number of a contact who was added by number', async () => {
  const { services } = await renderPublicProfile(MAYA, { contacts: [MAYA_CONTACT] });

  await pressButton(/^Copy number/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith('7301 5526');
});

it('adds a contact without revealing their number', async () => {
  const { account } = await renderPublicProfile(MAYA);
  mockRoute(`PUT /v1/contacts/${MAYA.id}`, () => void account.contacts.push(createContact(MAYA)));

  await pressButton('Add to contacts');

  expect(await screen.findByText('Remove from contacts')).toBeOnTheScreen();
  expect(screen.queryByText('All One number')).not.toBeOnTheScreen();
});

it('removes a contact after a confirmation', async () => {
  const { account } = await renderPublicProfile(MAYA, { contacts: [MAYA_CONTACT] });
  mockRoute(`DELETE /v1/contacts/${MAYA.id}`, () => void (account.contacts = []));

  await pressButton('Remove from contacts');
  await pressButton('Remove');

  expect(await screen.findByText('Add to contacts')).toBeOnTheScreen();
});

it('returns to the conversation on Message', async () => {
  await renderPublicProfile(MAYA);

  await pressButton('Message');

  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

it('lists only the groups of which both users are members', async () => {
  const conversations = [createDirectConversation(MAYA), TRAIL_CREW, FAMILY];

  await renderPublicProfile(MAYA, { conversations });

  expect(await screen.findByRole('button', { name: 'Trail crew' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Family' })).not.toBeOnTheScreen();
});

it('mutes the direct conversation', async () => {
  const { account } = await renderPublicProfile(MAYA);
  const [conversation] = account.conversations;
  mockRoute(`PATCH /v1/conversations/${conversation.id}/membership`, ({ body }) =>
    Object.assign(conversation, body),
  );

  await userEvent.press(await screen.findByRole('switch', { name: 'Mute' }));

  await waitFor(() => expect(conversation.isMuted).toBe(true));
});

it('offers no action for a deleted account', async () => {
  await renderPublicProfile({ ...MAYA, displayName: null, bio: '', isDeleted: true });

  await screen.findByText(/This person deleted their account/);

  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it('loads an uncached profile on Retry', async () => {
  const getProfile = jest.fn(() => createErrorResponse('internal_error'));
  const { account, services } = await renderPublicProfile(MAYA, {}, getProfile);
  const { id: conversationId } = account.conversations.pop();
  await act(async () =>
    services.network.emitFrame({ type: 'conversation.changed', conversationId }),
  );
  await screen.findByText("Couldn't load this profile");
  getProfile.mockReturnValue(MAYA);

  await pressButton('Retry');

  expect(await screen.findByText(MAYA.bio)).toBeOnTheScreen();
});
