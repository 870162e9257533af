import { randomUUID } from 'node:crypto';
import { ACCESS_TOKEN_TTL_MS, SECOND_MS, UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import { sendRequest } from '@all-one/test-support/send-request';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import { DeviceChecker } from './device-checker';
import { verifyAccessToken } from './tokens';

const server = await startTestServer();
afterAll(() => server.stop());

function refreshTokens(refreshToken: string) {
  return sendRequest(server.url, 'POST', '/v1/auth/tokens', { body: { refreshToken } });
}

it.each([
  [ACCESS_TOKEN_TTL_MS - SECOND_MS, 200],
  [ACCESS_TOKEN_TTL_MS, 401],
])('answers an access token of age %i ms with status %i', async (ageMs, status) => {
  const user = await createTestUser(server);

  server.advanceTime(ageMs);

  expect(await user.sendRequest('GET', '/v1/me')).toMatchObject({ status });
});

it('refuses a refresh token in place of an access token', async () => {
  const user = await createTestUser(server);

  const response = await sendRequest(server.url, 'GET', '/v1/me', {
    accessToken: user.refreshToken,
  });

  expect(response.status).toBe(401);
});

it('refuses an access token in place of a refresh token, and keeps its device', async () => {
  const user = await createTestUser(server);

  const response = await refreshTokens(user.accessToken);

  expect(response.status).toBe(401);
  expect(await user.sendRequest('GET', '/v1/me')).toMatchObject({ status: 200 });
});

it('accepts a refresh token again while its successor is unused', async () => {
  const user = await createTestUser(server);
  await refreshTokens(user.refreshToken);

  expect(await refreshTokens(user.refreshToken)).toMatchObject({ status: 200 });
});

it('revokes a device whose refresh token is used after its successor', async () => {
  const user = await createTestUser(server);
  const { body: successor } = await refreshTokens(user.refreshToken);
  await refreshTokens(successor.refreshToken);

  await refreshTokens(user.refreshToken);

  expect(await user.sendRequest('GET', '/v1/me')).toMatchObject({ status: 401 });
});

it('refuses only the unknown device among concurrent checks', async () => {
  const { accessToken } = await createTestUser(server);
  const caller = await verifyAccessToken(server.context, accessToken);
  const callers = [caller, { ...caller, deviceId: randomUUID() }, caller];
  const checker = new DeviceChecker(server.context.database);

  const results = await Promise.allSettled(callers.map((item) => checker.assertDeviceExists(item)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

describe('revoking a device', () => {
  async function revokeSecondDevice() {
    const user = await createTestUser(server);
    const revokedDevice = await createTestUser(server, user.email);
    const { devices } = await user.callApi('GET', '/v1/devices');
    await user.callApi('DELETE', `/v1/devices/${devices.find((device) => !device.isCurrent).id}`);
    return { user, revokedDevice };
  }

  it('closes its socket', async () => {
    const { revokedDevice } = await revokeSecondDevice();

    expect(await revokedDevice.socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it('ends both of its tokens', async () => {
    const { revokedDevice } = await revokeSecondDevice();

    expect(await revokedDevice.sendRequest('GET', '/v1/me')).toMatchObject({ status: 401 });
    expect(await refreshTokens(revokedDevice.refreshToken)).toMatchObject({ status: 401 });
  });

  it('refuses its next socket', async () => {
    const { revokedDevice } = await revokeSecondDevice();
    const socket = await TestSocket.open(server.url);

    socket.sendFrame({ type: 'authenticate', accessToken: revokedDevice.accessToken });

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it("keeps the user's other device connected", async () => {
    const { user } = await revokeSecondDevice();
    await user.waitForPendingEvents();

    expect(user.socket.closeCode).toBeNull();
    expect(await user.callApi('GET', '/v1/devices')).toMatchObject({
      devices: [{ isCurrent: true }],
    });
  });
});
