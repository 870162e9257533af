import { synthesizeSpeech } from '@all-one/server/features/assistant/speech/process-speech';
import WavEncoder from 'wav-encoder';

export const SAMPLE_RATE_HZ = 16_000;

/** Converts 16-bit little-endian PCM to samples from -1 to 1. */
export function decodePcm(pcm: Buffer): Float32Array {
  return Float32Array.from(
    { length: pcm.length / 2 },
    (_, index) => pcm.readInt16LE(2 * index) / 2 ** 15,
  );
}

export async function synthesizeSamples(text: string): Promise<Float32Array> {
  return decodePcm(await synthesizeSpeech(text));
}

export async function synthesizeWavFile(text: string): Promise<Buffer> {
  const channelData = [await synthesizeSamples(text)];
  return Buffer.from(WavEncoder.encode.sync({ sampleRate: SAMPLE_RATE_HZ, channelData }));
}
