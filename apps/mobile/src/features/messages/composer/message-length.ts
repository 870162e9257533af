import { countCodePoints, MAX_MESSAGE_LENGTH } from '@all-one/protocol';

/** Returns why `text` is too long to send, or null if it is not. */
export function getLengthError(text: string): string | null {
  const excessCount = countCodePoints(text.trim()) - MAX_MESSAGE_LENGTH;
  if (excessCount <= 0) return null;
  const limit = MAX_MESSAGE_LENGTH.toLocaleString('en');
  return `The limit is ${limit} characters. Remove ${excessCount.toLocaleString('en')}.`;
}
