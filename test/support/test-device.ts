import { AuthClient, type Session } from '@all-one/client';
import { expect, onTestFinished } from 'vitest';
import { FakeClock } from './fake-clock';
import { FakeNetwork } from './fake-network';
import { createFakePlatform } from './fake-platform';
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

  async signIn() {
    const { email, server } = this;
    const authClient = new AuthClient(this.platform, this.clock);
    await authClient.requestSignInCode(server.url, email);
    this.attachSession(await authClient.signIn(server.url, email, server.smtp.getLatestCode(email)));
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
  const [sender, recipient] = await Promise.all([createTestDevice(server), createTestDevice(server)]);
  await recipient.session.contacts.addContact(sender.userId);
  const conversationId = await sender.session.conversations.openDirectConversation(recipient.userId);
  await recipient.openTimeline(conversationId);
  return { sender, recipient, conversationId };
}
