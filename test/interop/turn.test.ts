import { DAY_MS } from '@all-one/protocol';
import { launchPeerBrowser } from '@all-one/test-support/chromium/chromium-peer';
import { connectChromiumCall } from '@all-one/test-support/chromium/connect-chromium-call';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startCoturn } from './start-coturn';

const coturn = await startCoturn();
afterAll(() => coturn.stop());

async function startServices(transport: string) {
  const server = await startTestServer({
    config: {
      TURN_URLS: `turn:127.0.0.1:${coturn.port}?transport=${transport}`,
      TURN_SECRET: coturn.secret,
    },
  });
  onTestFinished(() => server.stop());
  const mediaServer = await startTestMediaServer(server);
  onTestFinished(() => mediaServer.stop());
  const browser = await launchPeerBrowser(server.url);
  onTestFinished(() => browser.close());
  return { server, browser };
}

it.each(['udp', 'tcp'])('carries the audio of a relay-only call over %s', async (transport) => {
  const { server, browser } = await startServices(transport);
  const { caller, callee } = await connectChromiumCall(server, browser, { isRelayOnly: true });

  await caller.evaluate((peer) => peer.setToneEnabled(true));

  await expect.poll(() => callee.evaluate((peer) => peer.isReceivingTone())).toBe(true);
  expect(await callee.evaluate((peer) => peer.getLocalCandidate())).toMatchObject({
    candidateType: 'relay',
    relayProtocol: transport,
  });
});

it('cannot connect with a credential that was issued two days ago', async () => {
  const { server, browser } = await startServices('udp');
  server.advanceTime(-2 * DAY_MS);

  const result = connectChromiumCall(server, browser, { isRelayOnly: true });

  await expect(result).rejects.toThrow('NetworkError');
});
