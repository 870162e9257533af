import { formatActivityTime, formatDay } from './time-format';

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

it('names the previous calendar day "Yesterday", even one minute before midnight', () => {
  expect(formatActivityTime('2026-06-11T23:59', NOW_MS)).toBe('Yesterday');
});

it.each([
  ['2026-06-12T00:01', { hour: 'numeric', minute: '2-digit' }],
  ['2026-06-06T12:00', { weekday: 'short' }],
  ['2026-06-05T12:00', { month: 'short', day: 'numeric' }],
  ['2025-12-31T12:00', { year: '2-digit', month: 'numeric', day: 'numeric' }],
])('formats %s as %j', (timestamp, format) => {
  const expected = new Intl.DateTimeFormat(undefined, format).format(new Date(timestamp));

  expect(formatActivityTime(timestamp, NOW_MS)).toBe(expected);
});
