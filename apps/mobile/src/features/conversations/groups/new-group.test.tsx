import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { mockAddContactRoutes } from '../../../../test/mock-contact-routes';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { MAYA_CONTACT } from '../../contacts/contact.fixtures';
import { CONTACTS, createContact, FAMILY, MAYA, SAM, TRAIL_CREW } from '../conversation.fixtures';

const ATTACHMENT = {
  id: 'a77ac400-0000-4000-8000-000000000001',
  width: 512,
  height: 512,
  thumbhash: '',
};

async function selectFirstMember() {
  const app = await renderSignedInApp({ contacts: CONTACTS, conversations: [FAMILY] });
  await pressButton('New chat');
  await pressButton('New group');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Maya Lind' }));
  return app;
}

async function enterGroupName(title) {
  const app = await selectFirstMember();
  await pressButton('Next');
  await userEvent.paste(screen.getByLabelText('Group name'), title);
  return app;
}

it('counts the creator as a member', async () => {
  await selectFirstMember();

  expect(screen.getByText('2 of 50 members')).toBeOnTheScreen();
});

it('returns to the member picker after adding a first contact', async () => {
  const { account } = await renderSignedInApp({ conversations: [FAMILY] });
  mockAddContactRoutes(account, MAYA_CONTACT);
  await pressButton('New chat');
  await pressButton('New group');
  await pressButton('Add by number');
  await userEvent.paste(screen.getByLabelText('Their All One number'), MAYA_CONTACT.phoneNumber);

  await pressButton('Add contact');

  expect(await screen.findByRole('checkbox', { name: 'Maya Lind' })).toBeOnTheScreen();
});

describe('for a person who is not a contact', () => {
  async function openMemberPicker() {
    const { account } = await renderSignedInApp({
      contacts: [createContact(SAM)],
      conversations: [FAMILY],
    });
    mockAddContactRoutes(account, MAYA_CONTACT);
    await pressButton('New chat');
    await pressButton('New group');
  }

  it('prefills Add contact with the searched number', async () => {
    await openMemberPicker();
    await userEvent.paste(screen.getByLabelText('Search contacts'), '7301-5526');

    await pressButton('Add by number');

    expect(screen.getByLabelText('Their All One number')).toHaveDisplayValue('7301 5526');
  });

  it('returns to the member picker after scanning their code', async () => {
    await openMemberPicker();
    await pressButton('Add by number');
    await pressButton('Scan their QR code');

    fireEvent(
      await screen.findByTestId('scanner'),
      'scan',
      'allone://contact/73015526?server=chat.test',
    );

    expect(await screen.findByRole('checkbox', { name: 'Maya Lind' })).toBeOnTheScreen();
  });
});

it('disables Next when the last chip is removed', async () => {
  await selectFirstMember();

  await pressButton('Remove Maya Lind');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('creates the group with its members, trimmed name and photo', async () => {
  const { account } = await enterGroupName('  Trail   crew ');
  account.conversations.push(TRAIL_CREW);
  mockRoute('POST /v1/attachments', () => ATTACHMENT);
  const createGroup = mockRoute('POST /v1/conversations', () => TRAIL_CREW);

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await pressButton('Create group');
  await screen.findByLabelText('Message');

  expect(createGroup.mock.lastCall[0].body).toEqual({
    type: 'group',
    title: 'Trail crew',
    memberIds: [MAYA.id],
    photoId: ATTACHMENT.id,
  });
});

it.each([
  ['Give the group a name', '   '],
  ['Use up to 60 characters', 'x'.repeat(61)],
])('refuses a name with "%s"', async (expectedMessage, title) => {
  await enterGroupName(title);

  await pressButton('Create group');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the name when creating fails offline', async () => {
  const { services } = await enterGroupName('Trail crew');
  await act(async () => services.network.setOnline(false));

  await pressButton('Create group');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Trail crew');
});

it('asks before discarding a typed name', async () => {
  await enterGroupName('Trail crew');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
