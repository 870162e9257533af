export const WAVEFORM_PEAK_COUNT = 64;
export const MAX_WAVEFORM_PEAK = 100;

/** Returns the highest magnitude in each of `peakCount` equal parts of `samples`. */
export function computePeaks(samples: ArrayLike<number>, peakCount: number): number[] {
  const partLength = samples.length / peakCount;
  return Array.from({ length: peakCount }, (_, peakIndex) => {
    const startIndex = Math.floor(peakIndex * partLength);
    const endIndex = Math.max(startIndex + 1, Math.round((peakIndex + 1) * partLength));
    let peak = 0;
    for (let index = startIndex; index < endIndex; index++) {
      peak = Math.max(peak, Math.abs(samples[index] ?? 0));
    }
    return peak;
  });
}

/** Returns `WAVEFORM_PEAK_COUNT` integers, scaled so that the highest is `MAX_WAVEFORM_PEAK`. */
export function computeWaveform(samples: ArrayLike<number>): number[] {
  const peaks = computePeaks(samples, WAVEFORM_PEAK_COUNT);
  const highestPeak = Math.max(...peaks) || 1;
  return peaks.map((peak) => Math.round((peak / highestPeak) * MAX_WAVEFORM_PEAK));
}
