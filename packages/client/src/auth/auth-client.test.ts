import { MAX_BACKOFF_DELAY_MS } from '@all-one/common';
import {
  createDeviceWithPeer,
  createTestDevice,
  TestDevice,
} from '@all-one/test-support/test-device';
import { pickImage, sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { generateEmail } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { AuthClient } from './auth-client';

const server = await startTestServer();
afterAll(() => server.stop());

it('signs in with an emailed code, and names the device', async () => {
  const device = new TestDevice(server);
  const authClient = new AuthClient(device.platform, device.clock);
  await authClient.requestSignInCode(server.url, device.email);

  device.session = await authClient.signIn(
    server.url,
    device.email,
    ` ${server.smtp.getLatestCode(device.email)} `,
  );

  expect(await device.session.account.fetchDevices()).toMatchObject([
    { name: 'Test phone', isCurrent: true },
  ]);
});

it('restores the session and its history offline', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  await device.sendMessage({ conversationId, body: 'Hello' });
  device.goOffline();

  await device.restart();

  expect(await device.session.conversations.listSummaries()).toMatchObject([
    { lastMessage: { body: 'Hello' } },
  ]);
});

it('restores no session from credentials that outlived an uninstall', async () => {
  const device = await createTestDevice(server);
  await device.session.close();
  await device.platform.sqlite.deleteDatabase();

  await device.restart();

  expect(device.session).toBeNull();
});

it('erases nothing while the secure storage is unreadable', async () => {
  const device = await createTestDevice(server);
  const { userId } = device;
  vi.spyOn(device.platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await expect(device.restart()).rejects.toThrow('Locked');

  await device.restart();

  expect(device.userId).toBe(userId);
});

it('erases a device that another device revokes', async () => {
  const device = await createTestDevice(server);
  const [{ id }] = await device.session.account.fetchDevices();
  const otherDevice = await createTestDevice(server, device.email);
  const sessionEnd = new Promise((resolve) => device.session.events.on('ended', resolve));

  await otherDevice.session.account.revokeDevice(id);
  await waitUntil(() => device.session.connection.getState() === 'connecting');
  device.clock.advanceTime(MAX_BACKOFF_DELAY_MS);
  await sessionEnd;

  expect(await device.platform.sqlite.exportFile()).toHaveLength(0);
});

it('erases the downloaded files at sign-out', async () => {
  const { device, peer, conversationId } = await createDeviceWithPeer(server);
  const { attachment } = await device.waitForMessage((await sendImage(peer, conversationId)).id);
  await device.session.files.getAttachmentUri(attachment.id, 'full');

  await device.session.signOut();

  expect(await device.platform.files.listFileNames('downloads')).toEqual([]);
});

describe('signing out offline', () => {
  async function signOutWithQueuedImage() {
    const { device, peer, conversationId } = await createDeviceWithPeer(server);
    device.goOffline();
    await device.session.messages.sendMessage({ conversationId, image: await pickImage(device) });
    await device.session.signOut();
    return { device, peer, conversationId };
  }

  it('erases the credentials, the cache and the files', async () => {
    const { secureStorage, sqlite, files } = (await signOutWithQueuedImage()).device.platform;

    expect(await secureStorage.getItem('credentials')).toBeNull();
    expect(await sqlite.exportFile()).toHaveLength(0);
    expect(await files.listFileNames('uploads')).toEqual([]);
  });

  it('revokes the device when the network returns', async () => {
    const { device } = await signOutWithQueuedImage();

    device.network.setOnline(true);

    await expect
      .poll(() =>
        server.queryRows('SELECT FROM devices WHERE user_id = $1 AND name = $2', [
          device.userId,
          device.platform.deviceName,
        ]),
      )
      .toEqual([]);
  });

  it('neither shows nor sends anything of that user after another signs in', async () => {
    const { device, peer, conversationId } = await signOutWithQueuedImage();
    device.network.setOnline(true);

    await device.signIn(generateEmail());

    expect(await device.session.conversations.listSummaries()).toEqual([]);
    expect(await peer.listMessages(conversationId)).toEqual([]);
  });
});
