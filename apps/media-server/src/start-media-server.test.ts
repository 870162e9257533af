import { createRingingCall } from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom, TestRoomClient } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { parse } from 'sdp-transform';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function startMediaServerForTest(overrides = {}) {
  const mediaServer = await startTestMediaServer(server, overrides);
  onTestFinished(() => mediaServer.stop());
  return mediaServer.config;
}

/** The answer is never applied, so no packet is sent to its candidates. */
async function fetchAnswer() {
  const { caller, room } = await createRingingCall(server);
  const { connection } = new TestRoomClient(caller, room);
  const acceptAnswer = vi.spyOn(connection.peer, 'acceptAnswer').mockRejectedValue(new Error());
  await connection.open().catch(() => undefined);
  return parse(acceptAnswer.mock.lastCall[0]);
}

it('names MEDIA_ANNOUNCED_IP as its only candidate', async () => {
  const { MEDIA_UDP_PORT } = await startMediaServerForTest({ MEDIA_ANNOUNCED_IP: '203.0.113.7' });

  const answer = await fetchAnswer();

  expect(answer.media.flatMap(({ candidates = [] }) => candidates)).toMatchObject([
    { ip: '203.0.113.7', port: MEDIA_UDP_PORT },
  ]);
});

it('connects a client at MEDIA_ANNOUNCED_IP', async () => {
  await startMediaServerForTest({ MEDIA_ANNOUNCED_IP: '127.0.0.1' });
  const { caller, room } = await createRingingCall(server);

  const client = await connectToRoom(caller, room);

  expect(client.listParticipants()).toMatchObject([{ userId: caller.id }]);
});

it('answers GET /health', async () => {
  const { MEDIA_PORT } = await startMediaServerForTest();

  const response = await fetch(`http://127.0.0.1:${MEDIA_PORT}/health`);

  expect(response.status).toBe(200);
});

it('is not registered if it has the wrong MEDIA_SECRET', async () => {
  await startMediaServerForTest({ MEDIA_SECRET: 'a different secret of 32 characters' });

  expect(await server.queryRows('SELECT FROM media_servers')).toEqual([]);
});
