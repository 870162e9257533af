import { NetworkError } from '@all-one/common';
import { ACCESS_TOKEN_TTL_MS } from '@all-one/protocol';
import { createDeviceWithPeer, createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, vi } from 'vitest';

const REFRESH_URL_PATTERN = /\/v1\/auth\/tokens$/;

const server = await startTestServer();
afterAll(() => server.stop());

it('shares one refresh among the requests that find the access token expired', async () => {
  const { session, network } = await createTestDevice(server);
  const fetchSpy = vi.spyOn(network, 'fetch');
  server.advanceTime(ACCESS_TOKEN_TTL_MS);

  await Promise.all([session.account.fetchDevices(), session.account.fetchDevices()]);

  expect(fetchSpy.mock.calls.filter(([url]) => REFRESH_URL_PATTERN.test(url))).toHaveLength(1);
});

it('refreshes an old access token before it sends a request', async () => {
  const { session, network, clock } = await createTestDevice(server);
  const fetchSpy = vi.spyOn(network, 'fetch');
  clock.shiftWallTime(ACCESS_TOKEN_TTL_MS);

  await session.account.fetchDevices();

  expect(fetchSpy.mock.calls[0][0]).toMatch(REFRESH_URL_PATTERN);
});

it('continues the outbox after a lost refresh response', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  server.advanceTime(ACCESS_TOKEN_TTL_MS);
  device.network.dropNextResponse(REFRESH_URL_PATTERN);
  await expect(device.session.account.fetchDevices()).rejects.toThrow(NetworkError);

  await device.restart();

  expect(await device.sendMessage({ conversationId, body: 'Hello' })).toMatchObject({
    sequence: 1,
  });
});

it.each([
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('stays signed in when the refresh fails with status %i', async (status, code) => {
  const { session, network, clock } = await createTestDevice(server);
  clock.shiftWallTime(ACCESS_TOKEN_TTL_MS);
  const response = Response.json({ code, message: 'Refused by the test' }, { status });
  vi.spyOn(network, 'fetch').mockResolvedValueOnce(response);

  await expect(session.account.fetchDevices()).rejects.toMatchObject({ code });

  expect(await session.account.fetchDevices()).toMatchObject([{ isCurrent: true }]);
});

it('stores no credentials from a refresh that ends after sign-out', async () => {
  const { session, network, clock, platform } = await createTestDevice(server);
  clock.shiftWallTime(ACCESS_TOKEN_TTL_MS);
  const { waitForResponse, releaseResponses } = network.holdResponses(REFRESH_URL_PATTERN);
  const request = session.account.fetchDevices();
  await waitForResponse();
  await session.signOut();

  releaseResponses();
  await Promise.allSettled([request]);

  expect(await platform.secureStorage.getItem('credentials')).toBeNull();
});
