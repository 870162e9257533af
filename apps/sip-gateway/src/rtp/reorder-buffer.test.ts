import { FakeClock } from '@all-one/test-support/fake-clock';
import { assert, property, shuffledSubarray } from 'fast-check';
import { expect, it } from 'vitest';
import { REORDER_TIMEOUT_MS, ReorderBuffer } from './reorder-buffer';

function createBufferWith(sequenceNumbers: number[]) {
  const clock = new FakeClock(0);
  const delivered: number[] = [];
  const sourceKeys = new Set();
  const buffer = new ReorderBuffer(clock, ({ sequenceNumber }, sourceKey) => {
    delivered.push(sequenceNumber);
    sourceKeys.add(sourceKey);
  });
  for (const sequenceNumber of sequenceNumbers) buffer.addPacket(1, { sequenceNumber });
  return { clock, buffer, delivered, sourceKeys };
}

it('restores any order without waiting, across a wrap-around', () => {
  const expected = [65_534, 65_535, 0, 1, 2, 3];
  const shuffledNumbers = shuffledSubarray(expected, { minLength: expected.length });

  const isRestored = property(shuffledNumbers, (numbers) => {
    expect(createBufferWith([65_533, ...numbers]).delivered).toEqual([65_533, ...expected]);
  });
  assert(isRestored, { seed: 1 });
});

it('drops duplicates', () => {
  expect(createBufferWith([1, 1, 3, 3, 2, 2]).delivered).toEqual([1, 2, 3]);
});

it('skips a missing packet after the timeout, and drops it if it still arrives', () => {
  const { clock, buffer, delivered } = createBufferWith([1, 3, 4]);

  clock.advanceTime(REORDER_TIMEOUT_MS);
  buffer.addPacket(1, { sequenceNumber: 2 });

  expect(delivered).toEqual([1, 3, 4]);
});

it.each([
  ['another stream', 2, 499],
  ['a jump forward', 1, 20_000],
  ['a jump back', 1, 7],
])('starts a new source at %s', (_description, streamId, sequenceNumber) => {
  const { buffer, delivered, sourceKeys } = createBufferWith([500]);

  buffer.addPacket(streamId, { sequenceNumber });

  expect(delivered).toEqual([500, sequenceNumber]);
  expect(sourceKeys.size).toBe(2);
});
