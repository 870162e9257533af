import { randomInt } from 'node:crypto';
import type { AudioPacket } from './audio-packet';
import { subtractSequenceNumbers } from './sequence-numbers';

export const FRAME_DURATION_MS = 20;
export const FRAME_SAMPLE_COUNT = 960;
/** A packet arrives at most this long after a later one. */
const MAX_REORDERING_MS = 5000;

interface SourceMapping {
  sourceKey: object;
  startTimeMs: number;
  firstTimestamp: number;
  sequenceOffset: number;
  timestampOffset: number;
}

/** Compares 32-bit timestamps, which wrap around. */
function isEarlierTimestamp(first: number, second: number): boolean {
  return ((first - second) | 0) < 0;
}

/**
 * Joins the packets of successive sources into one RTP stream. Sequence numbers continue without a
 * gap, and timestamps follow elapsed time: otherwise the receiver's jitter buffer grows.
 */
export class PacketRewriter {
  private mapping: SourceMapping | null = null;
  private latestOutput = {
    sequenceNumber: randomInt(2 ** 15),
    timestamp: randomInt(2 ** 31),
    timeMs: 0,
  };

  /** A new `sourceKey` starts a new mapping. Returns null for a packet that must be dropped. */
  rewritePacket(sourceKey: object, packet: AudioPacket, timeMs: number): AudioPacket | null {
    const previousMapping = this.mapping;
    if (this.mapping?.sourceKey !== sourceKey) {
      this.mapping = this.createMapping(sourceKey, packet, timeMs);
    }
    const { startTimeMs, firstTimestamp, sequenceOffset, timestampOffset } = this.mapping;
    // A packet from before the mapping would reuse a sequence number of the previous source.
    // The check is limited in time, because the comparison wraps around after 12 hours.
    const isNewMapping = timeMs - startTimeMs < MAX_REORDERING_MS;
    if (isNewMapping && isEarlierTimestamp(packet.timestamp, firstTimestamp)) return null;

    const sequenceNumber = (packet.sequenceNumber + sequenceOffset) & 0xffff;
    const timestamp = (packet.timestamp + timestampOffset) >>> 0;
    if (subtractSequenceNumbers(sequenceNumber, this.latestOutput.sequenceNumber) > 0) {
      this.latestOutput = { sequenceNumber, timestamp, timeMs };
    }
    const marker = packet.marker || this.mapping !== previousMapping;
    return { sequenceNumber, timestamp, marker, payload: packet.payload };
  }

  private createMapping(sourceKey: object, packet: AudioPacket, timeMs: number): SourceMapping {
    const elapsedFrameCount = Math.max(
      1,
      Math.round((timeMs - this.latestOutput.timeMs) / FRAME_DURATION_MS),
    );
    return {
      sourceKey,
      startTimeMs: timeMs,
      firstTimestamp: packet.timestamp,
      sequenceOffset: this.latestOutput.sequenceNumber + 1 - packet.sequenceNumber,
      timestampOffset:
        this.latestOutput.timestamp + elapsedFrameCount * FRAME_SAMPLE_COUNT - packet.timestamp,
    };
  }
}
