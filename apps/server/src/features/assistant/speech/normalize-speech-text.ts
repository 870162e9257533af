import convertToAscii from 'any-ascii';

/** `convertToAscii` would replace an emoji with its name. */
const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;
/** Punctuation at either end of a word. Inside one it has a meaning: "7:30", "2.5", "what's". */
const OUTER_PUNCTUATION_PATTERN = /(?<=^|\s)[!"'(?[]+|[!"'),.:;?\]]+(?=\s|$)/g;

/**
 * Rewrites typed text for Flite, which reads only ASCII, spells out words in capitals, and skips or
 * misreads arithmetic signs.
 */
export function normalizeSpeechText(text: string): string {
  return convertToAscii(text.replace(EMOJI_PATTERN, ' '))
    .toLowerCase()
    .replace(OUTER_PUNCTUATION_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d) ?[*x] ?(?=\d)/g, ' times ')
    .replace(/(?<=\d) ?\+ ?(?=\d)/g, ' plus ')
    .replace(/(?<=\d) - (?=\d)/g, ' minus ')
    .replace(/(?<=\d) \/ (?=\d)/g, ' divided by ')
    .trim();
}
