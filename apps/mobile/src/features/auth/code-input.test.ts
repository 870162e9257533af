import { applyCodeInput } from './code-input';

it.each([
  ['a typed digit', '00', '004', '004'],
  ['a typed letter', '00', '00x', '00'],
  ['a backspace', '004217', '00421', '00421'],
  ['a paste with spaces', '', ' 004 217 ', '004217'],
  ['Arabic-Indic digits', '', '٠٠٤٢١٧', '004217'],
  ['a pasted sentence', '', 'For 10 minutes, your code is 004217.', '004217'],
  ['a paste after some digits', '12', '12004217', '004217'],
  ['a digit after a complete code', '111111', '1111110', '0'],
])('handles %s', (_description, previousCode, text, expected) => {
  expect(applyCodeInput(previousCode, text)).toBe(expected);
});
