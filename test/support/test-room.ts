import { randomUUID } from 'node:crypto';
import type { RoomAccess } from '@all-one/protocol';
import { RoomConnection } from '@all-one/room-client';
import { onTestFinished } from 'vitest';
import { FakeWebRtc } from '../../dev/fakes/fake-web-rtc';
import { FakeClock } from './fake-clock';
import { FakeNetwork } from './fake-network';
import { TestAudioDevice } from './test-audio-device';
import type { TestUser } from './test-user';
import { waitUntil } from './wait-until';

/** One real connection to a room, which records its events. It closes when the test ends. */
export class TestRoomClient {
  readonly audio = new TestAudioDevice(() => this.user.id);
  readonly clock = new FakeClock(0);
  readonly network = new FakeNetwork();
  readonly events = [];
  readonly connection: RoomConnection;
  disconnectError = null;
  private readonly webRtc = new FakeWebRtc(this.audio);

  constructor(
    readonly user: TestUser,
    readonly access: RoomAccess,
  ) {
    this.connection = new RoomConnection({
      access,
      clock: this.clock,
      network: this.network,
      webRtc: this.webRtc,
      onEvent: (event) => this.events.push(event),
      onDisconnect: (error) => (this.disconnectError = error),
    });
    onTestFinished(() => this.connection.close());
  }

  async startMicrophone() {
    await this.connection.peer.setMicrophone(await this.webRtc.openMicrophone());
  }

  listParticipants() {
    return this.events.findLast(({ type }) => type === 'participants').participants;
  }

  /** Returns the `transmission.granted` or `transmission.denied` event. */
  requestSpeakerLock() {
    const messageId = randomUUID();
    this.connection.sendCommand({ type: 'transmission.start', messageId, ttlSeconds: null });
    return waitUntil(() => this.events.find((event) => event.messageId === messageId));
  }

  async releaseSpeakerLock(messageId: string, isDiscarded = false) {
    this.connection.sendCommand({ type: 'transmission.stop', messageId, isDiscarded });
    await waitUntil(() =>
      this.events.some(
        (event) => event.type === 'transmission.ended' && event.messageId === messageId,
      ),
    );
  }

  waitForDisconnectError() {
    return waitUntil(() => this.disconnectError);
  }
}

export async function connectToRoom(user: TestUser, access: RoomAccess) {
  const client = new TestRoomClient(user, access);
  await client.connection.open();
  return client;
}

export function fetchPushToTalkAccess(user: TestUser, conversationId: string) {
  return user.callApi('POST', `/v1/conversations/${conversationId}/room`);
}

export async function connectToPushToTalkRoom(user: TestUser, conversationId: string) {
  return connectToRoom(user, await fetchPushToTalkAccess(user, conversationId));
}
