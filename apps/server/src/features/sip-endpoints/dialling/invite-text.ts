import { MAX_TITLE_LENGTH, normalizeDigits } from '@all-one/protocol';

const MAX_DIALLED_NUMBER_LENGTH = 24;
// Control characters, lone surrogates, and the marks that would reorder the text around a name.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
// Phones add a plus sign, the # key that sends the call, or parameters such as ;phone-context.
const NUMBER_AFFIX_PATTERN = /^\+|[#;].*/g;

/** A phone cannot be asked to correct its text, so it is sanitized and not refused. */
function sanitizeText(text: string, maxLength: number): string {
  const line = text.replace(UNPRINTABLE_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return Array.from(line).slice(0, maxLength).join('');
}

export function normalizeDialledNumber(text: string): string {
  const number = normalizeDigits(text).replace(NUMBER_AFFIX_PATTERN, '');
  return sanitizeText(number, MAX_DIALLED_NUMBER_LENGTH);
}

/** Returns null for an empty name, and for the SIP username, which is half of the credentials. */
export function normalizeCallerName(text: string, sipUsername: string): string | null {
  return text.toLowerCase().includes(sipUsername)
    ? null
    : sanitizeText(text, MAX_TITLE_LENGTH) || null;
}
