import { expect, it } from 'vitest';
import { computePeaks, computeWaveform, WAVEFORM_PEAK_COUNT } from './waveform';

it.each([
  ['takes the highest magnitude of each part', [1, -3, 2, 0], 2, [3, 2]],
  ['repeats samples when there are too few', [1, 2], 4, [1, 1, 2, 2]],
  ['returns zeros for no samples', [], 2, [0, 0]],
])('computePeaks %s', (_title, samples, peakCount, expected) => {
  expect(computePeaks(samples, peakCount)).toEqual(expected);
});

it('scales a waveform to its highest peak', () => {
  expect(new Set(computeWaveform([0.1, 0.2]))).toEqual(new Set([50, 100]));
});

it('gives silence a flat waveform', () => {
  expect(computeWaveform([0, 0])).toEqual(Array(WAVEFORM_PEAK_COUNT).fill(0));
});
