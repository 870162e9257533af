import { CIRCLE_PING_TTL_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import {
  createCircleWithMember,
  createPing,
  listLocations,
  listStoredPings,
  reportPings,
  reportPosition,
  setPaused,
} from '@all-one/test-support/test-circles';
import { HOME, SCHOOL } from '@all-one/test-support/test-positions';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import { deleteExpiredLocations } from './delete-locations';

const server = await startTestServer();
afterAll(() => server.stop());

describe('reports', () => {
  it('shows a ping with its accuracy, battery level and time of recording', async () => {
    const { owner, member, circleId } = await createCircleWithMember(server);
    const ping = createPing(server);
    server.advanceTime(3 * MINUTE_MS);

    await reportPings(member, [ping]);

    expect(await listLocations(owner, circleId)).toEqual([{ ...ping, userId: member.id }]);
  });

  it('does not move a member back to an older ping that arrives later', async () => {
    const { owner, member, circleId } = await createCircleWithMember(server);
    const olderPing = createPing(server, HOME);
    await reportPosition(member, SCHOOL);

    await reportPings(member, [olderPing]);

    expect(await listLocations(owner, circleId)).toMatchObject([SCHOOL]);
  });

  it('stores a repeated ping once', async () => {
    const { member } = await createCircleWithMember(server);
    const ping = createPing(server);

    await Promise.all([reportPings(member, [ping]), reportPings(member, [ping])]);

    expect(await listStoredPings(server, member.id)).toHaveLength(1);
  });

  it('stores nothing for a user who is active in no circle', async () => {
    const { member, circleId } = await createCircleWithMember(server);
    await setPaused(member, circleId, true);

    await reportPosition(member);

    expect(await listStoredPings(server, member.id)).toEqual([]);
  });

  it("gives a ping from slightly in the future the server's time", async () => {
    const { member } = await createCircleWithMember(server);

    await reportPings(member, [createPing(server, { ageMs: -5 * SECOND_MS })]);

    expect(await listStoredPings(server, member.id)).toMatchObject([
      { recordedAt: server.getTime() },
    ]);
  });

  it('ignores a ping from far in the future, and keeps the others', async () => {
    const { member } = await createCircleWithMember(server);

    await reportPings(member, [
      createPing(server, { ageMs: -2 * HOUR_MS }),
      createPing(server, SCHOOL),
    ]);

    expect(await listStoredPings(server, member.id)).toMatchObject([SCHOOL]);
  });

  it.each([{ lat: 91 }, { accuracyMeters: -1 }, { batteryPercent: 101 }])(
    'refuses a ping with %j',
    async (fields) => {
      const user = await createTestUser(server);

      await expect(reportPosition(user, fields)).rejects.toThrow('invalid_request');
    },
  );

  it("tells the circle that a member's location is off", async () => {
    const { owner, member, circlePath } = await createCircleWithMember(server);

    await reportPings(member, [], true);

    const { locationOffUserIds } = await owner.callApi('GET', `${circlePath}/locations`);
    expect(locationOffUserIds).toEqual([member.id]);
  });
});

describe('the reporting device', () => {
  it('refuses a report from a second device', async () => {
    const { member } = await createCircleWithMember(server);
    const tablet = await createTestUser(server, member.email);

    await expect(reportPosition(tablet)).rejects.toThrow('forbidden');
  });

  it('refuses the first device once another has taken over', async () => {
    const { member } = await createCircleWithMember(server);
    const tablet = await createTestUser(server, member.email);

    await tablet.callApi('PUT', '/v1/location/reporter');

    await expect(reportPosition(member)).rejects.toThrow('forbidden');
  });

  it('accepts another device once the first has signed out', async () => {
    const { owner, member, circleId } = await createCircleWithMember(server);
    const tablet = await createTestUser(server, member.email);
    await member.callApi('POST', '/v1/auth/revocations', { refreshToken: member.refreshToken });

    await reportPosition(tablet, SCHOOL);

    expect(await listLocations(owner, circleId)).toMatchObject([SCHOOL]);
  });
});

describe('deletion', () => {
  it('hides a ping after 24 hours, before it is purged', async () => {
    const { owner, member, circleId } = await createCircleWithMember(server);
    await reportPosition(member);

    server.advanceTime(CIRCLE_PING_TTL_MS);

    expect(await listLocations(await createTestUser(server, owner.email), circleId)).toEqual([]);
  });

  it('purges only the pings that are 24 hours old', async () => {
    const { member } = await createCircleWithMember(server);
    await reportPosition(member, HOME);
    server.advanceTime(MINUTE_MS);
    await reportPosition(member, SCHOOL);
    server.advanceTime(CIRCLE_PING_TTL_MS - SECOND_MS);

    await deleteExpiredLocations(server.context);

    expect(await listStoredPings(server, member.id)).toMatchObject([SCHOOL]);
  });

  it('purges events after 24 hours', async () => {
    await createCircleWithMember(server);
    server.advanceTime(CIRCLE_PING_TTL_MS);

    await deleteExpiredLocations(server.context);

    expect(await server.queryRows('SELECT FROM circle_events')).toEqual([]);
  });

  it('deletes the pings of a deleted account at once', async () => {
    const { member } = await createCircleWithMember(server);
    await reportPosition(member);

    await member.callApi('DELETE', '/v1/me');

    expect(await listStoredPings(server, member.id)).toEqual([]);
  });
});
