import { expect, it } from 'vitest';
import { getHoldOutcome } from './hold-outcome';

it.each([
  ['released', 500, 'sent'],
  ['released', 499, 'too_short'],
  ['interrupted', 12_000, 'sent'],
  ['interrupted', 0, 'too_short'],
  ['discarded', 12_000, 'discarded'],
  ['time_limit', 60_000, 'time_limit'],
  ['connection_lost', 100, 'connection_lost'],
] as const)('treats reason=%s after %i ms as %s', (reason, durationMs, expected) => {
  expect(getHoldOutcome(reason, durationMs)).toBe(expected);
});
