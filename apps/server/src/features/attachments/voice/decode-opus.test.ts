import { computePeaks } from '@all-one/protocol';
import { encodeOpusTone } from '@all-one/test-support/test-audio';
import { expect, it } from 'vitest';
import { decodeOpus } from './decode-opus';

const OVERSIZED_PACKET = { timestamp: 48_000, payload: Buffer.alloc(4000).toString('base64') };

it.each([
  ['in order', encodeOpusTone(1000), 1000],
  ['out of order', encodeOpusTone(1000).reverse(), 1000],
  ['whose timestamps wrap around', encodeOpusTone(1000, 2 ** 32 - 9600), 1000],
  ['followed by an oversized one', [...encodeOpusTone(1000), OVERSIZED_PACKET], 1000],
  ['past the limit', [...encodeOpusTone(20), ...encodeOpusTone(2000, 59 * 48_000)], 60_000],
])('finds the duration of packets %s', async (_title, packets, expectedDurationMs) => {
  const { samples, sampleRateHz } = await decodeOpus(packets);

  expect((samples.length / sampleRateHz) * 1000).toBe(expectedDurationMs);
});

it('replaces lost packets with silence', async () => {
  const { samples } = await decodeOpus(encodeOpusTone(600).toSpliced(10, 10));

  expect(computePeaks(samples, 3).map((peak) => peak > 0)).toEqual([true, false, true]);
});
