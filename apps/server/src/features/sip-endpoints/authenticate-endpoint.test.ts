import { SIP_FAILURE_THRESHOLD, SIP_FAILURE_WINDOW_MS } from '@all-one/protocol';
import { startTestServer } from '@all-one/test-support/test-server';
import { createUserWithSipEndpoint } from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';
import { setUserSuspended } from '../reports/report-service';

const UNLISTED_ADDRESS = '127.0.0.2';

const server = await startTestServer();
afterAll(() => server.stop());

function sendWrongPasswords(endpoint, requestCount: number, fields = {}) {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      endpoint.authenticate({ password: 'wrong', ...fields }),
    ),
  );
}

it.each(['REGISTER', 'INVITE'])('makes an endpoint active at its first %s', async (method) => {
  const endpoint = await createUserWithSipEndpoint(server);

  await endpoint.authenticate({ method });

  expect(await endpoint.getDetail()).toMatchObject({
    state: 'active',
    lastSeenAt: server.getTime().toISOString(),
  });
});

it('returns the allowed addresses to the gateway', async () => {
  const allowedIps = ['127.0.0.1', '203.0.113.0/28'];
  const endpoint = await createUserWithSipEndpoint(server, { allowedIps });

  expect(await endpoint.authenticate()).toEqual({ id: endpoint.id, allowedIps });
});

it.each([
  [['203.0.113.0/28'], '203.0.113.15', 'registered'],
  [['203.0.113.0/28'], '203.0.113.16', 'address_not_allowed'],
  [['2001:db8::/32'], '2001:db8::7', 'registered'],
  [[], '127.0.0.1', 'address_not_allowed'],
])('with allowedIps=%j, records %s as %s', async (allowedIps, sourceAddress, outcome) => {
  const endpoint = await createUserWithSipEndpoint(server, { allowedIps });

  await endpoint.authenticate({ sourceAddress });

  expect(await endpoint.listOutcomes()).toEqual([outcome]);
});

it.each([
  ['wrong_password', { password: 'wrong' }],
  ['address_not_allowed', { sourceAddress: UNLISTED_ADDRESS }],
  ['unknown_source', { password: 'wrong', sourceAddress: UNLISTED_ADDRESS }],
])('refuses a request as %s', async (outcome, fields) => {
  const endpoint = await createUserWithSipEndpoint(server);

  expect(await endpoint.authenticate(fields)).toBeNull();
  expect(await endpoint.getDetail()).toMatchObject({ lastSeenAt: null, attempts: [{ outcome }] });
});

it.each(['nobody', '', 'ep\0'])('refuses username=%j', async (username) => {
  const endpoint = await createUserWithSipEndpoint(server);

  expect(await endpoint.authenticate({ username })).toBeNull();
});

it.each([
  [SIP_FAILURE_THRESHOLD - 1, 'pending'],
  [SIP_FAILURE_THRESHOLD, 'failing'],
])('after %i concurrent wrong passwords, has state=%s', async (requestCount, state) => {
  const endpoint = await createUserWithSipEndpoint(server);

  await sendWrongPasswords(endpoint, requestCount);

  expect(await endpoint.getState()).toBe(state);
});

it.each([
  [SIP_FAILURE_WINDOW_MS, 'failing'],
  [SIP_FAILURE_WINDOW_MS + 1, 'pending'],
])('after five wrong passwords in %i ms, has state=%s', async (durationMs, state) => {
  const endpoint = await createUserWithSipEndpoint(server);
  await sendWrongPasswords(endpoint, 1);

  server.advanceTime(durationMs);
  await sendWrongPasswords(endpoint, SIP_FAILURE_THRESHOLD - 1);

  expect(await endpoint.getState()).toBe(state);
});

it('stays active when the wrong passwords come from an unlisted address', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();

  await sendWrongPasswords(endpoint, SIP_FAILURE_THRESHOLD, { sourceAddress: UNLISTED_ADDRESS });

  expect(await endpoint.getState()).toBe('active');
});

it('restores a failing endpoint and starts a new count after a valid digest', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await sendWrongPasswords(endpoint, SIP_FAILURE_THRESHOLD);

  await endpoint.authenticate();
  await sendWrongPasswords(endpoint, 1);

  expect(await endpoint.getState()).toBe('active');
});

it('refuses a disabled endpoint and keeps it disabled', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.update({ isDisabled: true });

  await sendWrongPasswords(endpoint, SIP_FAILURE_THRESHOLD);

  expect(await endpoint.authenticate()).toBeNull();
  expect(await endpoint.getDetail()).toMatchObject({
    state: 'disabled',
    attempts: [{ outcome: 'endpoint_disabled' }],
  });
});

it("refuses a suspended user's endpoint", async () => {
  const endpoint = await createUserWithSipEndpoint(server);

  await setUserSuspended(server.context.database, endpoint.owner.phoneNumber, true);

  expect(await endpoint.authenticate()).toBeNull();
});
