import {
  createConnectedDeskCall,
  createRingingDeskCall,
  expectTwoWayAudio,
  waitForCallState,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import { listCalls } from '@all-one/test-support/test-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { waitUntil } from '@all-one/test-support/wait-until';
import { expect, it } from 'vitest';
import { createSdpContent } from '../../../../dev/fakes/sip-phone/fake-sip-call';
import { createRequest } from '../sip/dialog';
import { serializeMessage } from '../sip/message';
import { T1_MS, TRANSACTION_TIMEOUT_MS } from '../sip/retransmission';

const { server } = await startServersForFile();

/** Drops the next message that starts with `prefix`, and resolves with it. */
function dropNextMessage({ userAgent }, prefix: string) {
  return new Promise<string>((resolve) => {
    userAgent.filterMessage = (text) => {
      if (!text.startsWith(prefix)) return true;
      userAgent.filterMessage = () => true;
      resolve(text);
      return false;
    };
  });
}

it('makes the offer for an INVITE without one, and takes the answer from the ACK', async () => {
  const gateway = await startTestSipGateway(server);

  const { call, device } = await createConnectedDeskCall(gateway, { createBody: () => '' });

  await expectTwoWayAudio(call, device);
});

it.each([
  ['TLS', true],
  ['UDP', false],
])('includes an SRTP key in its offer over %s: %s', async (transport, expected) => {
  const gateway = await startTestSipGateway(server);

  const { call } = await createConnectedDeskCall(gateway, {
    transport,
    isEncrypted: expected,
    createBody: () => '',
  });

  expect(call.response.body.includes('a=crypto')).toBe(expected);
});

it.each([
  ['INVITE', 'sendonly', 'recvonly'],
  ['INVITE', 'inactive', 'inactive'],
  ['UPDATE', 'sendonly', 'recvonly'],
])('answers an %s that is %s with %s', async (method, direction, expected) => {
  const { call } = await createConnectedDeskCall(await startTestSipGateway(server));

  const response = await call.sendRequest(
    method,
    createSdpContent(call.audio.createSdp(direction)),
  );

  expect(response.body).toContain(`a=${expected}`);
});

it('lets an INVITE without an offer end a hold', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));
  await call.setDirection('inactive');

  await call.sendInvite({});

  await expectTwoWayAudio(call, device);
});

it('keeps the call after it refuses a new offer', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));

  const response = await call.sendInvite(
    createSdpContent(call.audio.createSdp().replace('PCMU', 'G722')),
  );

  expect(response).toMatchObject({ status: 488 });
  await expectTwoWayAudio(call, device);
});

it('refuses a request with an old CSeq', async () => {
  const { call } = await createConnectedDeskCall(await startTestSipGateway(server));

  const response = await call.sendRequest('BYE', { headers: { cseq: { seq: 1, method: 'BYE' } } });

  expect(response).toMatchObject({ status: 500 });
});

it('does not ring twice for a retransmitted INVITE', async () => {
  const { phone, call, callee } = await createRingingDeskCall(await startTestSipGateway(server));
  const repeatedResponse = dropNextMessage(phone, 'SIP/2.0');

  phone.userAgent.getFlow().sendData(serializeMessage(call.invite));

  expect(await repeatedResponse).toMatch(/^SIP\/2.0 180/);
  expect(await listCalls(callee)).toHaveLength(1);
});

it.each([
  [200, ({ device }) => device.acceptIncomingCall()],
  [603, ({ device, callId }) => device.calls.declineCall(callId)],
])('repeats a lost %i response', async (status, respondInApp) => {
  const gateway = await startTestSipGateway(server);
  const deskCall = await createRingingDeskCall(gateway);
  await Promise.all([dropNextMessage(deskCall.phone, `SIP/2.0 ${status}`), respondInApp(deskCall)]);

  gateway.clock.advanceTime(T1_MS);

  expect(await waitForFinalStatus(deskCall.call)).toBe(status);
});

it('repeats a lost BYE', async () => {
  const gateway = await startTestSipGateway(server);
  const { phone, call, device } = await createConnectedDeskCall(gateway);
  await Promise.all([dropNextMessage(phone, 'BYE'), device.calls.hangUp()]);

  gateway.clock.advanceTime(T1_MS);

  await waitForCallState(call, 'ended');
});

it('ends a call whose answer is never acknowledged', async () => {
  const gateway = await startTestSipGateway(server);
  const { endpoint, phone, call, device } = await createRingingDeskCall(gateway);
  await Promise.all([dropNextMessage(phone, 'ACK'), device.acceptIncomingCall()]);

  gateway.clock.advanceTime(TRANSACTION_TIMEOUT_MS);

  await waitForCallState(call, 'ended');
  await expect.poll(() => endpoint.listOutcomes()).toEqual(['no_ack']);
});

it('routes its BYE through the proxies that recorded the route', async () => {
  const route = '<sip:near.invalid;lr;state=YQ==>, <sip:[2001:db8::1];lr>';
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server), {
    headers: { 'record-route': route },
  });

  device.calls.hangUp();

  expect(call.response.headers['record-route']).toBe(route);
  await expect
    .poll(() => call.receivedRequests)
    .toMatchObject([{ method: 'BYE', headers: { route } }]);
});

it("sends its BYE over the connection of the phone's latest request", async () => {
  const gateway = await startTestSipGateway(server);
  const { endpoint, call, device } = await createConnectedDeskCall(gateway, { transport: 'TCP' });
  const { userAgent } = await gateway.startPhone(endpoint, { transport: 'TCP' });
  await userAgent.sendRequest(createRequest(call.dialog, 'UPDATE'));
  const messages = [];
  userAgent.filterMessage = (text) => messages.push(text) > 0;

  device.calls.hangUp();

  expect(await waitUntil(() => messages[0])).toMatch(/^BYE/);
});
