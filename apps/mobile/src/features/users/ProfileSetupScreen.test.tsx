import { screen, userEvent } from '@testing-library/react-native';
import { renderSignedInApp } from '../../../test/render-app';

const NEW_ACCOUNT = { user: { displayName: null } };

async function submitName(name) {
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it('goes to Chats after the first save', async () => {
  await renderSignedInApp(NEW_ACCOUNT);

  await submitName('Alex Novak');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it('saves the name without its extra spaces', async () => {
  const { account } = await renderSignedInApp(NEW_ACCOUNT);

  await submitName('  Alex   Novak ');

  await screen.findByText('Profile saved');
  expect(account.user.displayName).toBe('Alex Novak');
});

it('makes the user discoverable only if they turn on the switch', async () => {
  const { account } = await renderSignedInApp(NEW_ACCOUNT);

  await userEvent.press(screen.getByRole('switch', { name: /Discoverable/, checked: false }));
  await submitName('Alex Novak');

  await screen.findByText('Profile saved');
  expect(account.user.discoverable).toBe(true);
});

it.each(['', ' A ', 'a'.repeat(41)])('refuses the name %j and keeps it', async (name) => {
  await renderSignedInApp(NEW_ACCOUNT);

  await submitName(name);

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 2 to 40 characters');
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

it('returns to Sign-in for another email address', async () => {
  await renderSignedInApp(NEW_ACCOUNT);

  await userEvent.press(screen.getByRole('button', { name: 'Use another email' }));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
