import { PCM_SAMPLE_RATE_HZ } from '@all-one/sip-gateway/audio/codecs';

const RESOLUTION_HZ = 25;
/** From 300 Hz to 1500 Hz. */
const FREQUENCIES_HZ = Array.from({ length: 49 }, (_, index) => 300 + index * RESOLUTION_HZ);
const WINDOW_SAMPLE_COUNT = PCM_SAMPLE_RATE_HZ / RESOLUTION_HZ;
const MIN_RMS_AMPLITUDE = 100;
const MIN_ENERGY_FRACTION = 0.7;

/** The Goertzel algorithm. */
function getEnergyAtFrequency(samples: number[], frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / PCM_SAMPLE_RATE_HZ);
  let current = 0;
  let previous = 0;
  for (const sample of samples) {
    const next = sample + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return (2 * (current ** 2 + previous ** 2 - coefficient * current * previous)) / samples.length;
}

function findToneHz(samples: number[], candidatesHz: number[]): number | undefined {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  if (energy < samples.length * MIN_RMS_AMPLITUDE ** 2) return undefined;
  return candidatesHz.find(
    (toneHz) => getEnergyAtFrequency(samples, toneHz) > MIN_ENERGY_FRACTION * energy,
  );
}

/** Recognizes pure tones in 8 kHz audio. Noise and distorted audio count as no tone. */
export class ToneDetector {
  /** The tone in the latest 40 ms. */
  currentToneHz: number | null = null;
  /** Each tone so far, once, with the most recent last. */
  detectedTonesHz: number[] = [];
  private samples: number[] = [];

  addSamples(samples: Int16Array): void {
    for (const sample of samples) {
      if (this.samples.push(sample) < WINDOW_SAMPLE_COUNT) continue;
      // Trying the latest tone first usually saves the search.
      const candidatesHz = [...this.detectedTonesHz.slice(-1), ...FREQUENCIES_HZ];
      const toneHz = findToneHz(this.samples, candidatesHz) ?? null;
      this.samples = [];
      this.currentToneHz = toneHz;
      if (toneHz === null) continue;
      this.detectedTonesHz = [...this.detectedTonesHz.filter((item) => item !== toneHz), toneHz];
    }
  }
}
