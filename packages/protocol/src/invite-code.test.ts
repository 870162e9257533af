import { expect, it } from 'vitest';
import { inviteCodeSchema } from './invite-code';

it.each([
  'ACDE3479',
  'acde3479',
  ' AcDe-3479\n',
  'acde 3479',
  'acde_3479',
  'code: acde-3479',
  'Use ACDE-3479 before next-week',
  'a c d e 3 4 7 9',
  '\u202aACDE\u20133479\u202c',
  'ＡＣＤＥ３４７９',
  'ACDE٣٤٧٩',
  'Join my circle "TEAM-WEEK" on All One with the code ACDE-3479.',
])('reads the code in %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ACDE3479');
});

it.each(['', 'ACDE347', 'ACDE34799', 'ACDE347%'])('refuses %j', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});
