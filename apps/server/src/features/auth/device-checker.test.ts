import { randomUUID } from 'node:crypto';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';
import { DeviceChecker } from './device-checker';
import { verifyAccessToken } from './tokens';

const server = await startTestServer();
afterAll(() => server.stop());

it('refuses only the unknown device among concurrent checks', async () => {
  const { accessToken } = await createTestUser(server);
  const caller = await verifyAccessToken(server.context, accessToken);
  const callers = [caller, { ...caller, deviceId: randomUUID() }, caller];
  const checker = new DeviceChecker(server.context.database);

  const results = await Promise.allSettled(callers.map((item) => checker.assertDeviceExists(item)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
