import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  allowedIpsSchema,
  MAX_ALLOWED_IPS,
  normalizeAllowedIp,
  splitAllowedIps,
} from './allowed-ips';

function createAddresses(addressCount: number) {
  return Array.from({ length: addressCount }, (_, index) => `203.0.113.${index}`);
}

it.each([
  [' 203.0.113.7 ', '203.0.113.7'],
  ['203.0.113.7/32', '203.0.113.7'],
  ['203.0.113.7/28', '203.0.113.0/28'],
  ['192.168.001.010', '192.168.1.10'],
  ['10.000.0.100/08', '10.0.0.0/8'],
  ['0.0.0.0/0', '0.0.0.0/0'],
  ['2001:0DB8:0000:0:0:0:0:0010', '2001:db8::10'],
  ['2001:db8::1/32', '2001:db8::/32'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeAllowedIp(text)).toBe(expected);
});

it.each([
  '',
  '10.1',
  '167772161',
  '0x0a.0.0.1',
  '203.0.113.256',
  '203.0.113.0/',
  '203.0.113.0/33',
  '203.0.113.0/-1',
  '203.0.113.7:5060',
  '203.0.113.*',
  '2001:db8::/129',
  'pbx.example.org',
])('refuses %j', (text) => {
  expect(normalizeAllowedIp(text)).toBeNull();
});

it('leaves a normalized entry unchanged', () => {
  const address = fc.oneof(fc.ipV4(), fc.ipV6());

  fc.assert(
    fc.property(address, fc.integer({ min: 0, max: 32 }), (ip, prefixLength) => {
      const normalized = normalizeAllowedIp(`${ip}/${prefixLength}`);
      expect(normalizeAllowedIp(normalized)).toBe(normalized);
    }),
    { seed: 1 },
  );
});

it('splits a list at commas, semicolons, spaces and line breaks', () => {
  const actual = splitAllowedIps('\n10.0.0.1, 10.0.0.2;10.0.0.3\r\n\t10.0.1.0 / 24\u200b,');

  expect(actual).toEqual(['10.0.0.1', '10.0.0.2', '10.0.0.3', '10.0.1.0/24']);
});

it('names a bad entry', () => {
  const { error } = allowedIpsSchema.safeParse(['10.0.0.1', '10.0.0.300']);

  expect(error.issues).toMatchObject([{ message: expect.stringContaining('10.0.0.300') }]);
});

it('counts two spellings of an address once', () => {
  const addresses = createAddresses(MAX_ALLOWED_IPS);

  expect(allowedIpsSchema.parse([...addresses, '203.0.113.1/32'])).toEqual(addresses);
});

it('refuses one address more than the limit', () => {
  const { error } = allowedIpsSchema.safeParse(createAddresses(MAX_ALLOWED_IPS + 1));

  expect(error.issues).toMatchObject([{ code: 'too_big', maximum: MAX_ALLOWED_IPS }]);
});
