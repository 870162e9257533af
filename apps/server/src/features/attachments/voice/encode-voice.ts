import { computePeaks } from '@all-one/protocol';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { decodeOpus } from './decode-opus';
import { decodeWav } from './decode-wav';
import { encodeSpeech } from './encode-speech';
import { type AudioSummary, type PcmAudio, summarizeAudio } from './pcm-audio';
import { getMaxDurationMs, isAssistantRequest, type VoiceSource } from './voice-source';

const BITS_PER_SECOND = 48_000;
const TARGET_PEAK = 0.8;
/** Limits how much the noise of a silent recording is amplified. */
const MAX_GAIN = 4;

export interface EncodedVoice extends AudioSummary {
  content: ArrayBuffer;
  /** Present for a request to the assistant. */
  speech: ArrayBuffer | undefined;
}

registerAacEncoder();

/** A phone's recorder has no automatic gain control, so its audio is quieter than live audio. */
function normalizeVolume({ samples, sampleRateHz }: PcmAudio): PcmAudio {
  const [peak = 0] = computePeaks(samples, 1);
  const gain = Math.min(TARGET_PEAK / peak, MAX_GAIN);
  return { samples: samples.map((sample) => sample * gain), sampleRateHz };
}

async function encodeM4a({ samples, sampleRateHz }: PcmAudio): Promise<ArrayBuffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new AudioSampleSource({ codec: 'aac', bitrate: BITS_PER_SECOND });
  output.addAudioTrack(source);
  await output.start();

  const audio = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: sampleRateHz,
    timestamp: 0,
  });
  await source.add(audio);
  audio.close();
  await output.finalize();
  if (!target.buffer) throw new Error('The finalized output has no buffer');
  return target.buffer;
}

/** The worker thread's task. Returns null if `source` is not valid audio. */
export async function encodeVoice(source: VoiceSource): Promise<EncodedVoice | null> {
  const audio =
    source.format === 'opus'
      ? await decodeOpus(source.packets)
      : await decodeWav(source.content, getMaxDurationMs(source));
  if (!audio) return null;
  const normalizedAudio = normalizeVolume(audio);
  return {
    ...summarizeAudio(audio),
    content: await encodeM4a(normalizedAudio),
    speech: isAssistantRequest(source) ? await encodeSpeech(normalizedAudio) : undefined,
  };
}
