import {
  createDeskPhone,
  UNKNOWN_NUMBER,
  waitForCallState,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import {
  createGroupWithSipEndpoint,
  createUserWithSipEndpoint,
} from '@all-one/test-support/test-sip';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { expect, it } from 'vitest';
import { answerChallenge } from '../../../../dev/fakes/sip-phone/answer-challenge';
import { createRequest } from '../sip/dialog';
import { MAX_REFUSALS_PER_MINUTE } from './authenticator';
import { NONCE_GENERATION_MS } from './nonce-store';

const { server } = await startServersForFile();
const UNLISTED_ADDRESS = '192.0.2.7';

async function repeatAction(count: number, runAction: () => Promise<unknown>) {
  for (let index = 0; index < count; index++) await runAction();
}

/** Returns a function that sends a new REGISTER with the same Authorization header each time. */
async function captureAuthorization(gateway) {
  const { endpoint, phone } = await createDeskPhone(gateway);
  const { userAgent } = phone;
  const dialog = userAgent.createDialog();
  const request = createRequest(dialog, 'REGISTER');
  const authorization = answerChallenge(endpoint, request, await userAgent.sendRequest(request));
  return () =>
    userAgent.sendRequest(createRequest(dialog, 'REGISTER', { headers: { authorization } }));
}

it.each([
  ['a wrong password', { password: 'wrong' }],
  ['an unknown username', { sipUsername: 'unknown' }],
  ['an unlisted address', { allowedIps: ['198.51.100.1'] }],
])('refuses a call with %s', async (_description, options) => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server), options);

  const call = await phone.dialNumber(UNKNOWN_NUMBER);

  expect(await waitForFinalStatus(call)).toBe(403);
});

it('gives each copy of a request the same challenge, and another request a new one', async () => {
  const { userAgent } = (await createDeskPhone(await startTestSipGateway(server))).phone;
  const dialog = userAgent.createDialog();
  const request = createRequest(dialog, 'REGISTER');

  const first = await userAgent.sendRequest(request);
  const repeated = await userAgent.sendRequest(request);
  const next = await userAgent.sendRequest(createRequest(dialog, 'REGISTER'));

  expect(repeated).toEqual(first);
  expect(next.headers['www-authenticate']).not.toBe(first.headers['www-authenticate']);
});

it('challenges a replayed digest again', async () => {
  const sendRegister = await captureAuthorization(await startTestSipGateway(server));

  const responses = [await sendRegister(), await sendRegister()];

  expect(responses).toMatchObject([{ status: 200 }, { status: 401 }]);
});

it('tells a phone that its expired nonce is stale', async () => {
  const gateway = await startTestSipGateway(server);
  const sendRegister = await captureAuthorization(gateway);

  gateway.clock.advanceTime(2 * NONCE_GENERATION_MS);

  expect((await sendRegister()).headers['www-authenticate']).toContain('stale=true');
});

it('makes an endpoint failing after five wrong passwords from its address', async () => {
  const gateway = await startTestSipGateway(server);
  const { endpoint, phone } = await createDeskPhone(gateway, { password: 'wrong' });

  await repeatAction(5, () => phone.sendRequest('REGISTER'));

  expect(await endpoint.getState()).toBe('failing');
});

it('keeps an endpoint active after ten challenged calls and five wrong passwords from an unlisted address', async () => {
  const gateway = await startTestSipGateway(server, { SIP_TRUSTED_PROXIES: '127.0.0.1' });
  const { endpoint, phoneNumber } = await createGroupWithSipEndpoint(server);
  const phone = await gateway.startPhone(endpoint);
  const otherPhone = await gateway.startPhone(endpoint, { password: 'wrong' });
  const headers = { 'x-forwarded-for': UNLISTED_ADDRESS };

  await repeatAction(10, async () => {
    const call = await phone.dialNumber(phoneNumber);
    await waitForCallState(call, 'connected');
    await call.hangUp();
  });
  await repeatAction(5, () => otherPhone.sendRequest('REGISTER', { headers }));

  expect(await endpoint.getState()).toBe('active');
});

it('stops checking the passwords of an address that keeps failing', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server), { password: 'wrong' });

  await repeatAction(MAX_REFUSALS_PER_MINUTE, () => phone.sendRequest('REGISTER'));

  expect(await phone.sendRequest('REGISTER')).toMatchObject({ status: 503 });
});

it.each([
  ['accepts the address that a trusted proxy forwards', '127.0.0.0/8', '192.0.2.7', 200],
  ['accepts a forwarded IPv6 address', '127.0.0.1', '2001:db8::7', 200],
  [
    'ignores what the phone put before the entry of the proxy',
    '127.0.0.1',
    '192.0.2.7, 203.0.113.1',
    403,
  ],
  ['ignores X-Forwarded-For from any other sender', '198.51.100.1', '192.0.2.7', 403],
])('%s', async (_description, trustedProxies, forwardedFor, status) => {
  const gateway = await startTestSipGateway(server, { SIP_TRUSTED_PROXIES: trustedProxies });
  const allowedIps = ['192.0.2.0/24', '2001:db8::/32'];
  const phone = await gateway.startPhone(await createUserWithSipEndpoint(server, { allowedIps }));

  const response = await phone.sendRequest('REGISTER', {
    headers: { 'x-forwarded-for': forwardedFor },
  });

  expect(response).toMatchObject({ status });
});
