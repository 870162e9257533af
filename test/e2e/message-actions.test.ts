import { expect, test } from './support/chat';

test('acceptance 3: a message deleted for everyone reads "Message deleted" on the other phone', async ({
  openChats,
}) => {
  const { alex, maya } = openChats;
  await alex.sendMessage('Wrong chat');
  await expect(maya.getMessage('Wrong chat')).toBeVisible();

  await alex.selectAction('Wrong chat', 'Delete for everyone');
  await alex.phone.getButton('Delete for everyone').click();

  await expect(maya.getMessage('Message deleted')).toBeVisible();
  await expect(maya.phone.screen.getByText('Wrong chat')).toHaveCount(0);
});

test('a reply by swipe quotes "Message deleted" if the original is deleted meanwhile', async ({
  openChats,
}) => {
  const { alex, maya } = openChats;
  await alex.swipe(alex.getMessage('Hello'), -90, 0);
  await expect(alex.phone.screen.getByText('Reply to Maya Lind')).toBeVisible();
  await maya.selectAction('Hello', 'Delete for everyone');
  await maya.phone.getButton('Delete for everyone').click();
  await expect(alex.phone.screen.getByText('Hello')).toHaveCount(0);

  await alex.sendMessage('Too late');

  await expect(alex.getMessage('Too late')).toContainText('Message deleted');
  await expect(maya.getMessage('Too late')).toContainText('Message deleted');
});

test('a reaction from the emoji picker reaches the other phone', async ({ openChats }) => {
  const { alex, maya } = openChats;

  await alex.openMenu('Hello');
  await alex.phone.getButton('More reactions').click();
  await alex.phone.screen.getByRole('searchbox', { name: 'Search emoji' }).fill('rocket');
  await alex.phone.screen.getByRole('checkbox', { name: '🚀' }).click();

  await expect(maya.timeline.getByRole('checkbox', { name: '🚀, 1 reaction' })).toBeVisible();
});
