import { MAX_GROUP_MEMBERS } from '@all-one/protocol';
import { captureRecordings } from '@all-one/test-support/capture-recordings';
import { readSenderId } from '@all-one/test-support/test-audio-device';
import { createGroup, createLargeGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToPushToTalkRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';

const uploads: string[] = [];
const server = await startTestServer({ extendApp: (app) => captureRecordings(app, uploads) });
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function connectUsers(users, conversationId: string) {
  const clients = [];
  for (const user of users) clients.push(await connectToPushToTalkRoom(user, conversationId));
  return clients;
}

/** Returns once `listener` has received audio from `speaker`. */
async function startTransmission() {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  const [speaker, listener, otherListener] = await connectUsers(
    [owner, member, otherMember],
    conversationId,
  );
  const { messageId } = await speaker.requestSpeakerLock();
  await speaker.startMicrophone();
  await listener.audio.waitForAudioFrom(speaker.user.id);
  return { speaker, listener, otherListener, messageId };
}

/** Returns the users whose audio is in the uploaded recording. */
async function waitForRecordedUserIds(messageId: string) {
  const upload = await waitUntil(() => uploads.find((text) => text.includes(messageId)));
  const packetLines = upload.trim().split('\n').slice(1);
  const payloads = packetLines.map((line) => Buffer.from(JSON.parse(line).payload, 'base64'));
  return [...new Set(payloads.map(readSenderId))];
}

it('grants exactly one of fifty concurrent lock requests', { timeout: 120_000 }, async () => {
  const { users, conversationId } = await createLargeGroup(server, MAX_GROUP_MEMBERS);
  const clients = await connectUsers(users, conversationId);

  const events = await Promise.all(clients.map((client) => client.requestSpeakerLock()));

  expect(events.filter(({ type }) => type === 'transmission.granted')).toHaveLength(1);
  expect(events.filter(({ type }) => type === 'transmission.denied')).toHaveLength(49);
});

it('neither forwards nor records a client that transmits without the lock', async () => {
  const { speaker, listener, otherListener, messageId } = await startTransmission();

  await otherListener.startMicrophone();
  await listener.audio.waitForAudioFrom(speaker.user.id);
  await speaker.releaseSpeakerLock(messageId);

  expect(listener.audio.listHeardUserIds()).toEqual([speaker.user.id]);
  expect(await waitForRecordedUserIds(messageId)).toEqual([speaker.user.id]);
});

it("frees the lock and uploads the recording when the speaker's connection closes", async () => {
  const { speaker, listener, messageId } = await startTransmission();

  speaker.connection.close();

  expect(await waitForRecordedUserIds(messageId)).toEqual([speaker.user.id]);
  expect(await listener.requestSpeakerLock()).toMatchObject({ type: 'transmission.granted' });
});

it('uploads a transmission that ended while the server was restarting', async () => {
  const { speaker, messageId } = await startTransmission();

  await server.restart(() => speaker.releaseSpeakerLock(messageId));

  expect(await waitForRecordedUserIds(messageId)).toEqual([speaker.user.id]);
});

it('uploads a transmission that a restart of both servers interrupted', async () => {
  const { speaker, messageId } = await startTransmission();

  await server.restart(() => mediaServer.restart());

  expect(await waitForRecordedUserIds(messageId)).toEqual([speaker.user.id]);
});
