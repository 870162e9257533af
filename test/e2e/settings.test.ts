import { expect, test } from './support/chat';
import { createMutualContact, startConversation } from './support/contacts';
import type { Phone } from './support/phone';

async function openSetting(phone: Phone, name: string | RegExp) {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(name).click();
}

async function signOutOffline(phone: Phone) {
  await phone.setAirplaneMode(true);
  await openSetting(phone, 'Sign out');
  await phone.getButton('Sign out and erase').click();
  await expect(phone.screen.getByRole('textbox', { name: 'Email address' })).toBeVisible();
}

test('revoking a device signs it out at once', async ({ openSignedInPhone, openPhone }) => {
  const [phone, lostPhone] = await Promise.all([openSignedInPhone('Alex Novak'), openPhone()]);
  await lostPhone.signIn(phone.user.email);
  await expect(lostPhone.screen.getByText('No chats yet')).toBeVisible();
  await openSetting(phone, /^Devices/);

  await phone.getButton(/^Sign out Preview device/).click();
  await phone.getButton('Sign out device').click();

  await expect(lostPhone.screen.getByText('This device was signed out')).toBeVisible();
  await expect(lostPhone.screen.getByRole('textbox', { name: 'Email address' })).toBeVisible();
});

test("an offline sign-out leaves nothing for the phone's next user to see or send", async ({
  directChat,
}) => {
  const { chat, phone, peer, conversationId } = directChat;
  const nextUser = await createMutualContact(peer, 'Jonas Okafor');
  await peer.sendMessage(await startConversation(peer, [nextUser]), { body: 'Hello Jonas' });
  await peer.sendMessage(conversationId, { body: 'Private question' });
  await chat.open();
  await phone.setAirplaneMode(true);
  await chat.sendMessage('Private answer');
  await phone.getButton('Back').click();

  await signOutOffline(phone);
  await phone.setAirplaneMode(false);
  await phone.signIn(nextUser.email);

  await expect(phone.screen.getByText('Hello Jonas')).toBeVisible();
  await expect(phone.screen.getByText(/Private|Alex/)).toHaveCount(0);
  expect(await peer.listMessages(conversationId)).toMatchObject([{ body: 'Private question' }]);
});

test('an offline sign-out revokes the device when the network returns', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone('Alex Novak');
  await signOutOffline(phone);

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => phone.user.callApi('GET', '/v1/devices'))
    .toMatchObject({ devices: [{ isCurrent: true }] });
});

test("deleting an account removes its messages from the other person's phone", async ({
  openChats,
}) => {
  const { alex, maya } = openChats;
  await alex.sendMessage('See you at the gate');
  await expect(maya.getMessage('See you at the gate')).toBeVisible();
  await alex.phone.getButton('Back').click();

  await openSetting(alex.phone, 'Delete account');
  await alex.phone.screen.getByLabel('Type your number').fill(alex.phone.user.phoneNumber);
  await alex.phone.getButton('Delete my account').click();

  await expect(alex.phone.screen.getByText('Your account is deleted')).toBeVisible();
  await expect(maya.phone.screen.getByText(/See you at the gate|Alex Novak/)).toHaveCount(0);
});
