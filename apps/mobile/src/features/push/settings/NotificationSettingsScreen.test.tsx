import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { createFakeApnsNotifications } from '../../../../test/fake-notifications';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderSettings } from '../../../../test/render-settings';

async function openScreen(services = createFakeServices()) {
  const app = await renderSettings({}, services);
  await pressButton(/^Notifications/);
  return app;
}

it.each([
  ['Message notifications', { hasMessageNotifications: false }],
  ['Show previews', { hasMessagePreviews: false }],
  ['Call notifications', { hasCallNotifications: false }],
  ['Silence unknown callers', { isSilencingUnknownCallers: true }],
])('saves the switch "%s" as %j', async (name, expectedSettings) => {
  const { account } = await openScreen();

  await userEvent.press(screen.getByRole('switch', { name }));

  await waitFor(() => expect(account.user).toMatchObject(expectedSettings));
});

it('moves a switch back if saving fails', async () => {
  await openScreen();
  mockRoute('PATCH /v1/me', () => createErrorResponse('rate_limited'));

  await userEvent.press(screen.getByRole('switch', { name: 'Show previews' }));

  await screen.findByRole('alert');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Show previews' })).toBeChecked());
});

it('offers the system settings if the permission is denied', async () => {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue('denied');
  await openScreen(services);

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

it('requests the full-screen permission', async () => {
  const services = createFakeServices();
  const { getSpecialPermissions, requestSpecialPermission } = services.notifications;
  getSpecialPermissions.mockResolvedValue({ batteryExemption: true, fullScreenIntent: false });
  await openScreen(services);

  await pressButton('Allow: Full-screen calls');

  expect(requestSpecialPermission).toHaveBeenCalledWith('fullScreenIntent');
});

it('shows a notice on iOS if the server has no APNs key', async () => {
  mockRoute('PUT /v1/push/token');
  mockRoute('GET /v1/push/status', () => ({ isApnsConfigured: false }));

  await openScreen({ ...createFakeServices(), notifications: createFakeApnsNotifications() });

  expect(await screen.findByText("Your server can't notify iPhones")).toBeOnTheScreen();
});
