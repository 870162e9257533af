import { Chat, longPress } from './support/chat';
import { createMutualContact, startConversation } from './support/contacts';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh account sees the empty state and its buttons', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');

  await expect(phone.screen.getByRole('heading', { name: 'No chats yet' })).toBeVisible();
  await expect(phone.screen.getByText('New chat')).toBeVisible();
  await expect(phone.getButton('Nearby')).toBeVisible();
});

test("acceptance 1: the empty state's button opens New chat", async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');

  await phone.screen.getByText('New chat').click();

  await expect(phone.screen.getByRole('heading', { name: 'New chat' })).toBeVisible();
});

test('two new people find each other by number and exchange messages', async ({
  openSignedInPhone,
}) => {
  const alex = await openSignedInPhone('Alex Novak');
  const maya = await openSignedInPhone('Maya Lind');

  await alex.screen.getByText('New chat').click();
  await alex.screen.getByRole('searchbox', { name: 'Name or number' }).fill(maya.user.phoneNumber);
  await alex.getButton(/^Add \d/).click();
  await new Chat(alex, 'Maya Lind').sendMessage('Hi, this is Alex');
  await maya.getButton(/^Alex Novak, Request, 1 unread, Hi, this is Alex/).click();
  await new Chat(maya, 'Alex Novak').sendMessage('Found you');
  await alex.getButton('Back').click();

  await expect(alex.getButton(/^Maya Lind.*Found you/)).toBeVisible();
});

test('a chat that is deleted by long press returns with the next message', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  const conversationId = await startConversation(maya, [phone.user]);
  await maya.sendMessage(conversationId, { body: 'Old news' });
  await longPress(phone.getButton(/^Maya Lind/));
  await phone.getButton('Delete chat').click();
  await phone.getButton('Delete').click();
  await expect(phone.screen.getByText('No chats yet')).toBeVisible();

  await maya.sendMessage(conversationId, { body: 'Still there?' });

  await expect(phone.getButton(/^Maya Lind, 1 unread, Still there/)).toBeVisible();
});
