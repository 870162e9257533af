import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@all-one/protocol';
import { TestDevice } from './test-device';
import { HOME } from './test-positions';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';
import { waitUntil } from './wait-until';

export async function createCircle(owner: TestUser, name = 'Family'): Promise<string> {
  return (await owner.callApi('POST', '/v1/circles', { name })).circleId;
}

export function inviteToCircle(inviter: TestUser, circleId: string, invitee: TestUser) {
  return inviter.callApi('POST', `/v1/circles/${circleId}/invitations`, { userId: invitee.id });
}

export async function addCircleMember(inviter: TestUser, circleId: string, user?: TestUser) {
  const member = user ?? (await createTestUser(inviter.server));
  await inviteToCircle(inviter, circleId, member);
  await member.callApi('POST', `/v1/circles/${circleId}/join`);
  return member;
}

/** Creates the circle "Family" of Alex, its owner, who has invited Maya. */
export async function createCircleWithInvitee(server: TestServer) {
  const [owner, invitee] = await Promise.all(
    ['Alex', 'Maya'].map(async (displayName) => {
      const user = await createTestUser(server);
      await user.callApi('PATCH', '/v1/me', { displayName });
      return user;
    }),
  );
  const circleId = await createCircle(owner);
  await inviteToCircle(owner, circleId, invitee);
  return { owner, invitee, circleId, circlePath: `/v1/circles/${circleId}` };
}

/** Creates the circle "Family" of Alex, its owner, and Maya. */
export async function createCircleWithMember(server: TestServer) {
  const { invitee: member, ...circle } = await createCircleWithInvitee(server);
  await member.callApi('POST', `${circle.circlePath}/join`);
  return { member, ...circle };
}

export async function findCircle(user: TestUser, circleId: string) {
  const { circles } = await user.callApi('GET', '/v1/circles');
  return circles.find((circle) => circle.id === circleId);
}

export function setPaused(user: TestUser, circleId: string, isPaused: boolean) {
  return user.callApi('PUT', `/v1/circles/${circleId}/pause`, { isPaused });
}

/** Saves "Home", with a radius of 100 m, unless `fields` says otherwise. Returns its id. */
export async function saveGeofence(user: TestUser, circleId: string, fields: object = {}) {
  const { id, ...body } = { id: randomUUID(), name: 'Home', radiusMeters: 100, ...HOME, ...fields };
  await user.callApi('PUT', `/v1/circles/${circleId}/geofences/${id}`, body);
  return id;
}

/** Creates an accurate ping at `HOME`, recorded `ageMs` before the server's time. */
export function createPing(server: TestServer, { ageMs = 0, ...fields } = {}) {
  const recordedAt = new Date(server.getTime().getTime() - ageMs).toISOString();
  return { ...HOME, accuracyMeters: 15, batteryPercent: 64, recordedAt, ...fields };
}

export function reportPings(user: TestUser, pings: object[], isLocationOff = false) {
  return user.callApi('POST', '/v1/location/reports', { isLocationOff, pings });
}

/** Reports one ping. The server's time advances around it, so that its timestamp is unique. */
export async function reportPosition(user: TestUser, fields: object = {}) {
  user.server.advanceTime(1);
  await reportPings(user, [createPing(user.server, fields)]);
  user.server.advanceTime(1);
}

export async function listLocations(user: TestUser, circleId: string) {
  return (await user.callApi('GET', `/v1/circles/${circleId}/locations`)).locations;
}

/** Returns the newest first. */
export function listStoredPings(server: TestServer, userId: string) {
  return server.context.database
    .selectFrom('circlePings')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('recordedAt', 'desc')
    .execute();
}

/** Creates a circle member's device that has reported one ping, from `HOME`. */
export async function createSharingDevice(server: TestServer) {
  const circle = await createCircleWithMember(server);
  await circle.member.waitForPendingEvents();
  const device = new TestDevice(server, circle.member.email);
  const { backgroundLocation, sqlite } = device.platform;
  await device.signIn();
  await device.session.circles.reportFromThisDevice();

  function deliverFix(position: Coordinates) {
    return device.session.circles.sharing.receiveFix({ accuracyMeters: 15, ...position });
  }
  function advanceTime(durationMs: number) {
    server.advanceTime(durationMs);
    device.clock.advanceTime(durationMs);
  }
  function countBufferedPings() {
    return sqlite.queryRows('SELECT id FROM buffered_pings').length;
  }
  function listPings() {
    return listStoredPings(server, device.userId);
  }
  async function waitForPingCount(expectedCount: number) {
    await waitUntil(async () => (await listPings()).length >= expectedCount);
    return listPings();
  }

  await deliverFix(HOME);
  advanceTime(1);
  return {
    ...circle,
    device,
    backgroundLocation,
    deliverFix,
    advanceTime,
    countBufferedPings,
    listPings,
    waitForPingCount,
  };
}
