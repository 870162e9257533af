import { createRingingCall, joinCall, listCalls } from '@all-one/test-support/test-calls';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer({
  config: { TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349', TURN_SECRET: 'turn-secret' },
});
afterAll(() => server.stop());

async function startMediaServerForTest() {
  const mediaServer = await startTestMediaServer(server);
  onTestFinished(() => mediaServer.stop());
}

async function requestCall(testServer) {
  const { sender, recipient, conversationId } = await createDirectConversation(testServer);
  const response = await sender.sendRequest('POST', `/v1/conversations/${conversationId}/calls`);
  return { response, callee: recipient };
}

function countCallInvitations() {
  return server.queryRows(
    `SELECT coalesce(sum(points), 0) FROM rate_limits WHERE key LIKE 'callInvitations%'`,
  );
}

it('refuses a call on a server without MEDIA_SECRET', async () => {
  const plainServer = await startTestServer({ config: { MEDIA_SECRET: undefined } });
  onTestFinished(() => plainServer.stop());

  const { response } = await requestCall(plainServer);

  expect(response.body.code).toBe('media_not_configured');
});

it('rings nobody while no media server is running', async () => {
  const { response, callee } = await requestCall(server);

  expect(response).toMatchObject({ status: 503, body: { code: 'media_unavailable' } });
  expect(await listCalls(callee)).toEqual([]);
});

it('does not count a call without a media server toward the rate limit', async () => {
  const expected = await countCallInvitations();

  await requestCall(server);

  expect(await countCallInvitations()).toEqual(expected);
});

it("sends every join of a room to the room's one media server", async () => {
  await startMediaServerForTest();
  await startMediaServerForTest();
  const { callee, callId, room } = await createRingingCall(server);

  const responses = await Promise.all(Array.from({ length: 10 }, () => joinCall(callee, callId)));

  expect(new Set(responses.map((response) => response.room.url))).toEqual(new Set([room.url]));
});

it('gives a TURN credential that expires after a day', async () => {
  await startMediaServerForTest();
  const expirySeconds = Math.floor(server.getTime().getTime() / 1000) + 86_400;

  const { caller, room } = await createRingingCall(server);

  expect(room.iceServers).toMatchObject([
    {
      urls: ['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349'],
      username: `${expirySeconds}:${caller.id}`,
    },
  ]);
});
