import { MINUTE_MS, SIP_SESSION_TIMEOUT_MS } from '@all-one/protocol';
import { connectToCall, getCall } from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import {
  createConnectedSipCall,
  createRingingSipCall,
  createUserWithSipEndpoint,
  endSession,
  getSessionStatus,
  sendGatewayRequest,
} from '@all-one/test-support/test-sip';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { enforceSipSessionDeadlines } from './session-deadlines';
import { findSession } from './session-repository';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function advanceSessionTime(durationMs: number) {
  server.advanceTime(durationMs);
  await enforceSipSessionDeadlines(server.context);
}

function waitForDeadline(sessionId: string) {
  return waitUntil(async () => (await findSession(server.context.database, sessionId)).deadlineAt);
}

function requestRoomAccess(sessionId: string) {
  return sendGatewayRequest(server, 'POST', `/sessions/${sessionId}/room`);
}

it('carries audio both ways between an endpoint and its own owner', async () => {
  const endpoint = await createUserWithSipEndpoint(server);
  const { sessionId, room } = await endpoint.dial(endpoint.owner.phoneNumber);
  const gatewayClient = await connectToRoom(endpoint, room);
  await gatewayClient.startMicrophone();

  const ownerClient = await connectToCall(endpoint.owner, sessionId);

  const ownerId = endpoint.owner.id;
  expect(await ownerClient.audio.listUserIdsHeardWith(endpoint.id)).toEqual([endpoint.id]);
  expect(await gatewayClient.audio.listUserIdsHeardWith(ownerId)).toEqual([ownerId]);
});

it('stops the ringing if the gateway never enters the room', async () => {
  const { callee, callId } = await createRingingSipCall(server);

  await advanceSessionTime(SIP_SESSION_TIMEOUT_MS);

  expect(await getCall(callee, callId)).toMatchObject({ ownParticipation: { state: 'missed' } });
});

it('lets the callee be rung again after the gateway has timed out', async () => {
  const { endpoint, callee, gatewayClient, sessionId } = await createConnectedSipCall(server);
  gatewayClient.connection.close();
  await waitForDeadline(sessionId);

  await advanceSessionTime(SIP_SESSION_TIMEOUT_MS);

  expect(await endpoint.dial(callee.phoneNumber)).toMatchObject({ state: 'ringing' });
});

it('keeps a call through a server outage', async () => {
  const { sessionId } = await createConnectedSipCall(server);

  await server.restart(() => server.advanceTime(MINUTE_MS));
  await enforceSipSessionDeadlines(server.context);

  expect(await getSessionStatus(server, sessionId)).toMatchObject({ state: 'live' });
});

it('keeps the session of a gateway that asks for a room during a media server outage', async () => {
  const { endpoint, room, sessionId } = await createRingingSipCall(server);
  await connectToRoom(endpoint, room);

  await mediaServer.restart(async () => {
    await waitForDeadline(sessionId);
    await advanceSessionTime(SIP_SESSION_TIMEOUT_MS - 1);
    await requestRoomAccess(sessionId);
    await advanceSessionTime(SIP_SESSION_TIMEOUT_MS - 1);
  });

  expect(await getSessionStatus(server, sessionId)).toMatchObject({ state: 'ringing' });
});

it('restores the audio with new room access after a media server restart', async () => {
  const { endpoint, callee, callId, sessionId } = await createConnectedSipCall(server);
  await mediaServer.restart();

  const gatewayClient = await connectToRoom(endpoint, (await requestRoomAccess(sessionId)).body);
  await connectToCall(callee, callId);

  expect(await gatewayClient.audio.listUserIdsHeardWith(callee.id)).toEqual([callee.id]);
});

it('refuses room access for a session that has ended', async () => {
  const { sessionId } = await createRingingSipCall(server);

  await endSession(server, sessionId);

  expect((await requestRoomAccess(sessionId)).body).toMatchObject({ code: 'call_ended' });
});

it('refuses a room token that has outlived its session', async () => {
  const { endpoint, room, sessionId } = await createRingingSipCall(server);

  await endSession(server, sessionId);

  await expect(connectToRoom(endpoint, room)).rejects.toMatchObject({ code: 'forbidden' });
});
