import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { captureRecordings } from '@all-one/test-support/capture-recordings';
import { spawnBundle, startBundle } from '@all-one/test-support/test-bundle';
import { createConnectedCall } from '@all-one/test-support/test-calls';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { createTestMediaConfig } from '@all-one/test-support/test-media-server';
import { connectToPushToTalkRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createBundleDirectory } from '../../../benchmarks/support/production-server';
import { bundleMediaServer } from '../../../scripts/bundle-server';

const uploads: string[] = [];
const server = await startTestServer({ extendApp: (app) => captureRecordings(app, uploads) });
afterAll(() => server.stop());
const bundleDirectory = await createBundleDirectory(afterAll);
await bundleMediaServer(bundleDirectory);
const config = await createTestMediaConfig(server);

it('unregisters and exits with status 0 on SIGTERM during a call', async () => {
  const stopProcess = await startBundle(bundleDirectory, config);
  await createConnectedCall(server);

  const result = await stopProcess('SIGTERM');

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await server.queryRows('SELECT FROM media_servers')).toEqual([]);
});

it('uploads the spooled part of a transmission after SIGKILL and a restart', async () => {
  const stopProcess = await startBundle(bundleDirectory, config);
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const speaker = await connectToPushToTalkRoom(sender, conversationId);
  const listener = await connectToPushToTalkRoom(recipient, conversationId);
  const { messageId } = await speaker.requestSpeakerLock();
  await speaker.startMicrophone();
  await listener.audio.waitForAudioFrom(sender.id);

  await stopProcess('SIGKILL');
  await startBundle(bundleDirectory, config);

  await expect.poll(() => uploads).toEqual([expect.stringContaining(messageId)]);
  expect(uploads[0]).toContain(speaker.audio.readFrame().toString('base64'));
});

it('exits with one line if its UDP port is in use', async () => {
  const socket = createSocket('udp4').bind(config.MEDIA_UDP_PORT, '127.0.0.1');
  onTestFinished(() => void socket.close());
  await once(socket, 'listening');

  const { exitCode, stderr } = await spawnBundle(bundleDirectory, config);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot listen on UDP port \d+ .* set MEDIA_UDP_PORT.*$/);
});
