import type { AudioPacket } from '@all-one/node-media';
import { MAX_TRANSMISSION_DURATION_MS, type TransmissionEndReason } from '@all-one/protocol';
import type { Participant } from '../rooms/participant';
import type { Recording } from './recording';

/** The speaker lock is freed after this long without a packet. ICE would take 30 s to notice. */
export const SPEAKER_TIMEOUT_MS = 2500;
/** Audio lags behind the release command, so forwarding continues for this long. */
export const RELEASE_TAIL_MS = 200;
// Twice what a client sends in the longest transmission at the shortest frame size and 128 kbit/s.
export const MAX_PACKET_COUNT = 12_000;
export const MAX_PAYLOAD_BYTES = 2_000_000;

export interface ReceivedPacket {
  packet: AudioPacket;
  receivedTimeMs: number;
}

/** One speaker's audio, from the grant of the speaker lock to its release. */
export class Transmission {
  readonly packets: ReceivedPacket[] = [];
  /** Identifies the transmission to receiving tracks, without keeping its packets in memory. */
  readonly sourceKey = {};
  isReleased = false;
  isDiscarded = false;
  private payloadBytes = 0;
  private readonly speakerTimer = setTimeout(
    () => this.end(this.isReleased ? 'released' : 'speaker_lost'),
    SPEAKER_TIMEOUT_MS,
  );
  private readonly limitTimer = setTimeout(
    () => this.end('time_limit'),
    MAX_TRANSMISSION_DURATION_MS,
  );
  private releaseTimer?: NodeJS.Timeout;

  constructor(
    readonly speaker: Participant,
    readonly messageId: string,
    readonly recording: Recording,
    private readonly onEnd: (transmission: Transmission) => void,
  ) {}

  /** Records the packet. Returns null, and ends the transmission, if it is past the size limit. */
  addPacket(packet: AudioPacket): ReceivedPacket | null {
    this.payloadBytes += packet.payload.length;
    if (this.payloadBytes > MAX_PAYLOAD_BYTES || this.packets.length >= MAX_PACKET_COUNT) {
      this.end('time_limit');
      return null;
    }
    const receivedPacket = { packet, receivedTimeMs: performance.now() };
    this.packets.push(receivedPacket);
    this.recording.appendPacket(packet);
    this.speakerTimer.refresh();
    return receivedPacket;
  }

  release(): void {
    this.isReleased = true;
    this.releaseTimer ??= setTimeout(() => this.end('released'), RELEASE_TAIL_MS);
  }

  end(reason: TransmissionEndReason): void {
    clearTimeout(this.speakerTimer);
    clearTimeout(this.limitTimer);
    clearTimeout(this.releaseTimer);
    this.isDiscarded = reason === 'discarded';
    this.speaker.sendFrame({ type: 'transmission.ended', messageId: this.messageId, reason });
    this.onEnd(this);
  }
}
