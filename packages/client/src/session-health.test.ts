import { FakeNetwork } from '@all-one/test-support/fake-network';
import { createDeviceWithPeer, type TestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

const LONG_BODY = 'x'.repeat(10_000);

const server = await startTestServer();
afterAll(() => server.stop());

function waitForProblem({ session }: TestDevice) {
  return waitUntil(() => session.health.getProblem());
}

describe('with a full cache', () => {
  async function createFullDevice() {
    const fixture = await createDeviceWithPeer(server);
    const { device } = fixture;
    // SQLite raises a smaller limit to the current size.
    device.platform.sqlite.queryRows('PRAGMA max_page_count = 1');
    onTestFinished(async () => {
      await device.session.close();
      device.backgroundErrors.length = 0;
    });
    return fixture;
  }

  async function freeStorage(device: TestDevice) {
    device.platform.sqlite.queryRows('PRAGMA max_page_count = 1000000');
    await device.goOnline();
  }

  it('refuses to send, and names the cause', async () => {
    const { device, conversationId } = await createFullDevice();

    const sending = device.session.messages.sendMessage({ conversationId, body: LONG_BODY });

    await expect(sending).rejects.toMatchObject({ code: 'cache_full' });
  });

  it('reports the problem when a message arrives', async () => {
    const { device, peer, conversationId } = await createFullDevice();

    await peer.sendMessage(conversationId, { body: LONG_BODY });

    expect(await waitForProblem(device)).toBe('cache_full');
  });

  it('receives the missed message once there is space', async () => {
    const { device, peer, conversationId } = await createFullDevice();
    const message = await peer.sendMessage(conversationId, { body: LONG_BODY });
    await waitForProblem(device);

    await freeStorage(device);

    expect(await device.waitForMessage(message.id)).toMatchObject({ body: LONG_BODY });
    expect(device.session.health.getProblem()).toBeNull();
  });
});

describe('with an app that is too old for the server', () => {
  async function createOutdatedDevice() {
    const fixture = await createDeviceWithPeer(server);
    const { network } = fixture.device;
    network.openSocket = (url, listeners) => {
      const socket = FakeNetwork.prototype.openSocket.call(network, url, listeners);
      const sendFrame = (frame) => socket.send(frame.replace(/("protocolVersion"):\d+/, '$1:0'));
      return { ...socket, send: sendFrame };
    };
    network.setOnline(true);
    return fixture;
  }

  it('reports the problem', async () => {
    const { device } = await createOutdatedDevice();

    expect(await waitForProblem(device)).toBe('app_outdated');
  });

  it('sends the queued messages after the update', async () => {
    const { device, conversationId } = await createOutdatedDevice();
    await waitForProblem(device);
    const messageId = await device.session.messages.sendMessage({ conversationId, body: 'Later' });

    delete device.network.openSocket;
    await device.restart();

    expect(await device.waitForMessage(messageId)).toMatchObject({ body: 'Later' });
  });
});
