import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockRoute } from '../../../../../test/fake-api';
import { pressButton } from '../../../../../test/press-button';
import { renderSignedInApp } from '../../../../../test/render-app';
import {
  ALEX,
  BOOK_CLUB,
  CONTACTS,
  createGroup,
  createMember,
  createProfile,
  MAYA,
  SAM,
  TRAIL_CREW,
} from '../../conversation.fixtures';

async function openGroupInfo(group = TRAIL_CREW) {
  const conversation = { ...group };
  const { account, services } = await renderSignedInApp({
    contacts: CONTACTS,
    conversations: [conversation],
  });
  await pressButton(new RegExp(`^${group.title}`));
  await pressButton(/^Chat info/);
  await screen.findByText('Group info');
  return { account, conversation, network: services.network };
}

function createOwnedGroup(memberCount) {
  const profiles = Array.from({ length: memberCount - 1 }, (_, index) =>
    createProfile(100 + index, `Hiker ${index + 1}`),
  );
  return createGroup(90, 'Hikers', [ALEX, ...profiles]);
}

async function selectContact(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

it('marks the members who are online', async () => {
  const { network } = await openGroupInfo();

  act(() =>
    network.emitFrame({
      type: 'presence.changed',
      conversationId: TRAIL_CREW.id,
      onlineUserIds: [MAYA.id],
    }),
  );

  expect(await screen.findByLabelText('Maya Lind, Online')).toBeOnTheScreen();
});

it('hides Edit group and Add members from a member who is not the owner', async () => {
  await openGroupInfo(BOOK_CLUB);

  expect(screen.queryByLabelText('Edit group')).not.toBeOnTheScreen();
  expect(screen.queryByText('Add members')).not.toBeOnTheScreen();
});

it('hides Remove from group from a member who is not the owner', async () => {
  await openGroupInfo(BOOK_CLUB);

  await pressButton('Sam Weber');
  await screen.findByText('View profile');

  expect(screen.queryByText('Remove from group')).not.toBeOnTheScreen();
});

it('lists the last member of a large group after Show all', async () => {
  await openGroupInfo(createOwnedGroup(8));

  await pressButton('Show all 8');

  expect(screen.getByText('Hiker 7')).toBeOnTheScreen();
});

it('mutes the group', async () => {
  const { conversation } = await openGroupInfo();
  mockRoute('PATCH /v1/conversations/:id/membership', ({ body }) =>
    Object.assign(conversation, body),
  );

  await userEvent.press(screen.getByRole('switch', { name: 'Mute' }));

  await waitFor(() => expect(conversation.isMuted).toBe(true));
});

it('changes the message TTL', async () => {
  const { conversation } = await openGroupInfo();
  mockRoute('PATCH /v1/conversations/:id', ({ body }) => Object.assign(conversation, body));

  await pressButton(/^Message lifetime/);
  await userEvent.press(await screen.findByText('1 hour'));

  expect(await screen.findByRole('button', { name: /1 hour/ })).toBeOnTheScreen();
});

it('renames the group', async () => {
  const { conversation } = await openGroupInfo();
  mockRoute('PATCH /v1/conversations/:id', ({ body }) => Object.assign(conversation, body));

  await pressButton('Edit group');
  await userEvent.paste(await screen.findByLabelText('Group name'), 'Summit crew');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Summit crew' })).toBeOnTheScreen();
});

it('adds a contact as a member', async () => {
  const { conversation } = await openGroupInfo();
  const addMembers = mockRoute('POST /v1/conversations/:id/members', () => {
    conversation.members = [...conversation.members, createMember(SAM)];
  });

  await pressButton('Add members');
  await selectContact('Sam Weber');
  await pressButton('Add');

  expect(await screen.findByText('6 members')).toBeOnTheScreen();
  expect(addMembers.mock.lastCall[0].body).toEqual({ memberIds: [SAM.id] });
});

it('refuses a 51st member with the reason', async () => {
  await openGroupInfo(createOwnedGroup(49));
  await userEvent.press(screen.getByText('Add members'));
  await selectContact('Sam Weber');

  await selectContact('Maya Lind');

  expect(await screen.findByText(/up to 50 members, including you/)).toBeOnTheScreen();
  expect(screen.getByText('50 of 50 members')).toBeOnTheScreen();
});

it('keeps the confirmation open when removing a member fails offline', async () => {
  const { network } = await openGroupInfo();
  await act(async () => network.setOnline(false));

  await pressButton('Maya Lind');
  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Remove Maya Lind?')).toBeOnTheScreen();
});

it.each([
  ['the owner', TRAIL_CREW, /^Maya Lind will become the owner/],
  ['a member', BOOK_CLUB, /^The group and its messages will be removed/],
  ['the last member', createGroup(91, 'Solo', [ALEX]), /^You're the last member/],
])('describes the effect of leaving to %s', async (_role, group, expectedText) => {
  await openGroupInfo(group);

  await pressButton('Leave group');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
