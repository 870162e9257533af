import { FRAME_DURATION_MS } from '@all-one/node-media';
import { type CodecName, createCodec } from '@all-one/sip-gateway/audio/codecs';
import { generateTone } from '@all-one/sip-gateway/audio/tones';

/** Later frames repeat these, so that a benchmark's many sources cost little CPU. */
const ENCODED_FRAME_COUNT = 50;

/** Returns a function that gives the next 20 ms payload. `toneHz` must be a multiple of 50. */
export function createToneSource(codecName: CodecName, toneHz: number): () => Buffer {
  const codec = createCodec(codecName);
  const samples = generateTone(toneHz, FRAME_DURATION_MS);
  const payloads: Buffer[] = [];
  let frameIndex = 0;
  return () => (payloads[frameIndex++ % ENCODED_FRAME_COUNT] ??= codec.encodeFrame(samples));
}
