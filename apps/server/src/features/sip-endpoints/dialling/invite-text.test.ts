import { expect, it } from 'vitest';
import { normalizeCallerName, normalizeDialledNumber } from './invite-text';

it.each(['4821-0937', '(4821) 0937', '+48210937', '48210937#', '48210937;phone-context=office'])(
  'reads %j as 48210937',
  (text) => {
    expect(normalizeDialledNumber(text)).toBe('48210937');
  },
);

it.each([
  ['  María \t Ruiz ', 'María Ruiz'],
  ['<b>Room 12</b>', '<b>Room 12</b>'],
  ['Room\0\r\n12\ud800', 'Room 12'],
  ['\u202eRoom 12', 'Room 12'],
  ['😀'.repeat(61), '😀'.repeat(60)],
  [' ', null],
  ['ep7k2m9q4x', null],
])('turns the caller name %j into %j', (text, expected) => {
  expect(normalizeCallerName(text, 'ep7k2m9q4x')).toBe(expected);
});
