import type { FakeAudioDevice } from '../../dev/fakes/fake-web-rtc';
import { waitUntil } from './wait-until';

const AUDIBLE_PACKET_COUNT = 10;
/** The header of a 20 ms Opus frame, after which any bytes decode as noise. */
const OPUS_HEADER = Buffer.from([0xf8]);

export function readSenderId(payload: Buffer) {
  return payload.subarray(OPUS_HEADER.length).toString();
}

/** Sends its user's id in place of audio, so that a test can tell who is heard. */
export class TestAudioDevice implements FakeAudioDevice {
  /** The sender of each packet that has arrived. */
  private senderIds: string[] = [];

  constructor(private readonly getUserId: () => string) {}

  readFrame() {
    return Buffer.concat([OPUS_HEADER, Buffer.from(this.getUserId())]);
  }

  playPacket({ payload }) {
    this.senderIds.push(readSenderId(payload));
  }

  listHeardUserIds() {
    return [...new Set(this.senderIds)].sort();
  }

  /** Lists everyone who is heard from now on, in a period in which `userId` is heard. */
  async listUserIdsHeardWith(userId: string) {
    // Packets that were already in flight arrive during the first wait.
    await this.waitForAudioFrom(userId);
    this.senderIds = [];
    await this.waitForAudioFrom(userId);
    return this.listHeardUserIds();
  }

  /** Waits for several more packets from `userId`. */
  async waitForAudioFrom(userId: string) {
    const countPackets = () => this.senderIds.filter((senderId) => senderId === userId).length;
    const expectedCount = countPackets() + AUDIBLE_PACKET_COUNT;
    await waitUntil(() => countPackets() >= expectedCount);
  }
}
