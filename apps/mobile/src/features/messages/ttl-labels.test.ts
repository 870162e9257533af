import { formatShortTtl, formatTtl } from './ttl-labels';

it.each([
  [null, 'Off', 'Off'],
  [30, '30 seconds', '30 s'],
  [300, '5 minutes', '5 min'],
  [3599, '59 minutes', '59 min'],
  [3600, '1 hour', '1 h'],
  [86_400, '1 day', '1 day'],
  [604_800, '7 days', '7 days'],
])('formats ttlSeconds=%s as "%s" and "%s"', (ttlSeconds, expectedLong, expectedShort) => {
  expect([formatTtl(ttlSeconds), formatShortTtl(ttlSeconds)]).toEqual([
    expectedLong,
    expectedShort,
  ]);
});
