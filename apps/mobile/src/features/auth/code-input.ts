import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@all-one/protocol';

/** Returns the code in `text`, which may be a whole sentence from the email. */
export function findCode(text: string): string | undefined {
  const numbers = normalizeDigits(text).match(/\d+/g);
  return numbers?.find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
}

/**
 * Returns the code after the field's content changes from `previousCode` to `text`. Digits that do
 * not fit start a new code, so the user can type or paste over a wrong one.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = getDigits(text);
  if (digits.length <= SIGN_IN_CODE_LENGTH) return digits;

  const addedText = text.replace(previousCode, '');
  return findCode(addedText) ?? getDigits(addedText).slice(0, SIGN_IN_CODE_LENGTH);
}

function getDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}
