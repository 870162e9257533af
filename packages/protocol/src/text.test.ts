import { describe, expect, it } from 'vitest';
import { createDigitsSchema, createSingleLineSchema, createTextSchema } from './text';

describe('createTextSchema', () => {
  const schema = createTextSchema(3);

  it.each(['', ' a\n', '😀😀😀'])('accepts %j unchanged', (text) => {
    expect(schema.parse(text)).toBe(text);
  });

  it.each(['abcd', '👨‍👩‍👧', 'a\0', '\ud83d', '\ude00a'])('refuses %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('createSingleLineSchema', () => {
  const schema = createSingleLineSchema(2, 3);

  it('collapses white space before it counts', () => {
    expect(schema.parse(' a \n\t b ')).toBe('a b');
  });

  it.each([
    [' a ', 'too_small'],
    ['abcd', 'too_big'],
  ])('refuses %j as %s', (text, code) => {
    expect(schema.safeParse(text).error.issues).toMatchObject([{ code }]);
  });
});

describe('createDigitsSchema', () => {
  const schema = createDigitsSchema(4);

  it.each([
    '0129',
    ' 01 29 ',
    '(01) 2-9',
    '01\u201329',
    '\u202a0129\u202c',
    '٠١٢٩',
    '۰۱۲۹',
    '０１２９',
  ])('reads %j as 0129', (text) => {
    expect(schema.parse(text)).toBe('0129');
  });

  it.each(['012', '01290', '01a9', '+0129'])('refuses %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
