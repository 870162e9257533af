import { mockRoute } from '../../test/fake-api';
import { createFakeServices } from '../../test/fake-services';
import { mockAccount } from '../../test/mock-account';
import { openSession } from '../../test/render-app';
import { FAMILY_CIRCLE } from '../features/circles/circle.fixtures';
import { AppRuntime } from './app-runtime';

const FIX = { lat: 60.17, lng: 24.94, accuracyMeters: 15 };

it('uploads a fix that starts the process without a screen', async () => {
  const services = createFakeServices();
  mockAccount({ circles: [FAMILY_CIRCLE] });
  const reportLocation = mockRoute('POST /v1/location/reports');
  await (await openSession(services)).close();
  const runtime = new AppRuntime(services);

  await services.backgroundLocation.handleFix(FIX);
  await runtime.close();

  expect(reportLocation.mock.calls.flatMap(([{ body }]) => body.pings)).toMatchObject([FIX]);
});

it('stops the updates when a fix arrives and nobody is signed in', async () => {
  const { backgroundLocation } = new AppRuntime(createFakeServices()).services;
  backgroundLocation.isUpdating = true;

  await backgroundLocation.handleFix(FIX);

  expect(backgroundLocation.isUpdating).toBe(false);
});
