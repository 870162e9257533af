import { SECOND_MS } from '@all-one/protocol';
import WavEncoder from 'wav-encoder';
import type { AudioChunk } from '../../audio/audio-devices';

/** Joins `chunks` into a 16-bit WAV file, cut off at `maxDurationMs`. */
export function encodeWav(chunks: AudioChunk[], maxDurationMs: number): Uint8Array<ArrayBuffer> {
  const sampleRate = chunks[0]?.sampleRateHz;
  if (!sampleRate) throw new Error('chunks is empty: the recorder delivered no audio');

  const samples = new Float32Array(chunks.reduce((sum, chunk) => sum + chunk.samples.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk.samples, offset);
    offset += chunk.samples.length;
  }
  const maxSampleCount = (maxDurationMs / SECOND_MS) * sampleRate;
  const channelData = [samples.subarray(0, maxSampleCount)];
  return new Uint8Array(WavEncoder.encode.sync({ sampleRate, channelData }));
}
