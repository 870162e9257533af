import { expect, test } from './support/chat';

test("a blocked user's message looks sent to them and never arrives", async ({ openChats }) => {
  const { alex, maya } = openChats;
  await alex.phone.getButton('Chat info').click();
  await alex.phone.getButton('Block user').click();
  await alex.phone.getButton('Block').click();
  await expect(alex.phone.getButton('Unblock')).toBeVisible();

  await maya.sendMessage('While blocked');
  await expect(maya.getStatus('While blocked', 'Sent')).toBeVisible();
  await alex.phone.getButton('Unblock').click();
  await alex.phone.getButton('Message').click();
  await maya.sendMessage('After unblocking');

  await expect(alex.getMessage('After unblocking')).toBeVisible();
  await expect(alex.getMessage('While blocked')).toHaveCount(0);
});
