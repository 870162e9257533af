import { rename, rm, writeFile } from 'node:fs/promises';
import { MINUTE_MS } from '@all-one/protocol';
import { getStorageKey } from '@all-one/server/features/attachments/attachment-files';
import { getFilePath } from '@all-one/server/infrastructure/disk-storage';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { pickImage, sendImage } from '@all-one/test-support/test-images';
import type { TestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { waitUntil } from '@all-one/test-support/wait-until';
import { execa } from 'execa';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startProductionServer } from './support/production-server';

/** Puts a file where the storage directory was. Returns a function that undoes it. */
async function breakStorage({ config: { STORAGE_DIRECTORY: directory } }: TestServer) {
  const movedDirectory = `${directory}-moved`;
  await rename(directory, movedDirectory);
  await writeFile(directory, '');
  onTestFinished(() => rm(movedDirectory, { recursive: true, force: true }));
  return async () => {
    await rm(directory);
    await rename(movedDirectory, directory);
  };
}

describe('while storage fails', () => {
  async function sendImageDuringOutage() {
    const server = await startProductionServer();
    const { device, conversationId } = await createDeviceWithPeer(server);
    const timeline = await device.openTimeline(conversationId);
    const restoreStorage = await breakStorage(server);
    const image = await pickImage(device);
    const messageId = await device.session.messages.sendMessage({ conversationId, image });
    const failedMessage = await waitUntil(() =>
      timeline.getState().messages.find((message) => message.status === 'failed'),
    );
    return { device, conversationId, messageId, failedMessage, restoreStorage };
  }

  it('shows why an image was not sent', async () => {
    const { failedMessage } = await sendImageDuringOutage();

    expect(failedMessage.failureCode).toBe('storage_unavailable');
  });

  it('sends the text that follows an image', async () => {
    const { device, conversationId } = await sendImageDuringOutage();

    const message = await device.sendMessage({ conversationId, body: 'Did you get it?' });

    expect(message.body).toBe('Did you get it?');
  });

  it('sends the image afterwards, without a manual retry', async () => {
    const { device, messageId, restoreStorage } = await sendImageDuringOutage();

    await restoreStorage();
    device.clock.advanceTime(MINUTE_MS);

    expect(await device.waitForMessage(messageId)).toMatchObject({ kind: 'image' });
  });

  it("removes a deleted image's files afterwards", async () => {
    const server = await startProductionServer();
    const { sender, conversationId } = await createDirectConversation(server);
    const message = await sendImage(sender, conversationId);
    const restoreStorage = await breakStorage(server);
    await sender.changeMessage(message, { type: 'message.delete' });
    await waitUntil(() => server.readMetric('all_one_failed_jobs'));

    await restoreStorage();

    await expect.poll(() => server.listStoredFileNames()).toEqual([]);
  });
});

describe('while storage stalls', () => {
  /** Replaces a stored image with a named pipe, whose readers block, and requests it ten times. */
  async function startStalledDownloads() {
    const server = await startProductionServer();
    const { sender, conversationId } = await createDirectConversation(server);
    const { attachment } = await sendImage(sender, conversationId);
    const key = getStorageKey(attachment.id, 'full');
    const path = getFilePath(server.config.STORAGE_DIRECTORY, key);
    await rm(path);
    await execa('mkfifo', [path]);
    const downloads = Array.from({ length: 10 }, () =>
      sender.sendRequest('GET', `/v1/attachments/${attachment.id}`),
    );
    return { server, sender, conversationId, responses: await Promise.all(downloads) };
  }

  it('ends a download with the reason', async () => {
    const { responses } = await startStalledDownloads();

    expect(responses[0]).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } });
  });

  it('lets a user sign in and send text', async () => {
    const { server, sender, conversationId } = await startStalledDownloads();

    const user = await createTestUser(server, sender.email);

    expect(await user.sendMessage(conversationId)).toMatchObject({ body: 'Hello' });
  });
});
