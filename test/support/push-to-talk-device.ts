import { RELEASE_DELAY_MS } from '../../packages/client/src/push-to-talk/hold/hold';
import { MediaDevice } from './media-device';
import { createDirectConversation } from './test-conversations';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';
import { waitUntil } from './wait-until';

/** Less than the time after which a silent room connection is closed. */
const MAX_CLOCK_STEP_MS = 4000;

export class PushToTalkDevice extends MediaDevice {
  private readonly socketListeners = [];

  constructor(server: TestServer, email: string) {
    super(server, email);
    const openSocket = this.network.openSocket.bind(this.network);
    this.network.openSocket = (url, listeners) => {
      this.socketListeners.push(listeners);
      return openSocket(url, listeners);
    };
  }

  get pushToTalk() {
    return this.session.pushToTalk;
  }

  isInRoom(conversationId: string) {
    return Boolean(
      this.pushToTalk.liveAudio.rooms.findRoom(conversationId)?.link.findOpenConnection(),
    );
  }

  /** Resolves, with a function that leaves the screen, once the conversation's room is joined. */
  async openConversation(conversationId: string) {
    const closeConversation = this.pushToTalk.liveAudio.watchConversation(conversationId);
    await waitUntil(() => this.isInRoom(conversationId));
    return closeConversation;
  }

  pressButton(conversationId: string, defaultTtlSeconds: number | null = null, replyToId?: string) {
    return this.pushToTalk.startHold({ id: conversationId, defaultTtlSeconds }, replyToId);
  }

  /** Presses the button, and waits until the microphone is open. */
  async startTransmission(conversationId: string, defaultTtlSeconds?: number, replyToId?: string) {
    const outcome = this.pressButton(conversationId, defaultTtlSeconds, replyToId);
    await waitUntil(() => ['live', 'local'].includes(this.pushToTalk.getHoldState()?.phase));
    return { outcome };
  }

  /** Advances the device's clock, with the audio and the heartbeats of that period. */
  advanceTime(durationMs: number) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_CLOCK_STEP_MS) {
      const stepMs = Math.min(remainingMs, MAX_CLOCK_STEP_MS);
      this.platform.audioRecorder.emitAudio(stepMs);
      this.clock.advanceTime(stepMs);
      for (const listeners of this.socketListeners) listeners.onFrame('{"type":"heartbeat"}');
    }
  }

  async releaseButton() {
    this.pushToTalk.endHold('released');
    await waitUntil(() => this.clock.hasTimer(RELEASE_DELAY_MS));
    this.clock.advanceTime(RELEASE_DELAY_MS);
  }

  listVoiceMessages() {
    return this.listCachedMessages().filter(({ kind }) => kind === 'voice');
  }

  /** The timeout allows for starting the server's encoder thread. */
  waitForVoiceMessage() {
    return waitUntil(() => this.listVoiceMessages().at(-1), 25_000);
  }
}

export async function createPushToTalkDevice(user: TestUser) {
  const device = new PushToTalkDevice(user.server, user.email);
  await device.signIn();
  return device;
}

/** Creates two devices with a direct conversation, which neither has open. */
export async function createPushToTalkPair(server: TestServer) {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const [speaker, listener] = await Promise.all([sender, recipient].map(createPushToTalkDevice));
  return { speaker, listener, conversationId };
}

/** Creates a pair in which the listener hears the speaker, one second into a hold. */
export async function createTransmittingPair(server: TestServer, defaultTtlSeconds?: number) {
  const pair = await createPushToTalkPair(server);
  const { speaker, listener, conversationId } = pair;
  await speaker.openConversation(conversationId);
  const { outcome } = await speaker.startTransmission(conversationId, defaultTtlSeconds);
  await listener.audio.waitForAudioFrom(speaker.userId);
  speaker.advanceTime(1000);
  return { ...pair, outcome };
}
