import { getCall, joinCall, leaveCall, listCalls } from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createConnectedSipCall,
  createRingingSipCall,
  endSession,
  getSessionStatus,
} from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';
import { setUserSuspended } from '../../reports/report-service';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('leaves one missed call and one attempt when the phone cancels, even twice', async () => {
  const { endpoint, callee, sessionId } = await createRingingSipCall(server);

  await Promise.all([endSession(server, sessionId), endSession(server, sessionId)]);

  expect(await listCalls(callee)).toMatchObject([
    { endReason: 'cancelled', ownParticipation: { state: 'missed' } },
  ]);
  expect((await endpoint.getDetail()).attempts).toMatchObject([
    { outcome: 'cancelled', dialledNumber: callee.phoneNumber, requestCount: 1 },
  ]);
});

it.each([
  [null, 'answered'],
  ['no_audio', 'no_audio'],
])('records a live call that ends with failure=%s as %s', async (failure, outcome) => {
  const { endpoint, callee, callId, sessionId } = await createRingingSipCall(server);
  await joinCall(callee, callId);

  await endSession(server, sessionId, failure);

  expect(await endpoint.listOutcomes()).toEqual([outcome]);
});

it('records a declined call without a request from the gateway', async () => {
  const { endpoint, callee, callId } = await createRingingSipCall(server);

  await leaveCall(callee, callId);

  expect(await endpoint.listOutcomes()).toEqual(['declined']);
});

it.each([
  ['the endpoint is disabled', ({ endpoint }) => endpoint.update({ isDisabled: true })],
  ['the endpoint is deleted', ({ endpoint }) => endpoint.delete()],
  ['the password is reset', ({ endpoint }) => endpoint.resetPassword()],
  ['its address is removed', ({ endpoint }) => endpoint.update({ allowedIps: [] })],
  ["the owner's account is deleted", ({ endpoint }) => endpoint.owner.callApi('DELETE', '/v1/me')],
  ["the callee's account is deleted", ({ callee }) => callee.callApi('DELETE', '/v1/me')],
  [
    'the owner is suspended',
    ({ endpoint }) => setUserSuspended(server.context.database, endpoint.owner.phoneNumber, true),
  ],
  [
    'the callee blocks the owner',
    ({ endpoint, callee }) => callee.callApi('PUT', `/v1/blocks/${endpoint.owner.id}`),
  ],
])('ends a live call and its audio when %s', async (_description, changeAccess) => {
  const call = await createConnectedSipCall(server);

  await changeAccess(call);

  expect(await getSessionStatus(server, call.sessionId, 'live')).toMatchObject({ state: 'ended' });
  expect(await call.gatewayClient.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
  expect(await call.calleeClient.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
});

it('keeps a call when the endpoint is renamed', async () => {
  const { endpoint, callee, callId } = await createRingingSipCall(server);

  await endpoint.update({ label: 'Lobby' });

  expect(await getCall(callee, callId)).toMatchObject({ state: 'ringing' });
});

it("keeps the label in the callee's history after the endpoint is deleted", async () => {
  const { endpoint, callee } = await createRingingSipCall(server);

  await endpoint.delete();

  expect(await listCalls(callee)).toMatchObject([{ sipCaller: { endpointLabel: 'Front desk' } }]);
});
