import { generateEmail } from '../support/test-user';
import { expect, test } from './support/fixtures';

test('a new address sets up a profile and reaches Chats', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(generateEmail());

  await phone.screen.getByRole('textbox', { name: 'Name' }).fill('Alex Novak');
  await phone.getButton('Continue').click();

  await expect(phone.screen.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});

test('the app starts signed in without a network', async ({ openSignedInPhone }) => {
  const phone = await openSignedInPhone('Alex Novak');
  await phone.setAirplaneMode(true);

  await phone.restartApp();

  await expect(phone.screen.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});
