import type { MemberLocation } from '@all-one/protocol';
import { screen, userEvent } from '@testing-library/react-native';
import { FAMILY_CIRCLE, FAMILY_LOCATIONS } from '../src/features/circles/circle.fixtures';
import { mockRoute } from './fake-api';
import { createFakeServices, type FakeServices } from './fake-services';
import type { AccountData } from './mock-account';
import { pressButton } from './press-button';
import { renderSignedInApp } from './render-app';

/** Launches the app at Chats, with the circle "Family" unless `accountData` says otherwise. */
export async function renderAppWithCircles(
  accountData: AccountData = {},
  services = createFakeServices(),
) {
  const reportLocation = mockRoute('POST /v1/location/reports');
  mockLocations(FAMILY_LOCATIONS.locations);
  const app = await renderSignedInApp({ circles: [FAMILY_CIRCLE], ...accountData }, services);
  return { ...app, reportLocation };
}

export async function renderCircleList(accountData?: AccountData, services?: FakeServices) {
  const app = await renderAppWithCircles(accountData, services);
  await userEvent.press(await screen.findByRole('tab', { name: /^Circles/ }));
  return app;
}

export async function renderCircleMap(accountData?: AccountData, services?: FakeServices) {
  const app = await renderCircleList(accountData, services);
  await pressButton(/^Family, /);
  await screen.findByRole('button', { name: 'Family, circle info' });
  return app;
}

/** Serves `locations` as if each had just been recorded. */
export function mockLocations(locations: MemberLocation[]) {
  mockRoute('GET /v1/circles/:id/locations', () => ({
    locations: locations.map((location) => ({ ...location, recordedAt: new Date().toISOString() })),
    locationOffUserIds: [],
  }));
}
