import { computeWaveform, SECOND_MS, type VoiceAttachment } from '@all-one/protocol';

/** One channel of audio, with samples from -1 to 1. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRateHz: number;
}

export type AudioSummary = Pick<VoiceAttachment, 'durationMs' | 'waveform'>;

export function summarizeAudio({ samples, sampleRateHz }: PcmAudio): AudioSummary {
  return {
    durationMs: Math.round((samples.length / sampleRateHz) * SECOND_MS),
    waveform: computeWaveform(samples),
  };
}
