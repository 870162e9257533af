import { systemWallClock } from '@all-one/node-service';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import { registerPushToken } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeApnsServer } from '../../dev/fakes/fake-apns-server';
import { TcpProxy } from './support/tcp-proxy';

/** The production build has no setting for another APNs host, so this server runs from source. */
async function startOutage(fault: string) {
  const apns = new FakeApnsServer();
  const settings = await apns.start();
  const proxy = await TcpProxy.start(`tcp://127.0.0.1:${settings.endpoint.port}`);
  const server = await startTestServer({
    apns: { ...settings, endpoint: { ...settings.endpoint, port: proxy.port } },
    clock: systemWallClock,
  });
  onTestFinished(async () => {
    proxy.cutConnections();
    await server.stop();
    await apns.stop();
  });

  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await registerPushToken(recipient);
  await recipient.socket.close();
  proxy[fault]();
  return { server, apns, proxy, sender, conversationId };
}

describe.each(['cutConnections', 'stallConnections'])('after %s to APNs', (fault) => {
  it('sends the push once APNs is back', async () => {
    const { server, apns, proxy, sender, conversationId } = await startOutage(fault);
    await sender.sendMessage(conversationId, { body: 'Still there?' });
    await waitUntil(() => server.logLines.some((line) => line.includes('Failed task')), 30_000);

    proxy.restoreConnections();

    await expect.poll(() => apns.pushes.at(0)?.payload.aps.alert.body).toBe('Still there?');
  });

  it("removes a deleted image's files although many pushes are queued", async () => {
    const { server, sender, conversationId } = await startOutage(fault);
    const message = await sendImage(sender, conversationId);
    await Promise.all(Array.from({ length: 100 }, () => sender.sendMessage(conversationId)));

    await sender.changeMessage(message, { type: 'message.delete' });

    await expect.poll(() => server.listStoredFileNames()).toEqual([]);
  });
});
