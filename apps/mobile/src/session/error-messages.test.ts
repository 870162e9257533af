import { NetworkError } from '@all-one/client';
import { ApiError, DAY_MS, HOUR_MS, MINUTE_MS } from '@all-one/protocol';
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

it.each([
  ['nearbySearches', 60, MINUTE_MS, '60 searches a minute'],
  ['signInCodesPerEmail', 20, HOUR_MS, '20 sign-in codes an hour'],
  ['conversationRequests', 30, DAY_MS, '30 chats with new people a day'],
])('names the rate limit %s', (name, maxCount, windowMs, expectedLimit) => {
  const limit = { name, maxCount, windowMs };
  const error = ApiError.fromBody({ code: 'rate_limited', message: '', retryAfterMs: 1, limit });

  expect(getErrorMessage(error)).toBe(`The limit is ${expectedLimit}. Try again in a minute.`);
});

it("prefers a screen's own words", () => {
  const error = new ApiError('not_found', 'No user has phoneNumber=12345678');

  expect(getErrorMessage(error, { not_found: 'No one has this number.' })).toBe(
    'No one has this number.',
  );
});
