import { createMediaDevice } from '@all-one/test-support/media-device';
import { createDirectConversation } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function createLiveCall() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const caller = await createMediaDevice(server, sender.email);
  const callee = await createMediaDevice(server, recipient.email);
  await caller.session.calls.startCall(conversationId);
  await callee.session.calls.joinCall(
    await waitUntil(() => callee.session.calls.getIncomingCall()),
  );
  await waitUntil(() => caller.receivedPayloads.length > 0 && callee.receivedPayloads.length > 0);
  return { caller, callee };
}

it("plays only the other participant's audio", async () => {
  const { caller, callee } = await createLiveCall();

  expect(new Set(callee.receivedPayloads)).toEqual(new Set([caller.userId]));
});

it('ends the call for the callee when the caller hangs up', async () => {
  const { caller, callee } = await createLiveCall();

  caller.session.calls.hangUp();

  await expect
    .poll(() => callee.session.calls.getCurrentCall())
    .toMatchObject({ phase: 'ended', endReason: 'completed' });
});
