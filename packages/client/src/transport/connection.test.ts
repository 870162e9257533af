import { MAX_BACKOFF_DELAY_MS } from '@all-one/common';
import { createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, vi } from 'vitest';
import { IDLE_TIMEOUT_MS } from './socket-channel';

const server = await startTestServer();
afterAll(() => server.stop());

it('reports each state from offline to online', async () => {
  const device = await createTestDevice(server);
  const { events, connection } = device.session;
  const states = [];
  events.on('connectionChanged', () => states.push(connection.getState()));

  device.goOffline();
  await device.goOnline();

  expect(states).toEqual(['offline', 'connecting', 'syncing', 'online']);
});

it('reconnects after a server restart', async () => {
  const { session, clock } = await createTestDevice(server);
  await server.restart(() => waitUntil(() => session.connection.getState() === 'connecting'));

  clock.advanceTime(MAX_BACKOFF_DELAY_MS);

  await expect.poll(() => session.connection.getState()).toBe('online');
});

it('closes a socket that receives no heartbeat', async () => {
  const { session, clock } = await createTestDevice(server);

  clock.advanceTime(IDLE_TIMEOUT_MS);

  expect(session.connection.getState()).toBe('connecting');
});

it('catches up by reconnecting when the request for an event fails', async () => {
  const { session, clock, network, email } = await createTestDevice(server);
  const otherDevice = await createTestUser(server, email);
  network.dropNextResponse(/\/v1\/me$/);
  await otherDevice.callApi('PATCH', '/v1/me', { displayName: 'Maya' });
  await waitUntil(() => session.connection.getState() === 'connecting');

  clock.advanceTime(MAX_BACKOFF_DELAY_MS);

  await expect.poll(() => session.account.getCurrentUser()).toMatchObject({ displayName: 'Maya' });
});

it.each([200, 401, 502])(
  "treats a proxy's page with status %i as a network error",
  async (status) => {
    const { session, network } = await createTestDevice(server);
    vi.spyOn(network, 'fetch').mockResolvedValue(new Response('<html></html>', { status }));

    await expect(session.account.fetchDevices()).rejects.toMatchObject({ name: 'NetworkError' });
  },
);
