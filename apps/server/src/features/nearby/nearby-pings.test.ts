import { MINUTE_MS } from '@all-one/protocol';
import { locateOnServer } from '@all-one/test-support/locate-content';
import {
  createDiscoverableUser,
  createNearbyUser,
  deleteAllPings,
  HELSINKI,
} from '@all-one/test-support/test-nearby';
import { startTestServer } from '@all-one/test-support/test-server';
import type { TestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { setUserSuspended } from '../reports/report-service';
import { deleteStaleNearbyPings, saveNearbyPing } from './nearby-pings';
import { snapToCell } from './snap-to-cell';

const CELL = snapToCell(HELSINKI);

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.stop());
beforeEach(() => deleteAllPings(server));

const listPings = () => server.queryRows('SELECT user_id AS "userId", lat, lng FROM nearby_pings');
const locateCell = () => locateOnServer(server, [`"lat":${CELL.lat}`]);
const optOut = (user: TestUser) => user.callApi('PATCH', '/v1/me', { discoverable: false });

function waitForBlockedStatement() {
  return waitUntil(async () => {
    const rows = await server.queryRows(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length > 0;
  });
}

it("stores the cell's centre, and never the origin", async () => {
  const user = await createNearbyUser(server, HELSINKI);

  expect(await listPings()).toEqual([{ userId: user.id, ...CELL }]);
  expect(await locateOnServer(server, ['60.1699', '24.9441'])).toEqual([]);
});

it.each([
  ['opts out', optOut],
  ['is suspended', (user) => setUserSuspended(database, user.phoneNumber, true)],
  ['deletes the account', (user) => user.callApi('DELETE', '/v1/me')],
])('deletes the position of a user who %s', async (_description, hideUser) => {
  const user = await createNearbyUser(server, HELSINKI);
  expect(await locateCell()).toEqual(['public.nearby_cells', 'public.nearby_pings']);

  await hideUser(user);

  expect(await locateCell()).toEqual([]);
});

it('keeps the other pings in the cell of a user who opts out', async () => {
  const nearbyUser = await createNearbyUser(server, HELSINKI);

  await optOut(await createNearbyUser(server, HELSINKI));

  expect(await listPings()).toMatchObject([{ userId: nearbyUser.id }]);
});

it('deletes a ping that commits while the opt-out waits', async () => {
  const user = await createDiscoverableUser(server);
  const transaction = await database.startTransaction().execute();
  await saveNearbyPing(transaction, user.id, CELL, server.getTime());

  const pendingOptOut = optOut(user);
  await waitForBlockedStatement();
  await transaction.commit().execute();
  await pendingOptOut;

  expect(await listPings()).toEqual([]);
});

it('refuses a search that waits while the opt-out commits', async () => {
  const user = await createDiscoverableUser(server);
  const transaction = await database.startTransaction().execute();
  await transaction
    .updateTable('users')
    .set({ discoverable: false })
    .where('id', '=', user.id)
    .execute();

  const response = user.sendRequest('POST', '/v1/nearby/searches', { ...HELSINKI, radiusKm: 1 });
  await waitForBlockedStatement();
  await transaction.commit().execute();

  expect(await response).toMatchObject({ status: 403 });
  expect(await listPings()).toEqual([]);
});

it('purges a stale ping with its cell', async () => {
  await createNearbyUser(server, HELSINKI);
  server.advanceTime(31 * MINUTE_MS);

  await deleteStaleNearbyPings(database, server.getTime());

  expect(await locateCell()).toEqual([]);
});

it('purges only the stale pings of a cell', async () => {
  await createNearbyUser(server, HELSINKI);
  server.advanceTime(31 * MINUTE_MS);
  const activeUser = await createNearbyUser(server, HELSINKI);

  await deleteStaleNearbyPings(database, server.getTime());

  expect(await listPings()).toMatchObject([{ userId: activeUser.id }]);
});

it('keeps a ping that enters a stale cell during the purge', async () => {
  await createNearbyUser(server, HELSINKI);
  server.advanceTime(31 * MINUTE_MS);
  const user = await createDiscoverableUser(server);
  const transaction = await database.startTransaction().execute();
  await saveNearbyPing(transaction, user.id, CELL, server.getTime());

  const purge = deleteStaleNearbyPings(database, server.getTime());
  await waitForBlockedStatement();
  await transaction.commit().execute();
  await purge;

  expect(await listPings()).toMatchObject([{ userId: user.id }]);
});
