import { expect, it } from 'vitest';
import { getUriUser } from './header-values';

it.each([
  ['sip:12345678@sip.example.org', '12345678'],
  ['SIPS:12345678@sip.example.org:5061;user=phone', '12345678'],
  ['sip:1234%205678@sip.example.org', '1234 5678'],
  ['sip:12345678;phone-context=example.org@sip.example.org', '12345678'],
  ['tel:1234-5678;phone-context=example.org', '1234-5678'],
  ['sip:12%zz@sip.example.org', '12%zz'],
  ['sip:sip.example.org', ''],
])('finds the user of %s', (uri, expected) => {
  expect(getUriUser(uri)).toBe(expected);
});
