import { MAX_GEOFENCES_PER_CIRCLE } from '@all-one/protocol';
import {
  createCircle,
  createCircleWithMember,
  findCircle,
  saveGeofence,
} from '@all-one/test-support/test-circles';
import { SCHOOL } from '@all-one/test-support/test-positions';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it("lets a member edit another member's geofence", async () => {
  const { owner, member, circleId } = await createCircleWithMember(server);
  const id = await saveGeofence(owner, circleId);
  const expected = { id, name: 'School', radiusMeters: 250, ...SCHOOL };

  await saveGeofence(member, circleId, expected);

  expect((await findCircle(owner, circleId)).geofences).toEqual([expected]);
});

it('deletes a geofence', async () => {
  const { owner, member, circleId, circlePath } = await createCircleWithMember(server);
  const id = await saveGeofence(owner, circleId);

  await member.callApi('DELETE', `${circlePath}/geofences/${id}`);

  expect((await findCircle(owner, circleId)).geofences).toEqual([]);
});

it.each([
  ['PUT', { name: 'School', radiusMeters: 100, ...SCHOOL }],
  ['DELETE', undefined],
])('leaves a geofence unchanged by a %s through another circle', async (method, body) => {
  const { owner, member, circleId } = await createCircleWithMember(server);
  const id = await saveGeofence(owner, circleId);

  await member.sendRequest(
    method,
    `/v1/circles/${await createCircle(member)}/geofences/${id}`,
    body,
  );

  expect((await findCircle(owner, circleId)).geofences).toMatchObject([{ id, name: 'Home' }]);
});

it.each([{ name: ' ' }, { radiusMeters: 99 }, { radiusMeters: 1001 }])(
  'refuses %j',
  async (fields) => {
    const { owner, circleId } = await createCircleWithMember(server);

    await expect(saveGeofence(owner, circleId, fields)).rejects.toThrow('invalid_request');
  },
);

it('refuses a geofence past the limit', async () => {
  const { owner, circleId } = await createCircleWithMember(server);
  await Promise.all(
    Array.from({ length: MAX_GEOFENCES_PER_CIRCLE }, () => saveGeofence(owner, circleId)),
  );

  await expect(saveGeofence(owner, circleId)).rejects.toThrow('too_many_geofences');
});
