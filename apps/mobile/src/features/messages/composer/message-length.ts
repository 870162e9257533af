import { countCodePoints, MAX_MESSAGE_LENGTH } from '@all-one/protocol';

/** Returns why `text` is too long to send, or null if it is not. */
export function getLengthError(text: string, maxLength = MAX_MESSAGE_LENGTH): string | null {
  const excessCount = countCodePoints(text.trim()) - maxLength;
  if (excessCount <= 0) return null;
  const limit = maxLength.toLocaleString('en');
  return `The limit is ${limit} characters. Remove ${excessCount.toLocaleString('en')}.`;
}
