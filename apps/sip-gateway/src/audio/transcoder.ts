import { type AudioPacket, FRAME_SAMPLE_COUNT } from '@all-one/node-media';
import {
  type Codec,
  PCM_FRAME_SAMPLE_COUNT,
  PCM_SAMPLE_RATE_HZ,
  TIMESTAMP_RATE_HZ,
} from './codecs';

const TICKS_PER_SAMPLE = TIMESTAMP_RATE_HZ / PCM_SAMPLE_RATE_HZ;

/** Converts one source's ordered packets, of any duration, to 20 ms packets of another codec. */
export class Transcoder {
  /** The start of a frame that the next packet completes. */
  private pendingSamples = new Int16Array(0);
  /** The timestamp of the next output frame. */
  private timestamp: number | null = null;
  private sequenceNumber = 0;

  constructor(
    private readonly inputCodec: Codec,
    private readonly outputCodec: Codec,
  ) {}

  transcodePacket(packet: AudioPacket): AudioPacket[] {
    let timestamp = this.skipGap(packet);
    const decodedSamples = this.inputCodec.decodePayload(packet.payload);
    let samples = new Int16Array(this.pendingSamples.length + decodedSamples.length);
    samples.set(this.pendingSamples);
    samples.set(decodedSamples, this.pendingSamples.length);

    const packets: AudioPacket[] = [];
    while (samples.length >= PCM_FRAME_SAMPLE_COUNT) {
      const payload = this.outputCodec.encodeFrame(samples.subarray(0, PCM_FRAME_SAMPLE_COUNT));
      const sequenceNumber = this.sequenceNumber++ & 0xffff;
      packets.push({ sequenceNumber, timestamp, marker: false, payload });
      samples = samples.subarray(PCM_FRAME_SAMPLE_COUNT);
      timestamp = (timestamp + FRAME_SAMPLE_COUNT) >>> 0;
    }
    this.pendingSamples = samples;
    this.timestamp = timestamp;
    return packets;
  }

  /** Signals missing audio as loss, which the receiver conceals. Returns the next timestamp. */
  private skipGap(packet: AudioPacket): number {
    if (this.timestamp === null) return packet.timestamp;
    const elapsedTicks = (packet.timestamp - this.timestamp) | 0;
    if (elapsedTicks === this.pendingSamples.length * TICKS_PER_SAMPLE) return this.timestamp;

    this.pendingSamples = new Int16Array(0);
    this.sequenceNumber += Math.max(0, Math.floor(elapsedTicks / FRAME_SAMPLE_COUNT));
    return packet.timestamp;
  }
}
