// Accents of Latin, Greek and Cyrillic letters, Hebrew and Arabic vowel marks, and the variation
// selectors of emoji. Other combining marks, such as Indic vowel signs, distinguish words.
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const APOSTROPHE_PATTERN = /[\u2018\u2019\u02bc]/g;

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Returns `text` without letter case and accents. The cache stores this form of each message,
 * so a change here needs a migration that recomputes `messages.search_text`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(SPECIAL_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s\0]+/)
    .filter(Boolean);
}

/** Whether `text` contains every term of `query`, by the same rules as message search. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const searchText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}
