import { createMutualContact, startConversation } from './support/contacts';
import { expect, test } from './support/fixtures';

async function openGroupInfo(phone) {
  await phone.getButton(/^Trail crew/).click();
  await phone.getButton(/^Chat info/).click();
}

test('a new group reaches its members and the chat list', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');

  await phone.screen.getByText('New chat').click();
  await phone.getButton('New group').click();
  await phone.screen.getByRole('checkbox', { name: 'Maya Lind' }).click();
  await phone.getButton('Next').click();
  await phone.screen.getByRole('textbox', { name: 'Group name' }).fill('Trail crew');
  await phone.getButton('Create group').click();
  await expect(phone.getButton(/^Chat info/)).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Trail crew, You created the group/)).toBeVisible();
  expect(await maya.callApi('GET', '/v1/conversations')).toMatchObject({
    conversations: [{ title: 'Trail crew' }],
  });
});

test('a member whom the owner removes loses the group', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  await startConversation(phone.user, [maya], 'Trail crew');
  await openGroupInfo(phone);

  await phone.getButton(/^Maya Lind/).click();
  await phone.getButton('Remove from group').click();
  await phone.getButton('Remove').click();

  await expect
    .poll(() => maya.callApi('GET', '/v1/conversations'))
    .toMatchObject({ conversations: [] });
});

test('Group info tells a member that they were removed', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  const conversationId = await startConversation(maya, [phone.user], 'Trail crew');
  await openGroupInfo(phone);

  await maya.callApi('DELETE', `/v1/conversations/${conversationId}/members/${phone.user.id}`);

  await expect(
    phone.screen.getByRole('heading', { name: "You're no longer a member" }),
  ).toBeVisible();
});

test('an owner who leaves passes the group to the member that the dialog names', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  const jonas = await createMutualContact(phone.user, 'Jonas Okafor');
  const conversationId = await startConversation(phone.user, [maya, jonas], 'Trail crew');
  await openGroupInfo(phone);

  await phone.getButton('Leave group').click();
  await expect(phone.screen.getByText('Maya Lind will become the owner')).toBeVisible();
  await phone.getButton('Leave').click();

  await expect(phone.screen.getByText('No chats yet')).toBeVisible();
  const { members } = await maya.callApi('GET', `/v1/conversations/${conversationId}`);
  expect(members).toMatchObject([{ id: maya.id, role: 'owner' }, { id: jonas.id }]);
});
