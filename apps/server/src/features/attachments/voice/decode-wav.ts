import { SECOND_MS } from '@all-one/protocol';
import { AudioSampleSink, BufferSource, Input, WAVE } from 'mediabunny';
import type { PcmAudio } from './pcm-audio';

/** The rates that both phones and AAC support, so that no resampler is needed. */
const SAMPLE_RATES_HZ = [8000, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000];

async function readFirstChannel(
  content: Uint8Array,
  maxDurationMs: number,
): Promise<PcmAudio | null> {
  const input = new Input({ formats: [WAVE], source: new BufferSource(content) });
  const track = await input.getPrimaryAudioTrack();
  if (!track) return null;
  const sampleRateHz = await track.getSampleRate();
  const sampleCount = Math.round((await track.computeDuration()) * sampleRateHz);
  const maxSampleCount = (maxDurationMs / SECOND_MS) * sampleRateHz;
  if (!SAMPLE_RATES_HZ.includes(sampleRateHz)) return null;
  if (sampleCount === 0 || sampleCount > maxSampleCount) return null;

  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for await (const chunk of new AudioSampleSink(track).samples()) {
    chunk.copyTo(samples.subarray(offset), { planeIndex: 0, format: 'f32-planar' });
    offset += chunk.numberOfFrames;
    chunk.close();
  }
  return samples.every(Number.isFinite) ? { samples, sampleRateHz } : null;
}

/** Returns null if the file is malformed, empty or longer than `maxDurationMs`. */
export function decodeWav(content: Uint8Array, maxDurationMs: number): Promise<PcmAudio | null> {
  return readFirstChannel(content, maxDurationMs).catch(() => null);
}
