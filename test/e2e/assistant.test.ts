import { AssistantChat, expect, pressConsentButton, test } from './support/assistant';

test('acceptance 11: a typed question gets a reply with a transcript', async ({ phone }) => {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(/^Alexa/).click();
  await phone.getButton('Connect Amazon').click();
  await pressConsentButton(phone, 'Allow');
  await phone.getButton('Open Assistant').click();
  const chat = new AssistantChat(phone);

  await chat.sendMessage('what time is it');

  await expect(chat.timeReply.getByText(/^It's \d+:\d\d/)).toBeVisible();
  await expect(chat.timeReply).not.toHaveAccessibleName(/Not played/);
});

test('acceptance 11: an expired link shows Reconnect instead', async ({ chat, phone }) => {
  await phone.page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(phone.page.getByText('Revoked all Alexa links')).toBeVisible();

  await chat.sendMessage('what time is it');

  await expect(phone.getButton('Reconnect')).toBeVisible();
  await expect(chat.timeReply).toBeHidden();

  await phone.getButton('Reconnect').click();
  await pressConsentButton(phone, 'Allow');
  await chat.sendMessage('What time is it?');

  await expect(chat.timeReply).toBeVisible();
});

test('a sign-in in the browser returns to the app, and connects Alexa', async ({ phone }) => {
  await phone.screen.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(/^Alexa/).click();
  await phone.getButton('Connect Amazon').click();
  const browserTab = phone.page.waitForEvent('popup');
  await phone.getButton('Open in browser').click();

  await (await browserTab).getByRole('button', { name: 'Allow' }).click();

  await expect(phone.getButton('Open Assistant')).toBeVisible();
});

test('a spoken question gets a reply', async ({ chat, phone }) => {
  const holdSwitch = phone.page.getByRole('switch', { name: 'Hold the talk button' });
  await phone.page.getByLabel('Phrase spoken').selectOption('What time is it?');

  await holdSwitch.check();
  await expect(phone.screen.getByRole('timer')).toHaveText(/^[1-6] s left$/);
  await holdSwitch.uncheck();

  await expect(chat.timeReply).toBeVisible();
});

test('an outage is reported in the chat', async ({ chat, phone }) => {
  const outageSwitch = phone.page.getByRole('switch', { name: 'Alexa unavailable' });
  await outageSwitch.click();
  await expect(outageSwitch).toBeChecked();

  await phone.getButton('Tell me a joke').click();

  await expect(chat.timeline.getByText('Assistant unavailable, try again')).toBeVisible();
  await outageSwitch.click();
  await expect(outageSwitch).not.toBeChecked();
});
