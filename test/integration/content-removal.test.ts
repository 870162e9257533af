import { SECOND_MS } from '@all-one/protocol';
import {
  listIndexedTrigrams,
  locateOnDevice,
  locateOnServer,
} from '@all-one/test-support/locate-content';
import { createDevicePair, type TestDevice } from '@all-one/test-support/test-device';
import { drawNoiseImage, pickImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, describe, expect, it } from 'vitest';

// Lowercase like the search text. No letter repeats, so FTS5's prefix compression shortens no trigram.
const BODY = 'jackdwfoxquiz';
const TTL_SECONDS = 30;

const LOCATIONS_ON_DEVICE = {
  locations: ['database file', 'downloads', 'message_search', 'messages'],
  trigramCount: BODY.length - 2,
  uploads: [],
};
const NOTHING_ON_DEVICE = { locations: [], trigramCount: 0, uploads: [] };
const LOCATIONS_ON_SERVER = ['public.attachments', 'public.messages', 'stored files'];

const server = await startTestServer();
afterAll(() => server.stop());

/** Sends a captioned photo, which both devices download, and checks that the probes find it. */
async function sendPhoto(ttlSeconds: number | null = null) {
  const { sender, recipient, conversationId } = await createDevicePair(server);
  const image = await pickImage(sender, await drawNoiseImage().toBuffer());
  const message = await sender.sendMessage({ conversationId, body: BODY, image, ttlSeconds });
  const { id: attachmentId, thumbhash } = message.attachment;
  await recipient.waitForMessage(message.id);
  for (const { session } of [sender, recipient]) {
    await session.files.getAttachmentUri(attachmentId, 'full');
    await session.files.getAttachmentUri(attachmentId, 'thumbnail');
  }

  // Files are named "<attachmentId>-<variant>". The bare id is not content: a job can name it.
  const values = [BODY, thumbhash, `${attachmentId}-`];
  const probeServer = () => locateOnServer(server, values);
  const probeDevice = async (device: TestDevice) => ({
    locations: await locateOnDevice(device, values),
    trigramCount: listIndexedTrigrams(device, BODY).length,
    uploads: await device.platform.files.listFileNames('uploads'),
  });
  await expect.poll(probeServer).toEqual(LOCATIONS_ON_SERVER);
  await expect.poll(() => probeDevice(sender)).toEqual(LOCATIONS_ON_DEVICE);
  await expect.poll(() => probeDevice(recipient)).toEqual(LOCATIONS_ON_DEVICE);
  return { sender, recipient, message, probeServer, probeDevice };
}

describe('expiry', () => {
  it('leaves the content nowhere', async () => {
    const { sender, recipient, probeServer, probeDevice } = await sendPhoto(TTL_SECONDS);
    recipient.goOffline();

    server.advanceTime(TTL_SECONDS * SECOND_MS);
    sender.clock.advanceTime(TTL_SECONDS * SECOND_MS);
    recipient.clock.advanceTime(TTL_SECONDS * SECOND_MS);

    await expect.poll(probeServer).toEqual([]);
    await expect.poll(() => probeDevice(sender)).toEqual(NOTHING_ON_DEVICE);
    await expect.poll(() => probeDevice(recipient)).toEqual(NOTHING_ON_DEVICE);
  });

  it('removes content that expired while the server and the app were stopped', async () => {
    const { recipient, probeServer, probeDevice } = await sendPhoto(TTL_SECONDS);
    recipient.goOffline();

    await server.restart(() => server.advanceTime(TTL_SECONDS * SECOND_MS));
    recipient.clock.shiftWallTime(TTL_SECONDS * SECOND_MS);
    await recipient.restart();

    await expect.poll(probeServer).toEqual([]);
    await expect.poll(() => probeDevice(recipient)).toEqual(NOTHING_ON_DEVICE);
  });

  it('removes an edit that is still queued', async () => {
    const { sender, message, probeServer, probeDevice } = await sendPhoto(TTL_SECONDS);
    sender.goOffline();
    await sender.session.messages.editMessage(message, `${BODY}!`);

    server.advanceTime(TTL_SECONDS * SECOND_MS);
    sender.clock.advanceTime(TTL_SECONDS * SECOND_MS);

    await expect.poll(probeServer).toEqual([]);
    await expect.poll(() => probeDevice(sender)).toEqual(NOTHING_ON_DEVICE);
  });
});

describe('delete for everyone', () => {
  it('leaves the content nowhere', async () => {
    const { sender, recipient, message, probeServer, probeDevice } = await sendPhoto();
    await recipient.sendMessage({
      conversationId: message.conversationId,
      body: 'Nice',
      replyToId: message.id,
    });

    await sender.session.messages.deleteMessage(message);

    await expect.poll(probeServer).toEqual([]);
    await expect.poll(() => probeDevice(sender)).toEqual(NOTHING_ON_DEVICE);
    await expect.poll(() => probeDevice(recipient)).toEqual(NOTHING_ON_DEVICE);
  });
});

describe('account deletion', () => {
  it('leaves the content nowhere', async () => {
    const { sender, recipient, probeServer, probeDevice } = await sendPhoto();

    await sender.session.deleteAccount();

    await expect.poll(probeServer).toEqual([]);
    await expect.poll(() => probeDevice(recipient)).toEqual(NOTHING_ON_DEVICE);
    expect(await sender.platform.sqlite.exportFile()).toHaveLength(0);
    expect(await sender.platform.files.listFileNames('downloads')).toEqual([]);
  });

  it('reaches a device that was offline', async () => {
    const { sender, recipient, probeDevice } = await sendPhoto();
    recipient.goOffline();
    await sender.session.deleteAccount();
    await server.runDueJobs();

    await recipient.goOnline();

    await expect.poll(() => probeDevice(recipient)).toEqual(NOTHING_ON_DEVICE);
  });

  it('leaves the profile, avatar and email address nowhere', async () => {
    const { sender, recipient } = await createDevicePair(server);
    await sender.session.account.updateCurrentUser({
      displayName: 'Quentin Zabriskie',
      bio: 'Keeps bees',
      avatar: await pickImage(sender),
    });
    const { displayName, bio, email, avatarId } = await sender.session.account.getCurrentUser();
    const values = [displayName, bio, email, `${avatarId}-`];
    await expect
      .poll(() => locateOnDevice(recipient, values))
      .toEqual(['conversations', 'database file', 'key_values']);
    await recipient.session.files.getAttachmentUri(avatarId, 'thumbnail');
    expect(await locateOnServer(server, values)).toEqual(['public.users', 'stored files']);

    await sender.session.deleteAccount();

    await expect.poll(() => locateOnServer(server, values)).toEqual([]);
    await expect.poll(() => locateOnDevice(recipient, values)).toEqual([]);
  });
});
