import { createHash } from 'node:crypto';
import { MAX_SIP_ENDPOINTS, SIP_REALM } from '@all-one/protocol';
import { locateOnServer } from '@all-one/test-support/locate-content';
import { startTestServer } from '@all-one/test-support/test-server';
import { createSipEndpoint, createUserWithSipEndpoint } from '@all-one/test-support/test-sip';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function requestCreation(user, fields = {}) {
  const body = { label: 'Front desk', allowedIps: ['203.0.113.7'], ...fields };
  return user.sendRequest('POST', '/v1/sip-endpoints', body);
}

it('creates a pending endpoint with normalized input and generated credentials', async () => {
  const { body } = await requestCreation(await createTestUser(server), {
    label: '  Front   desk ',
    allowedIps: ['203.0.113.7/28', '192.168.001.010', '2001:DB8::1'],
  });

  expect(body).toEqual({
    id: expect.any(String),
    label: 'Front desk',
    allowedIps: ['203.0.113.0/28', '192.168.1.10', '2001:db8::1'],
    sipUsername: expect.stringMatching(/^ep[a-z2-9]{10}$/),
    password: expect.stringMatching(/^[A-Za-z2-9]{20}$/),
    state: 'pending',
    lastSeenAt: null,
  });
});

it('refuses a bad address by name', async () => {
  const response = await requestCreation(await createTestUser(server), {
    allowedIps: ['10.0.0.1', '10.0.0.300'],
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('10.0.0.300') },
  });
});

it('refuses an endpoint past the limit', async () => {
  const user = await createTestUser(server);
  await Promise.all(Array.from({ length: MAX_SIP_ENDPOINTS }, () => createSipEndpoint(user)));

  const response = await requestCreation(user);

  expect(response.body.code).toBe('sip_endpoint_limit');
});

it("lists only the caller's endpoints, oldest first", async () => {
  await createUserWithSipEndpoint(server);
  const { owner } = await createUserWithSipEndpoint(server, { label: 'Workshop' });
  await createSipEndpoint(owner, { label: 'Kitchen' });

  expect(await owner.callApi('GET', '/v1/sip-endpoints')).toMatchObject({
    sipDomain: 'sip.example.org',
    endpoints: [{ label: 'Workshop' }, { label: 'Kitchen' }],
  });
});

it('keeps the password and its HA1 out of the database and later responses', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { sipUsername, password } = endpoint;
  const ha1 = createHash('md5').update(`${sipUsername}:${SIP_REALM}:${password}`).digest('hex');

  await endpoint.authenticate();

  expect(await locateOnServer(server, [password, ha1])).toEqual([]);
  expect(JSON.stringify(await endpoint.getDetail())).not.toMatch(new RegExp(`${password}|${ha1}`));
});

it('keeps the state and the addresses of a renamed endpoint', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();

  const detail = await endpoint.update({ label: 'Lobby' });

  expect(detail).toMatchObject({ label: 'Lobby', state: 'active', allowedIps: ['127.0.0.1'] });
});

it('makes an enabled endpoint pending until it connects again', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();
  await endpoint.update({ isDisabled: true });

  expect(await endpoint.update({ isDisabled: false })).toMatchObject({ state: 'pending' });
});

it('accepts only the new password after a reset', async () => {
  const endpoint = await createUserWithSipEndpoint(server);

  const { password } = await endpoint.resetPassword();

  expect(await endpoint.authenticate()).toBeNull();
  expect(await endpoint.authenticate({ password })).toMatchObject({ id: endpoint.id });
});

it.each([
  [false, 'pending'],
  [true, 'disabled'],
])('gives an endpoint with isDisabled=%s the state %s at a reset', async (isDisabled, state) => {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.authenticate();
  await endpoint.update({ isDisabled });

  expect(await endpoint.resetPassword()).toMatchObject({ state });
});

it('refuses the credentials of a deleted endpoint', async () => {
  const endpoint = await createUserWithSipEndpoint(server);

  await endpoint.delete();

  expect(await endpoint.authenticate()).toBeNull();
});
