import {
  createSharingDevice,
  reportPosition,
  saveGeofence,
} from '@all-one/test-support/test-circles';
import type { TestDevice } from '@all-one/test-support/test-device';
import { HOME, SCHOOL } from '@all-one/test-support/test-positions';
import { listPushPayloads } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function listAlertTexts({ session }: TestDevice) {
  await session.circles.sync.refreshCircles();
  return (await session.push.listCircleAlerts()).map(({ body }) => body);
}

async function createArrivalAlert() {
  const { device, owner, member, circleId } = await createSharingDevice(server);
  await saveGeofence(owner, circleId);
  await reportPosition(owner, SCHOOL);
  await reportPosition(owner, HOME);
  return { device, owner, data: (await listPushPayloads(member)).at(-1).data };
}

async function createSosAlert() {
  const { device, owner, member, circlePath } = await createSharingDevice(server);
  await owner.callApi('PUT', `${circlePath}/sos`);
  return { device, owner, circlePath, data: (await listPushPayloads(member)).at(-1).data };
}

it("replaces a member's arrival with their departure", async () => {
  const { device, owner } = await createArrivalAlert();

  await reportPosition(owner, SCHOOL);

  expect(await listAlertTexts(device)).toEqual(['Alex left Home']);
});

it('omits a dismissed arrival', async () => {
  const { device, data } = await createArrivalAlert();

  await device.session.push.dismissNotification(data);

  expect(await listAlertTexts(device)).toEqual([]);
});

it('keeps an SOS that is dismissed', async () => {
  const { device, data } = await createSosAlert();

  await device.session.push.dismissNotification(data);

  expect(await listAlertTexts(device)).toEqual(['Alex sent an SOS']);
});

it('treats the push of an SOS as obsolete once it has ended', async () => {
  const { device, owner, circlePath, data } = await createSosAlert();

  await owner.callApi('DELETE', `${circlePath}/sos`);

  expect(await listAlertTexts(device)).toEqual(['Alex ended the SOS']);
  expect(await device.session.push.isPushObsolete(data)).toBe(true);
});

it('keeps the push of an SOS that the device has not fetched yet', async () => {
  const { device, owner, member, circlePath } = await createSharingDevice(server);
  device.network.routeFrame = () => undefined;

  await owner.callApi('PUT', `${circlePath}/sos`);

  const { data } = (await listPushPayloads(member)).at(-1);
  expect(await device.session.push.isPushObsolete(data)).toBe(false);
});
