import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button';
import { renderSettings } from '../../../test/render-settings';

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

it('saves the default message TTL', async () => {
  const { account } = await renderSettings();

  await selectOption(/^Default message lifetime/, '1 hour');

  await waitFor(() => expect(account.user.defaultTtlSeconds).toBe(3600));
  expect(screen.getByText('1 h')).toBeOnTheScreen();
});

it('restores the default message TTL when saving fails', async () => {
  const { services } = await renderSettings({ user: { defaultTtlSeconds: 30 } });
  await act(async () => services.network.setOnline(false));

  await selectOption(/^Default message lifetime/, '1 hour');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('30 s')).toBeOnTheScreen();
});

it('applies the selected appearance', async () => {
  const { services } = await renderSettings();

  await selectOption(/^Appearance/, 'Dark');

  expect(services.systemUi.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('returns to Sign-in after a confirmed sign-out', async () => {
  await renderSettings();

  await pressButton('Sign out');
  await pressButton('Sign out and erase');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it("shows the server's address", async () => {
  await renderSettings();

  expect(screen.getByText('Server: chat.test')).toBeOnTheScreen();
});
