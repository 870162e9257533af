import { formatCallDuration } from './call-duration';

it.each([
  [7, '0:07'],
  [727, '12:07'],
  [3727, '1:02:07'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCallDuration(seconds)).toBe(expected);
});
