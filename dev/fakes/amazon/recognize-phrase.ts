import { decodePcm, SAMPLE_RATE_HZ, synthesizeSamples } from './speech-samples';

const FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ / 50;
const STEP_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / 4;
/** The same phrase scores above 0.99 after resampling, gain and added silence. */
const MIN_SIMILARITY = 0.985;

const envelopesByPhrase = new Map<string, Promise<number[]>>();

/** Returns the loudness of each frame, scaled to a vector of length 1. */
function computeEnvelope(samples: Float32Array): number[] {
  const levels = Array.from({ length: samples.length / STEP_SAMPLE_COUNT }, (_, index) => {
    const offset = index * STEP_SAMPLE_COUNT;
    return Math.hypot(...samples.subarray(offset, offset + FRAME_SAMPLE_COUNT));
  });
  const magnitude = Math.hypot(...levels) || 1;
  return levels.map((level) => level / magnitude);
}

function getPhraseEnvelope(phrase: string): Promise<number[]> {
  const envelope = envelopesByPhrase.get(phrase) ?? synthesizeSamples(phrase).then(computeEnvelope);
  envelopesByPhrase.set(phrase, envelope);
  return envelope;
}

/** Returns the peak of the cross-correlation, from 0 to 1. */
function computeSimilarity(actual: number[], expected: number[]): number {
  const correlations = Array.from({ length: actual.length + expected.length }, (_, lagIndex) => {
    const lag = lagIndex - expected.length;
    return expected.reduce((sum, level, index) => sum + level * (actual[index + lag] ?? 0), 0);
  });
  return Math.max(...correlations);
}

/** Returns the one of `phrases` whose synthesized audio `pcm` holds. A human voice matches none. */
export async function recognizePhrase<Phrase extends string>(
  pcm: Buffer,
  phrases: readonly Phrase[],
): Promise<Phrase | null> {
  const envelope = computeEnvelope(decodePcm(pcm));
  for (const phrase of phrases) {
    const similarity = computeSimilarity(envelope, await getPhraseEnvelope(phrase));
    if (similarity >= MIN_SIMILARITY) return phrase;
  }
  return null;
}
