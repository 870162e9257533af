import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeServices } from '../../../test/fake-services';
import { receiveFrame } from '../../../test/notification-support';
import { pressButton } from '../../../test/press-button';
import { mockLocations, renderCircleMap } from '../../../test/render-circles';
import { JONAS } from '../conversations/conversation.fixtures';
import { createMemberLocation, FAMILY_CIRCLE, FAMILY_LOCATIONS, HOME } from './circle.fixtures';

function getFocusArea() {
  return screen.getByTestId('map').props.focusArea;
}

it("moves a member's pin without moving the map", async () => {
  const { services } = await renderCircleMap();
  await screen.findByText('At School · Just now');
  const focusArea = getFocusArea();

  mockLocations(FAMILY_LOCATIONS.locations.with(1, createMemberLocation(JONAS, HOME)));
  await receiveFrame(services, { type: 'locations.changed', circleId: FAMILY_CIRCLE.id });

  expect(await screen.findByText('At Home · Just now')).toBeOnTheScreen();
  expect(getFocusArea()).toBe(focusArea);
});

it("opens directions to a member in the phone's maps app", async () => {
  const { services } = await renderCircleMap();

  await pressButton(/^Jonas Okafor on the map/);
  await pressButton('Directions');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=60.172800,24.948400',
      android: 'geo:60.172800,24.948400?q=60.172800,24.948400',
    }),
  );
});

it('lists the members when the map is unavailable', async () => {
  const services = createFakeServices();
  services.maps.isSupported = false;

  await renderCircleMap({}, services);

  expect(await screen.findByText('At School · Just now')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

it('pauses without a network, and hides every pin', async () => {
  const { services } = await renderCircleMap();
  await screen.findByText('At School · Just now');
  act(() => services.network.setOnline(false));

  await userEvent.press(screen.getByRole('switch', { name: /Sharing your location/ }));

  expect(await screen.findByRole('switch', { name: /Sharing paused/ })).not.toBeChecked();
  expect(screen.queryByRole('button', { name: /on the map/ })).toBeNull();
});

it('says so when the user is removed while the map is open', async () => {
  const { account, services } = await renderCircleMap();

  account.circles = [];
  await receiveFrame(services, { type: 'circles.changed' });

  expect(await screen.findByText("You're not in this circle")).toBeOnTheScreen();
});
