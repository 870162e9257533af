import {
  createConnectedDeskCall,
  createDeskPhone,
  expectTwoWayAudio,
  UNKNOWN_NUMBER,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { expect, it } from 'vitest';
import { MAX_BODY_LENGTH } from './handle-request';
import { createRequest } from './sip/dialog';

const { server } = await startServersForFile();

it.each(['UDP', 'TCP', 'TLS'])(
  'accepts REGISTER and OPTIONS over %s, and activates the endpoint',
  async (transport) => {
    const { endpoint, phone } = await createDeskPhone(await startTestSipGateway(server), {
      transport,
    });

    const responses = [await phone.sendRequest('REGISTER'), await phone.sendRequest('OPTIONS')];

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await endpoint.getState()).toBe('active');
  },
);

it.each([
  ['120', '120'],
  ['86400', '600'],
  [undefined, '600'],
  ['0', undefined],
])('answers a registration for Expires: %s with expires=%s', async (expires, expected) => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));

  const { status, headers } = await phone.sendRequest('REGISTER', { headers: { expires } });

  expect(status).toBe(200);
  expect(headers.contact?.[0].params.expires).toBe(expected);
});

it('responds to the source of a phone behind NAT, and reports it in Via', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const [address, port] = phone.userAgent.getFlow().localHostPort.split(':');
  const via = 'SIP/2.0/UDP phone.invalid:5060;branch=z9hG4bK1';

  const { headers } = await phone.sendRequest('OPTIONS', { headers: { via: `${via};rport` } });

  expect(headers.via).toBe(`${via};rport=${port};received=${address}`);
});

it.each([
  ['an unsupported method', 'SUBSCRIBE', {}, 405],
  ['an oversized body', 'INVITE', { body: 'a'.repeat(MAX_BODY_LENGTH + 1) }, 413],
  ['an unsupported extension', 'INVITE', { headers: { require: '100rel' } }, 420],
  ['a BYE outside any call', 'BYE', {}, 481],
])('refuses %s', async (_description, method, content, status) => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));

  expect(await phone.sendRequest(method, content)).toMatchObject({ status });
});

it.each([
  ['an unlisted address behind a trusted proxy', { 'x-forwarded-for': '192.0.2.7' }],
  ['a sender that lacks the To tag', { to: { uri: 'sip:a', params: { tag: '1' } } }],
])('keeps a call after a BYE from %s', async (_description, headers) => {
  const gateway = await startTestSipGateway(server, { SIP_TRUSTED_PROXIES: '127.0.0.1' });
  const { endpoint, call, device } = await createConnectedDeskCall(gateway);
  const { userAgent } = await gateway.startPhone(endpoint);

  const response = await userAgent.sendRequest(createRequest(call.dialog, 'BYE', { headers }));

  expect(response).toMatchObject({ status: 481 });
  await expectTwoWayAudio(call, device);
});

it('responds 503 while the server is unreachable', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  let status;

  await server.restart(async () => {
    status = await waitForFinalStatus(await phone.dialNumber(UNKNOWN_NUMBER));
  });

  expect(status).toBe(503);
});

it('responds 503, and logs why, if SIP_SECRET differs from that of the server', async () => {
  const gateway = await startTestSipGateway(server, { SIP_SECRET: 'a'.repeat(32) });
  const { phone } = await createDeskPhone(gateway);

  expect(await phone.sendRequest('REGISTER')).toMatchObject({ status: 503 });
  expect(gateway.logLines.at(-1)).toContain('SIP_SECRET');
});
