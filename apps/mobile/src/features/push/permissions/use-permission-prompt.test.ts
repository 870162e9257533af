import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderApp, renderSignedInApp } from '../../../../test/render-app';

async function renderWithoutPermissions() {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue('undetermined');
  services.notifications.getSpecialPermissions.mockResolvedValue({ batteryExemption: false });
  await renderSignedInApp({}, services);
  await screen.findByText('Never miss a message or call');
  return services;
}

it('explains the permission before the system asks for it', async () => {
  const { notifications } = await renderWithoutPermissions();

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('asks for the battery exemption once notifications are allowed', async () => {
  const { notifications } = await renderWithoutPermissions();

  await pressButton('Turn on notifications');
  await pressButton('Run in the background');

  expect(notifications.requestSpecialPermission).toHaveBeenCalledWith('batteryExemption');
});

it('does not ask again after Not now', async () => {
  const services = await renderWithoutPermissions();
  await pressButton('Not now');

  screen.unmount();
  await renderApp(services);

  await screen.findByText('No chats yet');
  expect(screen.queryByText('Never miss a message or call')).toBeNull();
});
