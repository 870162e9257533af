import { NetworkError } from '@all-one/client';
import { ApiError } from '@all-one/protocol';
import { getErrorMessage } from './error-messages';

it.each([
  [new ApiError('group_full', 'memberCount=51'), 'A group can have up to 50 members.'],
  [new NetworkError('GET failed'), "Can't reach the server. Check your connection and try again."],
  [new TypeError('x is undefined'), 'Something went wrong. Try again.'],
])("replaces %s with the users' words", (error, expected) => {
  expect(getErrorMessage(error)).toBe(expected);
});

it.each([
  [20_000, 'a minute'],
  [61_000, '2 minutes'],
  [7_200_000, '2 hours'],
])('describes retryAfterMs=%d as %s', (retryAfterMs, expectedDelay) => {
  const error = new ApiError('rate_limited', 'Limit exceeded', retryAfterMs);

  expect(getErrorMessage(error)).toBe(`Too many attempts. Try again in ${expectedDelay}.`);
});

it("prefers a screen's own words", () => {
  const error = new ApiError('not_found', 'No user has phoneNumber=12345678');

  expect(getErrorMessage(error, { not_found: 'No one has this number.' })).toBe(
    'No one has this number.',
  );
});
