import { AuthClient, type NewMessage, type Session } from '@all-one/client';
import { expect, onTestFinished } from 'vitest';
import { FakeClock } from './fake-clock';
import { FakeNetwork } from './fake-network';
import { createFakePlatform } from './fake-platform';
import { createDirectConversation } from './test-conversations';
import type { TestServer } from './test-server';
import { generateEmail } from './test-user';
import { waitUntil } from './wait-until';

/** The real client on fake phone hardware, connected to a real server. */
export class TestDevice {
  readonly platform: ReturnType<typeof createFakePlatform>;
  readonly clock: FakeClock;
  readonly backgroundErrors = [];
  session: Session;

  constructor(
    readonly server: TestServer,
    readonly email = generateEmail(),
    readonly network = new FakeNetwork(),
  ) {
    this.platform = createFakePlatform(network);
    this.clock = new FakeClock(server.getTime().getTime());
    onTestFinished(async () => {
      await this.session?.close();
      expect(this.backgroundErrors).toEqual([]);
    });
  }

  get userId() {
    return this.session.userId;
  }

  async signIn(email = this.email) {
    const { server } = this;
    const authClient = new AuthClient(this.platform, this.clock);
    const code = await server.issueSignInCode(email);
    this.attachSession(await authClient.signIn(server.url, email, code));
    await this.waitUntilOnline();
  }

  /** Ends the app and starts it again from its stored data. */
  async restart() {
    await this.session.close();
    this.attachSession(await new AuthClient(this.platform, this.clock).restoreSession());
  }

  goOffline() {
    this.network.setOnline(false);
  }

  async goOnline() {
    this.network.setOnline(true);
    await this.waitUntilOnline();
  }

  async waitUntilOnline() {
    await waitUntil(() => this.session.connection.getState() === 'online');
  }

  /** Returns a loaded timeline that follows the cache until the test ends. */
  async openTimeline(conversationId: string, anchorMessageId?: string) {
    const timeline = this.session.messages.createTimeline(conversationId, anchorMessageId);
    onTestFinished(timeline.subscribe(() => undefined));
    await waitUntil(() => !timeline.getState().isLoading);
    return timeline;
  }

  /** Sends a message, and returns the server's version once it is acknowledged. */
  async sendMessage(message: NewMessage) {
    return this.waitForMessage(await this.session.messages.sendMessage(message));
  }

  waitForMessage(messageId: string) {
    return waitUntil(() => this.listCachedMessages().find((message) => message.id === messageId));
  }

  /** Returns the server's messages as SQLite holds them, in display order. */
  listCachedMessages(conversationId?: string) {
    return this.platform.sqlite
      .queryRows('SELECT json FROM messages ORDER BY sequence')
      .map((row) => JSON.parse(row.json))
      .filter((message) => !conversationId || message.conversationId === conversationId);
  }

  async waitForEmptyOutbox() {
    await waitUntil(() => this.platform.sqlite.queryRows('SELECT id FROM outbox').length === 0);
  }

  private attachSession(session: Session | null) {
    this.session = session;
    session?.events.on('backgroundError', (error) => this.backgroundErrors.push(error));
  }
}

export async function createTestDevice(server: TestServer, email?: string, network?: FakeNetwork) {
  const device = new TestDevice(server, email, network);
  await device.signIn();
  return device;
}

/** Creates two users' devices that both have their direct conversation cached and accepted. */
export async function createDevicePair(server: TestServer) {
  const { device: sender, peer, conversationId } = await createDeviceWithPeer(server);
  await peer.socket.close();
  return { sender, recipient: await createTestDevice(server, peer.email), conversationId };
}

/** Creates a device that has a direct conversation with `peer`, who uses the wire protocol. */
export async function createDeviceWithPeer(server: TestServer) {
  const { sender, recipient: peer, conversationId } = await createDirectConversation(server);
  // The device signs in after these events, so that it has no request in flight when a test starts.
  await sender.waitForPendingEvents();
  await sender.socket.close();
  return { device: await createTestDevice(server, sender.email), peer, conversationId };
}
