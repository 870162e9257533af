import { formatDay } from './time-format';

const NOW_MS = new Date('2026-06-12T00:05').getTime();

it.each([
  ['2026-06-12T00:00', /^Today$/],
  ['2026-06-11T23:59', /^Yesterday$/],
  ['2026-06-06T12:00', /^\D+$/],
  ['2026-06-05T12:00', /^\D*5\D*$/],
  ['2025-12-31T12:00', /2025/],
])('names the day of %s like %s', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW_MS)).toMatch(expected);
});
