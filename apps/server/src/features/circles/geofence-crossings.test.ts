import { MINUTE_MS } from '@all-one/protocol';
import {
  createCircleWithMember,
  createPing,
  findCircle,
  listLocations,
  reportPings,
  reportPosition,
  saveGeofence,
  setPaused,
} from '@all-one/test-support/test-circles';
import { getPositionNorthOfHome, HOME, SCHOOL } from '@all-one/test-support/test-positions';
import { listPushPayloads } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import type { TestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

/** The geofence "Home" has a radius of 100 m, and the member is 1 km from it. */
async function createMemberAwayFromHome() {
  const circle = await createCircleWithMember(server);
  const geofenceId = await saveGeofence(circle.owner, circle.circleId);
  await reportPosition(circle.member, SCHOOL);
  return { ...circle, geofenceId };
}

async function reportDistancesFromHome(user: TestUser, distancesMeters: number[]) {
  for (const distanceMeters of distancesMeters) {
    await reportPosition(user, getPositionNorthOfHome(distanceMeters));
  }
}

async function listCrossingTexts(user: TestUser) {
  const payloads = await listPushPayloads(user);
  return payloads
    .filter(({ data }) => ['arrived', 'departed'].includes(data.eventType))
    .map(({ body }) => body);
}

it('announces an arrival and a departure once each', async () => {
  const { owner, member } = await createMemberAwayFromHome();

  await reportDistancesFromHome(member, [50, 0, 400, 800]);

  expect(await listCrossingTexts(owner)).toEqual(['Maya arrived at Home', 'Maya left Home']);
});

it('does not notify the member who arrives', async () => {
  const { member } = await createMemberAwayFromHome();

  await reportPosition(member, HOME);

  expect(await listCrossingTexts(member)).toEqual([]);
});

it('announces one arrival for pings that alternate around the boundary', async () => {
  const { owner, member } = await createMemberAwayFromHome();

  await reportDistancesFromHome(member, [95, 110, 90, 180, 99, 130]);

  expect(await listCrossingTexts(owner)).toEqual(['Maya arrived at Home']);
});

it('shows the uncertainty of a 3,000 m fix over Home, and announces no arrival', async () => {
  const { owner, member, circleId } = await createMemberAwayFromHome();

  await reportPosition(member, { ...HOME, accuracyMeters: 3000 });

  expect(await listLocations(owner, circleId)).toMatchObject([{ accuracyMeters: 3000 }]);
  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('announces nothing for a ping that was buffered for more than 5 minutes', async () => {
  const { owner, member } = await createMemberAwayFromHome();
  const ping = createPing(server, HOME);
  server.advanceTime(6 * MINUTE_MS);

  await reportPings(member, [ping]);

  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('announces nothing for the backlog behind the newest ping', async () => {
  const { owner, member } = await createMemberAwayFromHome();
  const olderPing = createPing(server, HOME);
  await reportPosition(member, SCHOOL);

  await reportPings(member, [olderPing]);

  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('announces a departure before the arrival that the same ping proves', async () => {
  const { owner, member, circleId } = await createMemberAwayFromHome();
  await saveGeofence(owner, circleId, { name: 'School', ...SCHOOL });

  await reportPosition(member, HOME);

  expect(await listCrossingTexts(owner)).toEqual(['Maya left School', 'Maya arrived at Home']);
});

it('announces nothing when a geofence is created around a member', async () => {
  const { owner, member, circleId } = await createMemberAwayFromHome();
  await saveGeofence(owner, circleId, { name: 'School', ...SCHOOL });

  await reportPosition(member, SCHOOL);

  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('announces nothing when a geofence is moved onto a member', async () => {
  const { owner, member, circleId, geofenceId } = await createMemberAwayFromHome();
  await saveGeofence(owner, circleId, { id: geofenceId, ...SCHOOL });

  await reportPosition(member, SCHOOL);

  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('does not announce a move that happened during a pause', async () => {
  const { owner, member, circleId } = await createMemberAwayFromHome();
  await setPaused(member, circleId, true);
  await setPaused(member, circleId, false);

  await reportPosition(member, HOME);

  expect(await listCrossingTexts(owner)).toEqual([]);
});

it('lists an arrival for a member who has muted the circle, without notifying them', async () => {
  const { owner, member, circleId, circlePath } = await createMemberAwayFromHome();
  await owner.callApi('PUT', `${circlePath}/mute`, { isMuted: true });

  await reportPosition(member, HOME);

  const { events } = await findCircle(owner, circleId);
  expect(events[0]).toMatchObject({ type: 'arrived', geofenceName: 'Home', isNotified: false });
  expect(await listCrossingTexts(owner)).toEqual([]);
});
