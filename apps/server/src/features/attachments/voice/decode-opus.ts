import { MAX_TRANSMISSION_DURATION_MS, type RecordedPacket, SECOND_MS } from '@all-one/protocol';
import { OpusDecoder } from 'opus-decoder';
import type { PcmAudio } from './pcm-audio';

const RTP_CLOCK_RATE_HZ = 48_000;
const SAMPLE_RATE_HZ = 24_000;
const MAX_SAMPLE_COUNT = (MAX_TRANSMISSION_DURATION_MS / SECOND_MS) * SAMPLE_RATE_HZ;
/** One network packet. A much larger payload would overflow the decoder's input buffer. */
const MAX_PAYLOAD_BYTES = 1500;

/** Subtracts RTP timestamps, which wrap around at 32 bits. */
function subtractTimestamps(first: RecordedPacket, second: RecordedPacket): number {
  return (first.timestamp - second.timestamp) | 0;
}

/**
 * Positions each packet by its timestamp, so that a lost or corrupt one becomes silence. Audio past
 * the duration limit is dropped. Returns null if no packet can be decoded.
 */
export async function decodeOpus(packets: RecordedPacket[]): Promise<PcmAudio | null> {
  const sortedPackets = packets.toSorted(subtractTimestamps);
  const [firstPacket] = sortedPackets;
  if (!firstPacket) return null;

  const decoder = new OpusDecoder({ channels: 1, sampleRate: SAMPLE_RATE_HZ });
  await decoder.ready;
  const samples = new Float32Array(MAX_SAMPLE_COUNT);
  let sampleCount = 0;
  for (const packet of sortedPackets) {
    const offsetSeconds = (subtractTimestamps(packet, firstPacket) >>> 0) / RTP_CLOCK_RATE_HZ;
    const offset = Math.round(offsetSeconds * SAMPLE_RATE_HZ);
    const payload = Buffer.from(packet.payload, 'base64');
    if (payload.length > MAX_PAYLOAD_BYTES) continue;
    const [frame] = decoder.decodeFrame(payload).channelData;
    if (!frame?.length || offset + frame.length > MAX_SAMPLE_COUNT) continue;
    samples.set(frame, offset);
    sampleCount = offset + frame.length;
  }
  decoder.free();

  if (sampleCount === 0) return null;
  return { samples: samples.subarray(0, sampleCount), sampleRateHz: SAMPLE_RATE_HZ };
}
