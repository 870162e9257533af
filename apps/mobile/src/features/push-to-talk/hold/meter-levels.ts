const METER_BAR_COUNT = 48;
/** Quieter sound is background noise. */
const MIN_LEVEL_DB = -40;

/** Converts an amplitude to a bar height from 0 to 1, on a decibel scale as the ear hears it. */
export function getMeterLevel(amplitude: number): number {
  return Math.max(0, 1 - (20 * Math.log10(Math.min(amplitude, 1))) / MIN_LEVEL_DB) ** 2;
}

/** The meter fills from the left, and scrolls once it is full. */
export function getMeterLevels(amplitudes: number[]): number[] {
  const recentAmplitudes = amplitudes.slice(-METER_BAR_COUNT);
  return Array.from({ length: METER_BAR_COUNT }, (_, index) =>
    getMeterLevel(recentAmplitudes[index] ?? 0),
  );
}
