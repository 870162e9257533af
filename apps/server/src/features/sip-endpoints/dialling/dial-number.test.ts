import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  advanceCallTime,
  createRingingCall,
  getCall,
  joinCall,
  listCalls,
  startCall,
} from '@all-one/test-support/test-calls';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import {
  listPushPayloads,
  registerPushToken,
  startServerWithApns,
} from '@all-one/test-support/test-push';
import { connectToRoom } from '@all-one/test-support/test-room';
import {
  createRingingSipCall,
  createSipEndpoint,
  createUserWithSipEndpoint,
} from '@all-one/test-support/test-sip';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const { server, listApnsPushes } = await startServerWithApns();
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function createEndpointAndCallee() {
  const endpoint = await createUserWithSipEndpoint(server);
  await endpoint.owner.callApi('PATCH', '/v1/me', { displayName: 'Sam Weber' });
  return { endpoint, callee: await createTestUser(server) };
}

it("rings the user with the label, the endpoint's owner and the caller name", async () => {
  const { endpoint, callee } = await createEndpointAndCallee();

  await endpoint.dial(callee.phoneNumber, { callerName: 'Room 12' });

  expect(await listCalls(callee)).toMatchObject([
    {
      source: 'sip',
      conversationId: null,
      state: 'ringing',
      sipCaller: {
        endpointLabel: 'Front desk',
        callerName: 'Room 12',
        owner: { id: endpoint.owner.id, displayName: 'Sam Weber' },
      },
      ownParticipation: { state: 'ringing', isSilenced: false },
    },
  ]);
});

it("pushes the call to the user's other devices too", async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  const tablet = await createTestUser(server, callee.email);

  const { sessionId } = await endpoint.dial(callee.phoneNumber, { callerName: 'Room 12' });

  expect(await listPushPayloads(tablet)).toEqual([
    {
      to: callee.id,
      title: 'Front desk',
      body: 'Incoming call · Desk phone added by Sam Weber · Room 12',
      data: { type: 'call', id: sessionId },
    },
  ]);
});

it('sends the call to APNs', async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  const pushToken = await registerPushToken(callee);

  await endpoint.dial(callee.phoneNumber);

  expect(await listApnsPushes(pushToken)).toMatchObject([
    { payload: { aps: { alert: { title: 'Front desk' } } } },
  ]);
});

it.each(['00000001', '1234', '', 'a\0b'])('refuses %j as an unknown number', async (number) => {
  const endpoint = await createUserWithSipEndpoint(server);

  expect(await endpoint.dial(number)).toEqual({ state: 'refused', reason: 'unknown_number' });
  expect(await endpoint.listOutcomes()).toEqual(['unknown_number']);
});

it('refuses a call to a busy user, and gives that user a missed call', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { callee } = await createRingingCall(server);

  expect(await endpoint.dial(callee.phoneNumber)).toEqual({ state: 'refused', reason: 'busy' });
  expect(await listCalls(callee)).toContainEqual(
    expect.objectContaining({ source: 'sip', endReason: 'busy' }),
  );
});

it('makes the callee busy for app calls', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await endpoint.dial(recipient.phoneNumber);

  const { callId } = await startCall(sender, conversationId);

  expect(await getCall(sender, callId)).toMatchObject({ endReason: 'busy' });
});

it('carries two calls at once while its owner is in a third', async () => {
  const { caller } = await createRingingCall(server);
  const endpoint = await createSipEndpoint(caller);
  await endpoint.dial((await createTestUser(server)).phoneNumber);

  const response = await endpoint.dial((await createTestUser(server)).phoneNumber);

  expect(response).toMatchObject({ state: 'ringing' });
});

it("hides the call from everyone but the callee, even from the endpoint's owner", async () => {
  const { endpoint, callId } = await createRingingSipCall(server);

  const response = await endpoint.owner.sendRequest('POST', `/v1/calls/${callId}/join`);

  expect(response.status).toBe(404);
});

it('refuses to invite another user to the call', async () => {
  const { endpoint, callee, callId } = await createRingingSipCall(server);
  await joinCall(callee, callId);

  const response = await callee.sendRequest('POST', `/v1/calls/${callId}/invitations`, {
    userId: endpoint.owner.id,
  });

  expect(response.status).toBe(403);
});

it("shows nothing of the call to a user who blocks the endpoint's owner", async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  await callee.callApi('PUT', `/v1/blocks/${endpoint.owner.id}`);

  await endpoint.dial(callee.phoneNumber);

  expect(await listCalls(callee)).toEqual([]);
  expect(await listPushPayloads(callee)).toEqual([]);
});

it('shows a blocked call to the owner as unanswered', async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  await callee.callApi('PUT', `/v1/blocks/${endpoint.owner.id}`);
  await connectToRoom(endpoint, (await endpoint.dial(callee.phoneNumber)).room);

  await advanceCallTime(server, CALL_RING_TIMEOUT_MS);

  expect(await endpoint.listOutcomes()).toEqual(['unanswered']);
});

it("silences a non-contact's endpoint for a user who silences unknown callers", async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  await callee.callApi('PATCH', '/v1/me', { isSilencingUnknownCallers: true });

  await endpoint.dial(callee.phoneNumber);

  expect(await listCalls(callee)).toMatchObject([{ ownParticipation: { isSilenced: true } }]);
});

it("does not treat a contact's endpoint as an unknown caller", async () => {
  const { endpoint, callee } = await createEndpointAndCallee();
  await callee.callApi('PATCH', '/v1/me', { isSilencingUnknownCallers: true });
  await callee.callApi('PUT', `/v1/contacts/${endpoint.owner.id}`);

  await endpoint.dial(callee.phoneNumber);

  expect(await listCalls(callee)).toMatchObject([{ ownParticipation: { isSilenced: false } }]);
});

it("does not treat the user's own endpoint as an unknown caller", async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { owner } = endpoint;
  await owner.callApi('PATCH', '/v1/me', { isSilencingUnknownCallers: true });

  await endpoint.dial(owner.phoneNumber);

  expect(await listCalls(owner)).toMatchObject([{ ownParticipation: { isSilenced: false } }]);
});

it.each([{ isDisabled: true }, { allowedIps: [] }])(
  'refuses an endpoint that changed to %j after its authentication',
  async (changes) => {
    const { endpoint, callee } = await createEndpointAndCallee();
    await endpoint.update(changes);

    const response = await endpoint.dial(callee.phoneNumber);

    expect(response).toEqual({ state: 'refused', reason: 'not_permitted' });
  },
);

it('rings nobody while no media server runs', async () => {
  const { endpoint, callee } = await createEndpointAndCallee();

  await mediaServer.restart(() => endpoint.dial(callee.phoneNumber));

  expect(await endpoint.listOutcomes()).toEqual(['media_unavailable']);
  expect(await listCalls(callee)).toEqual([]);
});
