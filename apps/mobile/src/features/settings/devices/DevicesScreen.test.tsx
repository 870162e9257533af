import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { renderSettings } from '../../../../test/render-settings';
import { CURRENT_DEVICE, OTHER_DEVICE } from './device.fixtures';

const REVOKE_ROUTE = `DELETE /v1/devices/${OTHER_DEVICE.id}`;

async function openDevices() {
  const app = await renderSettings({ devices: [CURRENT_DEVICE, OTHER_DEVICE] });
  await pressButton(/^Devices/);
  await screen.findByText('Pixel 9');
  return app;
}

async function revokeOtherDevice() {
  await pressButton('Sign out Pixel 9');
  await pressButton('Sign out device');
}

it('offers to sign out only the other devices', async () => {
  await openDevices();

  expect(screen.getByRole('button', { name: /^Sign out/ })).toHaveAccessibleName(
    'Sign out Pixel 9',
  );
});

it('removes a revoked device from the list', async () => {
  const { account } = await openDevices();
  mockRoute(REVOKE_ROUTE, () => void (account.devices = [CURRENT_DEVICE]));

  await revokeOtherDevice();

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

it('treats a device that has already signed out as revoked', async () => {
  const { account } = await openDevices();
  await pressButton('Sign out Pixel 9');
  account.devices = [CURRENT_DEVICE];
  mockRoute(REVOKE_ROUTE, () => createErrorResponse('not_found'));

  await pressButton('Sign out device');

  expect(await screen.findByText('Signed out Pixel 9')).toBeOnTheScreen();
});

it('keeps the dialog open when revoking fails', async () => {
  await openDevices();
  mockRoute(REVOKE_ROUTE, () => createErrorResponse('internal_error'));

  await revokeOtherDevice();

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out device' })).toBeOnTheScreen();
});

it('marks the previous list as out of date when offline', async () => {
  const { services } = await openDevices();
  await pressButton('Back');
  await act(async () => services.network.setOnline(false));

  await pressButton(/^Devices/);

  expect(await screen.findByText(/This may be out of date/)).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  await renderSignedInApp();
  const listDevices = mockRoute('GET /v1/devices', () => createErrorResponse('internal_error'));
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Devices/);
  await screen.findByText("Couldn't load your devices");
  listDevices.mockReturnValue({ devices: [CURRENT_DEVICE] });

  await pressButton('Retry');

  expect(await screen.findByText('iPhone 17')).toBeOnTheScreen();
});
