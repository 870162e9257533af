/** One channel of audio, with samples from -1 to 1. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRateHz: number;
}
