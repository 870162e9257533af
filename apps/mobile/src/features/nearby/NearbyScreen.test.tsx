import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { mockRoute } from '../../../test/fake-api';
import { createFakeServices, DEVICE_POSITION } from '../../../test/fake-services';
import type { AccountData } from '../../../test/mock-account';
import { pressButton } from '../../../test/press-button';
import { renderSignedInApp } from '../../../test/render-app';
import { setAppState } from '../../../test/set-app-state';
import { convertToProfile } from './nearby-profile';
import { AIKO, NOOR } from './nearby.fixtures';

const NOOR_ROW = 'Noor Haddad, 1 km away';

const openTab = (name: string) => userEvent.press(screen.getByRole('tab', { name }));

async function renderNearby(accountData?: AccountData, services = createFakeServices()) {
  const app = await renderSignedInApp({ user: { discoverable: true }, ...accountData }, services);
  const searches = [];
  mockRoute('POST /v1/nearby/searches', ({ body }) => {
    searches.push(body);
    return { users: [NOOR] };
  });
  await openTab('Nearby');
  return { ...app, searches };
}

it('reads no position until the user enables discovery', async () => {
  const { services } = await renderNearby({ user: { discoverable: false } });
  expect(services.location.findPosition).not.toHaveBeenCalled();

  await pressButton('Enable discovery');

  expect(await screen.findByRole('button', { name: NOOR_ROW })).toBeOnTheScreen();
});

it('opts out from the list', async () => {
  const { account } = await renderNearby();

  await pressButton('Hide me from Nearby');

  expect(await screen.findByRole('button', { name: 'Enable discovery' })).toBeOnTheScreen();
  expect(account.user.discoverable).toBe(false);
});

it('searches again on a pull', async () => {
  const { searches } = await renderNearby();
  await screen.findByRole('button', { name: NOOR_ROW });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await screen.findByText('1 person');
  expect(searches).toHaveLength(2);
});

it('omits users beyond a smaller radius when its search fails', async () => {
  const { services } = await renderSignedInApp({ user: { discoverable: true } });
  mockRoute('POST /v1/nearby/searches', () => ({ users: [NOOR, AIKO] }));
  await openTab('Nearby');
  await screen.findByText('2 people');
  act(() => services.network.setOnline(false));

  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 1);

  await screen.findByText(/^No connection/);
  expect(screen.getByRole('button', { name: /km away$/ })).toHaveAccessibleName(NOOR_ROW);
});

it('searches on return from turning on location services', async () => {
  const services = createFakeServices();
  services.location.areServicesEnabled.mockResolvedValueOnce(false);
  await renderNearby({}, services);

  await pressButton('Open Settings');
  setAppState('background');
  setAppState('active');

  expect(services.location.openServicesSettings).toHaveBeenCalled();
  expect(await screen.findByRole('button', { name: NOOR_ROW })).toBeOnTheScreen();
});

it('does not send a position that arrives in the background', async () => {
  const services = createFakeServices();
  let resolvePosition;
  services.location.findPosition.mockReturnValueOnce(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  const { searches } = await renderNearby({}, services);
  await waitFor(() => expect(services.location.findPosition).toHaveBeenCalled());

  setAppState('background');
  await act(async () => resolvePosition({ lat: 0, lng: 0 }));
  setAppState('active');

  await screen.findByRole('button', { name: NOOR_ROW });
  expect(searches).toMatchObject([{ lat: DEVICE_POSITION.lat }]);
});

it('does not search while another tab is open', async () => {
  const { services } = await renderNearby();
  await openTab('Chats');

  setAppState('background');
  setAppState('active');

  await screen.findByRole('heading', { name: 'Chats' });
  expect(services.location.areServicesEnabled).toHaveBeenCalledTimes(1);
});

it('uses the default radius from Settings', async () => {
  const { searches } = await renderNearby();
  await openTab('Settings');

  await pressButton(/Nearby radius/);
  await userEvent.press(await screen.findByRole('radio', { name: '50 km' }));
  await openTab('Nearby');

  const { lat, lng } = DEVICE_POSITION;
  await waitFor(() => expect(searches.at(-1)).toEqual({ lat, lng, radiusKm: 50 }));
});

it("opens a profile with the distance, and without even a contact's number", async () => {
  await renderNearby({ contacts: [{ ...convertToProfile(NOOR), phoneNumber: '73019254' }] });
  mockRoute('GET /v1/users/:userId', () => convertToProfile(NOOR));

  await pressButton(NOOR_ROW);

  expect(await screen.findByText('1 km away')).toBeOnTheScreen();
  expect(screen.queryByText('7301 9254')).not.toBeOnTheScreen();
});
