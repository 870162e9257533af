import { createAttempt } from '../endpoint.fixtures';
import { canAllowAddress, describeAttempt } from './attempt-labels';

it.each([
  ['address_not_allowed', false, true],
  ['address_not_allowed', true, false],
  ['unknown_source', false, false],
])(
  'for %s with isAddressAllowed=%s, has canAllowAddress=%s',
  (outcome, isAddressAllowed, expected) => {
    expect(canAllowAddress(createAttempt(outcome, 1, { isAddressAllowed }))).toBe(expected);
  },
);

it.each([
  ['48210937', /^Nobody on this server/],
  ['948210937', /^Dial exactly 8 digits/],
])('advises on the unknown number %s with %s', (dialledNumber, expected) => {
  const { advice } = describeAttempt(createAttempt('unknown_number', 1, { dialledNumber }));

  expect(advice).toMatch(expected);
});
