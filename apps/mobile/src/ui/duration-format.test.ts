import { formatDuration } from './duration-format';

it.each([
  [7, '0:07'],
  [727, '12:07'],
  [3727, '1:02:07'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
