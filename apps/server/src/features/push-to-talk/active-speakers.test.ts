import { createGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToPushToTalkRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import type { TestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function startTransmission(speaker: TestUser, observer: TestUser, conversationId: string) {
  const client = await connectToPushToTalkRoom(speaker, conversationId);
  await client.startMicrophone();
  const { messageId } = await client.requestSpeakerLock();
  await observer.socket.waitForFrame('speaker.changed');
  return async function stopTransmission() {
    await client.releaseSpeakerLock(messageId, true);
    await observer.socket.waitForFrame('speaker.changed', ({ userId }) => userId === null);
  };
}

async function listAnnouncedSpeakerIds(user: TestUser) {
  return (await user.listEvents('speaker.changed')).map(({ userId }) => userId);
}

it('announces the start and the end of a transmission once each', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  const stopTransmission = await startTransmission(owner, member, conversationId);

  await connectToPushToTalkRoom(member, conversationId);
  await stopTransmission();

  expect(await listAnnouncedSpeakerIds(member)).toEqual([owner.id, null]);
});

it('lists the current speaker for a member who connects later', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  await startTransmission(owner, member, conversationId);

  expect(await member.callApi('GET', '/v1/speakers')).toEqual({
    speakers: [{ conversationId, userId: owner.id }],
  });
});

it('tells a blocked member nothing', async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  await owner.callApi('PUT', `/v1/blocks/${otherMember.id}`);

  const stopTransmission = await startTransmission(owner, member, conversationId);
  const { speakers } = await otherMember.callApi('GET', '/v1/speakers');
  await stopTransmission();

  expect(speakers).toEqual([]);
  expect(await listAnnouncedSpeakerIds(otherMember)).toEqual([]);
});

it('announces the end when the media server has timed out', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  await startTransmission(owner, member, conversationId);

  // The running media server would register again, so the room moves to one without heartbeats.
  await server.queryRows(
    `WITH timed_out AS (
      INSERT INTO media_servers (id, url, heartbeat_at)
      VALUES (gen_random_uuid(), '', now() - interval '1 minute') RETURNING id
    )
    UPDATE rooms SET media_server_id = timed_out.id FROM timed_out WHERE rooms.id = $1`,
    [conversationId],
  );

  await expect.poll(() => listAnnouncedSpeakerIds(member)).toContain(null);
});
