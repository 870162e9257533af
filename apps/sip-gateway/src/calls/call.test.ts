import { CALL_RECONNECT_TIMEOUT_MS, CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  createConnectedDeskCall,
  createDeskPhone,
  createRingingDeskCall,
  expectTwoWayAudio,
  waitForCallState,
  waitForFinalStatus,
} from '@all-one/test-support/desk-phone-calls';
import { advanceCallTime, getCall, listCalls } from '@all-one/test-support/test-calls';
import { startServersForFile, startTestSipGateway } from '@all-one/test-support/test-sip-gateway';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { expect, it } from 'vitest';
import { MAX_RINGING_MS } from './call';

const { server, mediaServer } = await startServersForFile();

it('responds 603 when the user declines', async () => {
  const { call, device, callId } = await createRingingDeskCall(await startTestSipGateway(server));

  await device.calls.declineCall(callId);

  expect(await waitForFinalStatus(call)).toBe(603);
});

it('responds 480 when nobody answers', async () => {
  const { call } = await createRingingDeskCall(await startTestSipGateway(server));

  await advanceCallTime(server, CALL_RING_TIMEOUT_MS);

  expect(await waitForFinalStatus(call)).toBe(480);
});

it('responds 503 if the server never ends the ringing', async () => {
  const gateway = await startTestSipGateway(server);
  const { call } = await createRingingDeskCall(gateway);

  gateway.clock.advanceTime(MAX_RINGING_MS);

  expect(await waitForFinalStatus(call)).toBe(503);
});

it("rings out with 480 if the user has blocked the endpoint's owner", async () => {
  const { endpoint, phone } = await createDeskPhone(await startTestSipGateway(server));
  const callee = await createTestUser(server);
  await callee.callApi('PUT', `/v1/blocks/${endpoint.owner.id}`);

  const call = await phone.dialNumber(callee.phoneNumber);
  await waitForCallState(call, 'ringing');
  await advanceCallTime(server, CALL_RING_TIMEOUT_MS);

  expect(await waitForFinalStatus(call)).toBe(480);
});

it('answers CANCEL with 200 and its INVITE with 487, and leaves one missed call', async () => {
  const { call, callee } = await createRingingDeskCall(await startTestSipGateway(server));

  const response = await call.sendCancel();

  expect(response).toMatchObject({ status: 200 });
  expect(await waitForFinalStatus(call)).toBe(487);
  await expect
    .poll(() => listCalls(callee))
    .toMatchObject([{ ownParticipation: { state: 'missed' } }]);
});

it('leaves nobody ringing if the phone hangs up as soon as it has dialled', async () => {
  const { phone } = await createDeskPhone(await startTestSipGateway(server));
  const callee = await createTestUser(server);
  const call = await phone.dialNumber(callee.phoneNumber);

  await call.hangUp();

  expect(call.response).toMatchObject({ status: 487 });
  await expect.poll(() => listCalls(callee)).not.toMatchObject([{ state: 'ringing' }]);
});

it('ignores a CANCEL that arrives after the answer', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));

  await call.sendCancel();

  await expectTwoWayAudio(call, device);
});

it('ends the call in the app when the phone hangs up', async () => {
  const { call, callee, callId } = await createConnectedDeskCall(await startTestSipGateway(server));

  await call.hangUp();

  await expect.poll(() => getCall(callee, callId)).toMatchObject({ endReason: 'completed' });
});

it.each(['UDP', 'TCP', 'TLS'])('sends BYE over %s when the user hangs up', async (transport) => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server), {
    transport,
  });

  device.calls.hangUp();

  await waitForCallState(call, 'ended');
});

it.each([
  ['disabled', (endpoint) => endpoint.update({ isDisabled: true })],
  ['deleted', (endpoint) => endpoint.delete()],
])('sends BYE when the endpoint is %s', async (_description, revokeEndpoint) => {
  const { endpoint, call } = await createConnectedDeskCall(await startTestSipGateway(server));

  await revokeEndpoint(endpoint);

  await waitForCallState(call, 'ended');
});

it('keeps the audio of a call while the server restarts', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));
  await device.waitForCallPhase('connected');

  await server.restart();

  await expectTwoWayAudio(call, device);
});

it('joins the room again after the media server restarts', async () => {
  const { call, device } = await createConnectedDeskCall(await startTestSipGateway(server));
  await device.waitForCallPhase('connected');

  await mediaServer.restart(() => device.goOffline());
  await device.goOnline();

  await expectTwoWayAudio(call, device);
});

it('sends BYE if the media server does not return', async () => {
  const gateway = await startTestSipGateway(server);
  const { call } = await createConnectedDeskCall(gateway);

  await mediaServer.restart(async () => {
    await waitUntil(() => gateway.logLines.some((line) => line.includes('Room connection lost')));
    gateway.clock.advanceTime(CALL_RECONNECT_TIMEOUT_MS);
  });

  await waitForCallState(call, 'ended');
});

it('ends connected and ringing calls on both sides when it stops', async () => {
  const gateway = await startTestSipGateway(server);
  const connected = await createConnectedDeskCall(gateway);
  const ringing = await createRingingDeskCall(gateway);

  await gateway.stop();

  expect(connected.call.state).toBe('ended');
  expect(await waitForFinalStatus(ringing.call)).toBe(503);
  expect(await listCalls(connected.callee)).toMatchObject([{ state: 'ended' }]);
  expect(await listCalls(ringing.callee)).toMatchObject([{ state: 'ended' }]);
});
