import type { CancelTimer, Clock } from '@all-one/common';
import { subtractSequenceNumbers } from '@all-one/node-media';

export const REORDER_TIMEOUT_MS = 60;
/** A sequence number further than this from the expected one starts a new run. */
const MAX_SEQUENCE_DISTANCE = 100;

/**
 * Delivers packets in sequence order, which a decoder needs. A packet in order is not delayed. One
 * after a gap waits until the gap is filled, or for `REORDER_TIMEOUT_MS`.
 */
export class ReorderBuffer<Packet extends { sequenceNumber: number }> {
  private readonly waitingPackets = new Map<number, Packet>();
  private streamId: number | null = null;
  private sourceKey = {};
  private expectedSequenceNumber = 0;
  private cancelTimeout: CancelTimer | null = null;

  /** `sourceKey` changes when the stream does, or when its sequence numbers jump. */
  constructor(
    private readonly clock: Clock,
    private readonly onPacket: (packet: Packet, sourceKey: object) => void,
  ) {}

  addPacket(streamId: number, packet: Packet): void {
    const distance = subtractSequenceNumbers(packet.sequenceNumber, this.expectedSequenceNumber);
    if (streamId !== this.streamId || Math.abs(distance) > MAX_SEQUENCE_DISTANCE) {
      this.clear();
      this.streamId = streamId;
      this.expectedSequenceNumber = packet.sequenceNumber;
    } else if (distance < 0) {
      return;
    }
    this.waitingPackets.set(packet.sequenceNumber, packet);
    this.deliverPackets();
  }

  clear(): void {
    this.waitingPackets.clear();
    this.streamId = null;
    this.sourceKey = {};
    this.stopTimeout();
  }

  private deliverPackets(): void {
    let packet;
    while ((packet = this.waitingPackets.get(this.expectedSequenceNumber))) {
      this.stopTimeout();
      this.advanceSequenceNumber();
      this.onPacket(packet, this.sourceKey);
    }
    if (this.waitingPackets.size === 0) return;
    this.cancelTimeout ??= this.clock.startTimer(REORDER_TIMEOUT_MS, () => this.skipGap());
  }

  private skipGap(): void {
    while (!this.waitingPackets.has(this.expectedSequenceNumber)) this.advanceSequenceNumber();
    this.deliverPackets();
  }

  private advanceSequenceNumber(): void {
    this.waitingPackets.delete(this.expectedSequenceNumber);
    this.expectedSequenceNumber = (this.expectedSequenceNumber + 1) & 0xffff;
  }

  private stopTimeout(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
