import libsamplerate from '@alexanderolsen/libsamplerate-js';
import type { PcmAudio } from './pcm-audio';

const SPEECH_SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

async function resampleAudio({ samples, sampleRateHz }: PcmAudio): Promise<Float32Array> {
  if (sampleRateHz === SPEECH_SAMPLE_RATE_HZ) return samples;
  const converter = await libsamplerate.create(1, sampleRateHz, SPEECH_SAMPLE_RATE_HZ);
  const resampled = converter.simple(samples);
  converter.destroy();
  return resampled;
}

/** Converts audio to the input of speech recognition: 16-bit PCM at `SPEECH_SAMPLE_RATE_HZ`. */
export async function encodeSpeech(audio: PcmAudio): Promise<ArrayBuffer> {
  const samples = await resampleAudio(audio);
  const pcm = Int16Array.from(
    samples,
    (sample) => Math.max(-1, Math.min(sample, 1)) * MAX_SAMPLE_VALUE,
  );
  return pcm.buffer;
}
