import { MAX_REPORT_DETAILS_LENGTH } from '@all-one/protocol';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderPublicProfile } from '../../../../test/render-public-profile';
import {
  createContact,
  createDirectConversation,
  FAMILY,
  MAYA,
  SAM,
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

describe('the block dialog', () => {
  const BLOCK_ROUTE = `PUT /v1/blocks/${SAM.id}`;

  it('blocks the user after a confirmation', async () => {
    const { account } = await renderPublicProfile(SAM);
    mockRoute(BLOCK_ROUTE, () => void account.blockedUsers.push(SAM));

    await pressButton('Block user');
    await pressButton('Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  });

  it('stays open and gives the reason when blocking fails', async () => {
    await renderPublicProfile(SAM);
    mockRoute(BLOCK_ROUTE, () => createErrorResponse('internal_error'));

    await pressButton('Block user');
    await pressButton('Block');

    expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
    expect(screen.getByText('Block Sam Weber?')).toBeOnTheScreen();
  });
});

describe('the report sheet', () => {
  const FIELD_LABEL = 'Details (optional)';

  async function enterReport(details) {
    await renderPublicProfile(SAM);
    await pressButton('Report user');
    await userEvent.press(await screen.findByRole('radio', { name: 'Harassment or threats' }));
    await userEvent.paste(screen.getByLabelText(FIELD_LABEL), details);
  }

  async function submitReport(details) {
    await enterReport(details);
    await pressButton('Send report');
  }

  it('sends only the user, the reason and the details', async () => {
    const createReport = mockRoute('POST /v1/reports');

    await submitReport(' Writes every\nnight ');

    await screen.findByText('Report sent');
    expect(createReport).toHaveBeenCalledWith({
      params: {},
      body: { userId: SAM.id, reason: 'harassment', details: 'Writes every night' },
    });
  });

  it('refuses details over the limit', async () => {
    await submitReport('a'.repeat(MAX_REPORT_DETAILS_LENGTH + 1));

    expect(await screen.findByText('Use up to 500 characters')).toBeOnTheScreen();
  });

  it('keeps the details when sending fails', async () => {
    mockRoute('POST /v1/reports', () => createErrorResponse('internal_error'));

    await submitReport('Writes every night');

    expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Writes every night');
  });

  it('keeps the details when the sheet is dismissed and opened again', async () => {
    await enterReport('Writes every night');
    fireEvent(screen.UNSAFE_getByType(BottomSheet), 'close');

    await pressButton('Report user');

    expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('Writes every night');
  });
});
