import { launchPeerBrowser } from '@all-one/test-support/chromium/chromium-peer';
import { connectChromiumCall } from '@all-one/test-support/chromium/connect-chromium-call';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());
const browser = await launchPeerBrowser(server.url);
afterAll(() => browser.close());

async function startCallWithTone() {
  const call = await connectChromiumCall(server, browser);
  onTestFinished(() => call.caller.evaluate((peer) => peer.leaveRoom()));
  onTestFinished(() => call.callee.evaluate((peer) => peer.leaveRoom()));
  await call.caller.evaluate((peer) => peer.setToneEnabled(true));
  await call.callee.evaluate((peer) => peer.waitForTone());
  return call;
}

function listSpeakingUserIds(handle) {
  return handle.evaluate((peer) => peer.listSpeakingUserIds());
}

it("plays a Chromium peer's tone to the other peer, and not to itself", async () => {
  const { caller } = await startCallWithTone();

  expect(await caller.evaluate((peer) => peer.isReceivingTone())).toBe(false);
});

it('shows only the peer that sends a tone as speaking', async () => {
  const { callee, callerId } = await startCallWithTone();

  await expect.poll(() => listSpeakingUserIds(callee)).toEqual([callerId]);
});

it('shows nobody as speaking after the tone stops', async () => {
  const { caller, callee } = await startCallWithTone();

  await caller.evaluate((peer) => peer.setToneEnabled(false));

  await expect.poll(() => listSpeakingUserIds(callee)).toEqual([]);
});
