import { SECOND_MS } from '@all-one/protocol';
import {
  createConnectedDeskCall,
  createDeskPhone,
  waitForDelivery,
} from '@all-one/test-support/desk-phone-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { expect, it } from 'vitest';
import { TRANSACTION_TIMEOUT_MS } from '../sip/retransmission';
import { DEFAULT_SESSION_SECONDS } from './session-timer';

const { server } = await startServersForFile();
const TIMER_HEADERS = { supported: 'timer', 'session-expires': '90' };
const REFRESH_INTERVAL_MS = (DEFAULT_SESSION_SECONDS / 2) * SECOND_MS;

it.each([
  [TIMER_HEADERS, '90;refresher=uac', 'timer'],
  [{ supported: 'timer', 'session-expires': '7200;refresher=uas' }, '1800;refresher=uas', 'timer'],
  [{ supported: 'timer', 'min-se': '3600' }, '3600;refresher=uac', 'timer'],
  [{}, '1800;refresher=uas', undefined],
])('answers %j with Session-Expires: %s', async (headers, expectedInterval, expectedRequire) => {
  const { call } = await createConnectedDeskCall(await startTestSipGateway(server), { headers });

  expect(call.response.headers['session-expires']).toBe(expectedInterval);
  expect(call.response.headers.require).toBe(expectedRequire);
});

it('refuses an interval under 90 s, and names the minimum', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));

  const response = await phone.sendRequest('INVITE', {
    headers: { ...TIMER_HEADERS, 'session-expires': '89' },
  });

  expect(response).toMatchObject({ status: 422, headers: { 'min-se': '90' } });
});

it('ends a call that the phone does not refresh', async () => {
  const gateway = await startTestSipGateway(server);
  const { call } = await createConnectedDeskCall(gateway, { headers: TIMER_HEADERS });

  gateway.clock.advanceTime(60 * SECOND_MS);

  await expect.poll(() => call.state).toBe('ended');
});

it('keeps a call that the phone refreshes', async () => {
  const gateway = await startTestSipGateway(server);
  const { call } = await createConnectedDeskCall(gateway, { headers: TIMER_HEADERS });

  gateway.clock.advanceTime(45 * SECOND_MS);
  await call.sendRequest('UPDATE', { headers: TIMER_HEADERS });
  gateway.clock.advanceTime(45 * SECOND_MS);

  expect(await call.sendRequest('OPTIONS')).toMatchObject({ status: 200 });
});

it('refreshes with UPDATE if the phone allows it', async () => {
  const gateway = await startTestSipGateway(server);
  const { call } = await createConnectedDeskCall(gateway, { headers: { allow: 'BYE, UPDATE' } });

  gateway.clock.advanceTime(REFRESH_INTERVAL_MS);

  await expect.poll(() => call.receivedRequests).toMatchObject([{ method: 'UPDATE', body: '' }]);
});

it('otherwise refreshes with its unchanged SDP, at every interval', async () => {
  const gateway = await startTestSipGateway(server);
  const { phone, call } = await createConnectedDeskCall(gateway);
  const expected = { method: 'INVITE', body: call.response.body };

  gateway.clock.advanceTime(REFRESH_INTERVAL_MS);
  await expect.poll(() => call.receivedRequests).toMatchObject([expected]);
  await waitForDelivery(phone);
  gateway.clock.advanceTime(REFRESH_INTERVAL_MS);

  await expect.poll(() => call.receivedRequests).toMatchObject([expected, expected]);
});

it('ends the call in the app if the phone no longer knows it', async () => {
  const gateway = await startTestSipGateway(server);
  const { endpoint, call } = await createConnectedDeskCall(gateway);
  call.stop();

  gateway.clock.advanceTime(REFRESH_INTERVAL_MS);

  await expect.poll(() => endpoint.listOutcomes()).toEqual(['no_ack']);
});

it.each([
  ['ends a call on hold', 'sendonly', 481],
  ['keeps a call with audio', 'sendrecv', 200],
])('%s if a refresh gets no response', async (_description, direction, status) => {
  const gateway = await startTestSipGateway(server);
  const { phone, call } = await createConnectedDeskCall(gateway);
  await call.setDirection(direction);
  await waitForDelivery(phone);
  phone.userAgent.filterMessage = (text) => !text.startsWith('INVITE');

  gateway.clock.advanceTime(REFRESH_INTERVAL_MS);
  gateway.clock.advanceTime(TRANSACTION_TIMEOUT_MS);

  expect(await call.sendRequest('OPTIONS')).toMatchObject({ status });
});
