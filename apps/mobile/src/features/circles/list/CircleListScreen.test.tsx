import { fireEvent, screen } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderAppWithCircles, renderCircleList } from '../../../../test/render-circles';
import { FAMILY_CIRCLE } from '../circle.fixtures';

it('marks the tab while this device shares', async () => {
  await renderAppWithCircles();

  expect(
    await screen.findByRole('tab', { value: { text: 'Sharing your location' } }),
  ).toBeOnTheScreen();
});

it('opens the system settings when the permission is denied', async () => {
  const services = createFakeServices();
  services.backgroundLocation.access = 'denied';
  await renderCircleList({}, services);

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

it('asks for the permissions, creates a circle and opens its map', async () => {
  const { account, services } = await renderCircleList({ circles: [] });
  mockRoute('POST /v1/circles', ({ body }) => {
    account.circles = [{ ...FAMILY_CIRCLE, ...body }];
    return { circleId: FAMILY_CIRCLE.id };
  });

  await pressButton('Create circle');
  fireEvent.changeText(await screen.findByLabelText('Circle name'), ' Cousins ');
  await pressButton('Create and share location');

  expect(await screen.findByRole('button', { name: 'Cousins, circle info' })).toBeOnTheScreen();
  expect(services.location.requestPermission).toHaveBeenCalled();
  expect(services.notifications.requestPermission).toHaveBeenCalled();
});
