import { NetworkError } from '@all-one/common';
import { createCircleWithMember } from '@all-one/test-support/test-circles';
import { createGroup } from '@all-one/test-support/test-conversations';
import { createDeviceWithPeer, createTestDevice } from '@all-one/test-support/test-device';
import { pickImage, sendImage, uploadImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { SessionClosedError } from '../errors';

const DOWNLOAD_URL_PATTERN = /\/v1\/attachments\//;

const server = await startTestServer();
afterAll(() => server.stop());

async function receiveImage() {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const message = await sendImage(peer, conversationId);
  await device.waitForMessage(message.id);
  const loadImage = () => device.session.files.getAttachmentUri(message.attachment.id, 'full');
  return { device, peer, message, loadImage };
}

it('shares one download between concurrent loads', async () => {
  const { device, loadImage } = await receiveImage();
  const fetchSpy = vi.spyOn(device.network, 'fetch');

  await Promise.all([loadImage(), loadImage()]);

  expect(fetchSpy.mock.calls.filter(([url]) => DOWNLOAD_URL_PATTERN.test(url))).toHaveLength(1);
});

it('loads a downloaded image offline after a restart', async () => {
  const { device, loadImage } = await receiveImage();
  const expected = await loadImage();
  device.goOffline();

  await device.restart();

  expect(await loadImage()).toBe(expected);
});

it('downloads again after a failure', async () => {
  const { device, loadImage } = await receiveImage();
  device.network.dropNextResponse(DOWNLOAD_URL_PATTERN);
  await expect(loadImage()).rejects.toThrow(NetworkError);

  const uri = await loadImage();

  expect(device.platform.files.contentByUri.has(uri)).toBe(true);
});

it('deletes a download whose message was deleted meanwhile', async () => {
  const { device, peer, message, loadImage } = await receiveImage();
  const response = device.network.holdResponses(DOWNLOAD_URL_PATTERN);
  const download = loadImage();
  await response.waitForResponse();
  await peer.changeMessage(message, { type: 'message.delete' });
  await waitUntil(() => device.listCachedMessages()[0].deletedAt);

  response.releaseResponses();
  await download;

  await expect.poll(() => device.platform.files.listFileNames('downloads')).toEqual([]);
});

it('writes no file for a download that ends after sign-out', async () => {
  const { device, loadImage } = await receiveImage();
  const response = device.network.holdResponses(DOWNLOAD_URL_PATTERN);
  const download = loadImage();
  await response.waitForResponse();
  await device.session.signOut();

  response.releaseResponses();

  await expect(download).rejects.toThrow(SessionClosedError);
  expect(await device.platform.files.listFileNames('downloads')).toEqual([]);
});

it("sends a queued image after a restart, although the picker's file is gone", async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const image = await pickImage(device);
  device.goOffline();
  await device.session.messages.sendMessage({ conversationId, image });
  device.platform.files.contentByUri.delete(image.uri);

  await device.restart();
  await device.goOnline();

  await expect
    .poll(() => peer.listMessages(conversationId))
    .toMatchObject([{ attachment: { width: image.width } }]);
});

it('deletes the file of a cancelled image', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const id = await device.session.messages.sendMessage({
    conversationId,
    image: await pickImage(device),
  });
  expect(await device.platform.files.listFileNames('uploads')).toEqual([id]);

  await device.session.messages.deleteMessage({ id, conversationId });

  await expect.poll(() => device.platform.files.listFileNames('uploads')).toEqual([]);
});

it('keeps the photo of a user who shares only a circle, but not an unreferenced file', async () => {
  const { owner, member } = await createCircleWithMember(server);
  const { id: avatarId } = await uploadImage(owner, undefined, 'avatar');
  await owner.callApi('PATCH', '/v1/me', { avatarId });
  const { session, platform } = await createTestDevice(server, member.email);
  await session.files.getAttachmentUri(avatarId, 'thumbnail');
  await platform.files.writeFile({ directory: 'downloads', name: 'other.jpg' }, new Uint8Array());

  session.files.scheduleCleanup();

  await expect
    .poll(() => platform.files.listFileNames('downloads'))
    .toEqual([`${avatarId}-thumbnail.jpg`]);
});

describe.each([
  { name: "a group's photo", field: 'photoId', getPath: (id) => `/v1/conversations/${id}` },
  { name: "a group member's avatar", field: 'avatarId', getPath: () => '/v1/me' },
])('$name', ({ field, getPath }) => {
  async function downloadPhoto() {
    const { owner, member, conversationId } = await createGroup(server);
    const setPhoto = (id) => owner.callApi('PATCH', getPath(conversationId), { [field]: id });
    const { id: attachmentId } = await uploadImage(owner, undefined, 'avatar');
    await setPhoto(attachmentId);
    const { session, platform } = await createTestDevice(server, member.email);
    await session.files.getAttachmentUri(attachmentId, 'thumbnail');
    return { session, files: platform.files, conversationId, attachmentId, setPhoto };
  }

  it('is kept after another change to the group', async () => {
    const { session, files, conversationId, attachmentId } = await downloadPhoto();
    await files.writeFile({ directory: 'downloads', name: 'other.jpg' }, new Uint8Array());

    await session.conversations.updateMembership(conversationId, { isMuted: true });

    await expect
      .poll(() => files.listFileNames('downloads'))
      .toEqual([`${attachmentId}-thumbnail.jpg`]);
  });

  it('is deleted when it is removed', async () => {
    const { files, setPhoto } = await downloadPhoto();

    await setPhoto(null);

    await expect.poll(() => files.listFileNames('downloads')).toEqual([]);
  });
});
