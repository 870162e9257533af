import { getCall, joinCall, leaveCall } from '@all-one/test-support/test-calls';
import { createDirectRequest } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import {
  listPushPayloads,
  registerPushToken,
  startServerWithApns,
} from '@all-one/test-support/test-push';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const { server, listApnsPushes, runDuringApnsOutage, waitForPushJobs } =
  await startServerWithApns();
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function createNonContactPair() {
  const { sender: caller, recipient: callee, conversationId } = await createDirectRequest(server);
  async function startCall() {
    const { callId } = await caller.callApi('POST', `/v1/conversations/${conversationId}/calls`);
    await waitForPushJobs();
    return callId;
  }
  return { caller, callee, conversationId, startCall, pushToken: await registerPushToken(callee) };
}

async function listAlertBodies(pushToken: string) {
  return (await listApnsPushes(pushToken)).map(({ payload }) => payload.aps.alert.body);
}

it("pushes a call to the callee's socket", async () => {
  const { caller, callee, conversationId, startCall } = await createNonContactPair();
  await caller.callApi('PATCH', '/v1/me', { displayName: 'Maya' });

  const id = await startCall();

  expect(await listPushPayloads(callee)).toEqual([
    {
      to: callee.id,
      title: 'Maya',
      body: 'Incoming call',
      data: { type: 'call', id, conversationId },
    },
  ]);
});

it('sends a call to APNs as time-sensitive', async () => {
  const { startCall, pushToken } = await createNonContactPair();

  await startCall();

  expect(await listApnsPushes(pushToken)).toMatchObject([
    { payload: { aps: { 'interruption-level': 'time-sensitive' } } },
  ]);
});

it.each([{ hasCallNotifications: false }, { isSilencingUnknownCallers: true }])(
  "silences a non-contact's call with the setting %j",
  async (settings) => {
    const { callee, startCall, pushToken } = await createNonContactPair();
    await callee.callApi('PATCH', '/v1/me', settings);

    const callId = await startCall();

    const call = await getCall(callee, callId);
    expect(call.ownParticipation.isSilenced).toBe(true);
    expect(await listPushPayloads(callee)).toEqual([]);
    expect(await listApnsPushes(pushToken)).toEqual([]);
  },
);

it("pushes a contact's call while unknown callers are silenced", async () => {
  const { caller, callee, startCall } = await createNonContactPair();
  await callee.callApi('PATCH', '/v1/me', { isSilencingUnknownCallers: true });
  await callee.callApi('PUT', `/v1/contacts/${caller.id}`);

  await startCall();

  expect(await listPushPayloads(callee)).toHaveLength(1);
});

it("pushes neither the start nor the end of a blocked user's call", async () => {
  const { caller, callee, startCall, pushToken } = await createNonContactPair();
  await callee.callApi('PUT', `/v1/blocks/${caller.id}`);

  await leaveCall(caller, await startCall());

  expect(await listPushPayloads(callee)).toEqual([]);
  expect(await listApnsPushes(pushToken)).toEqual([]);
});

it('replaces the alert of a call that is answered on another device', async () => {
  const { callee, startCall, pushToken } = await createNonContactPair();
  const tablet = await createTestUser(server, callee.email);
  const callId = await startCall();

  await joinCall(tablet, callId);

  const headers = { 'apns-collapse-id': callId };
  expect(await listApnsPushes(pushToken)).toMatchObject([{ headers }, { headers }]);
  expect(await listAlertBodies(pushToken)).toEqual(['Incoming call', 'Call answered']);
});

it('reports a call that ended before its push only as missed', async () => {
  const { caller, startCall, pushToken } = await createNonContactPair();

  await runDuringApnsOutage(async () => leaveCall(caller, await startCall()));

  expect(await listAlertBodies(pushToken)).toEqual(['Missed call']);
});
