import { matchesSearchQuery } from '@all-one/client';
import emojiGroups from 'unicode-emoji-json/data-by-group.json';

/** The newest emoji that iOS 16.4, the oldest supported version, can draw. */
const MAX_EMOJI_VERSION = 15;

const EMOJIS = emojiGroups.flatMap((group) =>
  group.emojis
    .filter((entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
    .map(({ emoji, name }) => ({ emoji, name, category: group.name })),
);

/** `category` is the name of a Unicode emoji group. */
export function listCategoryEmojis(category: string): string[] {
  return EMOJIS.filter((entry) => entry.category === category).map((entry) => entry.emoji);
}

/** Matches an emoji's English name, or the emoji itself as the keyboard types it. */
export function searchEmojis(query: string): string[] {
  return EMOJIS.filter(({ emoji, name }) => matchesSearchQuery(`${name} ${emoji}`, query)).map(
    (entry) => entry.emoji,
  );
}
