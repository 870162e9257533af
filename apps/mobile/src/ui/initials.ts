import { splitGraphemes } from 'unicode-segmenter/grapheme';

const STARTS_WITH_LETTER = /^\p{Letter}/u;

/** Returns the first grapheme of the first and last word. A leading emoji or symbol stands alone. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name.trim().split(/\s+/).map(getFirstGrapheme);
  if (!STARTS_WITH_LETTER.test(firstInitial)) return firstInitial;

  const lastInitial = otherInitials.findLast((initial) => STARTS_WITH_LETTER.test(initial)) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}

function getFirstGrapheme(word: string): string {
  const [grapheme = ''] = splitGraphemes(word);
  return grapheme;
}
