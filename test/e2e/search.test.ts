import { createMutualContact, startConversation } from './support/contacts';
import { expect, test } from './support/fixtures';

test('a search result opens its chat at that message', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const maya = await createMutualContact(phone.user, 'Maya Lind');
  const conversationId = await startConversation(phone.user, [maya]);
  await phone.user.sendMessage(conversationId, { body: 'Meet at the Café' });
  await Promise.all(Array.from({ length: 60 }, () => phone.user.sendMessage(conversationId)));
  await maya.sendMessage(conversationId, { body: 'Newest' });
  await expect(phone.getButton(/^Maya Lind.*Newest/)).toBeVisible();

  await phone.screen.getByRole('searchbox').fill('CAFE');
  await phone.getButton(/^Maya Lind, You: Meet at the Café/).click();

  await expect(phone.getButton(/^Chat info/)).toBeVisible();
  await expect(
    phone.screen.getByText('Meet at the Café').filter({ visible: true }),
  ).toBeInViewport();
});
