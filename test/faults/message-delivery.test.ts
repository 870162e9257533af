import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { ChatTraffic } from './support/chat-traffic';
import { startProductionServer } from './support/production-server';
import type { TcpProxy } from './support/tcp-proxy';

const OUTAGE_DURATION_MS = 500;

async function startTraffic() {
  const server = await startProductionServer();
  return { server, traffic: await ChatTraffic.start(server) };
}

async function disconnectTemporarily(proxy: TcpProxy) {
  proxy.cutConnections();
  await sleep(OUTAGE_DURATION_MS);
  proxy.restoreConnections();
}

function stallOpenConnections(proxy: TcpProxy) {
  proxy.stallConnections();
  proxy.restoreConnections();
}

async function expectExactDelivery(traffic: ChatTraffic) {
  const stored = await traffic.stopSending();

  expect(stored.bodiesByDevice).toEqual(traffic.sentBodies);
  await expect
    .poll(() => traffic.listCachedBodies())
    .toEqual(traffic.devices.map(() => stored.bodies));
}

describe('every message reaches every device once and in order', () => {
  it('when the server is killed 50 times', { timeout: 600_000 }, async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(50, () => server.app.killAndRestart());

    await expectExactDelivery(traffic);
  });

  it('when the server is shut down and started again', async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(2, async () => {
      expect(await server.app.stop('SIGTERM')).toBe(0);
      await server.app.start();
    });

    await expectExactDelivery(traffic);
  });

  it('when the PostgreSQL connections are cut', async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(8, () => disconnectTemporarily(server.databaseProxy));

    await expectExactDelivery(traffic);
  });

  it('when the PostgreSQL connections stall', async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(1, () => stallOpenConnections(server.databaseProxy));

    await expectExactDelivery(traffic);
  });

  it("when the devices' connections are cut", async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(8, () => disconnectTemporarily(server.clientProxy));

    await expectExactDelivery(traffic);
  });

  it("when the devices' connections stall", async () => {
    const { server, traffic } = await startTraffic();

    await traffic.repeatFault(2, () => stallOpenConnections(server.clientProxy));

    await expectExactDelivery(traffic);
  });

  it('when apps end between the commit and its acknowledgement', async () => {
    const { traffic } = await startTraffic();

    await traffic.repeatFault(12, async (index) => {
      const device = traffic.devices[index % traffic.devices.length];
      await device.network.dropNextFrame('ack');
      await device.restart();
    });

    await expectExactDelivery(traffic);
  });
});
