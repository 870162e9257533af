import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createRingingSipCall,
  createUserWithSipEndpoint,
  endSession,
} from '@all-one/test-support/test-sip';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

// Allows three unknown numbers an hour, and 12 calls to one user.
const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 0.1 } });
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function dialAll(endpoint, numbers: string[]) {
  return Promise.all(numbers.map((number) => endpoint.dial(number)));
}

it('refuses any new number once the endpoint has tried too many unknown ones', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { phoneNumber } = await createTestUser(server);

  await dialAll(endpoint, ['00000001', '00000002', '00000003']);

  expect(await endpoint.dial(phoneNumber)).toEqual({ state: 'refused', reason: 'rate_limited' });
});

it('still rings a number that the endpoint has reached before', async () => {
  const { endpoint, callee, sessionId } = await createRingingSipCall(server);
  await endSession(server, sessionId);

  await dialAll(endpoint, ['00000001', '00000002', '00000003']);

  expect(await endpoint.dial(callee.phoneNumber)).toMatchObject({ state: 'ringing' });
});

it('still rings an earlier callee after the rate limiter has dropped that lookup', async () => {
  const { endpoint, callee, sessionId } = await createRingingSipCall(server);
  await endSession(server, sessionId);
  await server.queryRows('DELETE FROM rate_limits');

  await dialAll(endpoint, ['00000001', '00000002', '00000003']);

  expect(await endpoint.dial(callee.phoneNumber)).toMatchObject({ state: 'ringing' });
});

it('does not count numbers that nobody can have', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { phoneNumber } = await createTestUser(server);

  await dialAll(endpoint, ['100', '*97', 'voicemail']);

  expect(await endpoint.dial(phoneNumber)).toMatchObject({ state: 'ringing' });
});

it('limits how often an endpoint calls one user', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { phoneNumber } = await createTestUser(server);
  await endpoint.dial(phoneNumber);

  await dialAll(endpoint, Array(11).fill(phoneNumber));

  expect(await endpoint.dial(phoneNumber)).toEqual({ state: 'refused', reason: 'rate_limited' });
});
