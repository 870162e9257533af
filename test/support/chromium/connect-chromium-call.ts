import { createDirectConversation } from '../test-conversations';
import type { TestServer } from '../test-server';
import type { TestUser } from '../test-user';
import type { PeerBrowser } from './chromium-peer';

/** Connects two new users in a direct call. Both send silence. */
export async function connectChromiumCall(
  server: TestServer,
  browser: PeerBrowser,
  { isRelayOnly = false } = {},
) {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  async function connectPeer({ accessToken }: TestUser) {
    const handle = await browser.createPeer({ accessToken, isRelayOnly });
    await handle.evaluate(
      (peer, path) => peer.joinRoom(path),
      `/v1/conversations/${conversationId}/calls`,
    );
    return handle;
  }
  return {
    callerId: sender.id,
    caller: await connectPeer(sender),
    callee: await connectPeer(recipient),
  };
}
