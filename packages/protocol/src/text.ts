import { z } from 'zod';
import { MAX_TITLE_LENGTH } from './limits';

// With the u flag, this range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
// Arabic-Indic, Extended Arabic-Indic and fullwidth digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
// Includes the dashes and invisible direction marks that copying a number can add.
const DIGIT_SEPARATOR_PATTERN = /[\s().\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

function addTextChecks(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .refine(isStorableText, 'Text must contain no NUL character and no lone surrogate')
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < minLength) {
        context.addIssue({
          code: 'too_small',
          origin: 'string',
          minimum: minLength,
          inclusive: true,
        });
      }
      if (length > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          inclusive: true,
        });
      }
    });
}

/** Returns a schema for text that is stored exactly as typed. */
export function createTextSchema(maxLength: number): z.ZodString {
  return addTextChecks(z.string(), 0, maxLength);
}

/** Returns a schema that trims the text and replaces each run of white space with one space. */
export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
  const schema = z.string().overwrite((text) => text.trim().replace(/\s+/g, ' '));
  return addTextChecks(schema, minLength, maxLength);
}

/** The name of a group, circle, geofence or SIP endpoint. */
export const titleSchema = createSingleLineSchema(1, MAX_TITLE_LENGTH);

/** Removes separators from a typed or pasted number, and converts its digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(DIGIT_SEPARATOR_PATTERN, '')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

export function createDigitsSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeDigits)
    .regex(new RegExp(`^\\d{${digitCount}}$`), `Expected ${digitCount} digits`);
}
