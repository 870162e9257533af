import { matchesSearchQuery } from '@all-one/client';
import emojiGroups from 'unicode-emoji-json/data-by-group.json';

/** The newest emoji that iOS 16.4, the oldest supported version, can draw. */
const MAX_EMOJI_VERSION = 15;

export const DEFAULT_EMOJI_CATEGORY = 'Smileys & People';
/** These Unicode groups share one category, so that all tabs fit on a phone. */
const DEFAULT_CATEGORY_GROUPS = ['Smileys & Emotion', 'People & Body'];

const EMOJIS = emojiGroups.flatMap((group) =>
  group.emojis
    .filter((entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
    .map(({ emoji, name }) => ({
      emoji,
      name,
      category: DEFAULT_CATEGORY_GROUPS.includes(group.name) ? DEFAULT_EMOJI_CATEGORY : group.name,
    })),
);

/** `category` is `DEFAULT_EMOJI_CATEGORY` or the name of another Unicode emoji group. */
export function listCategoryEmojis(category: string): string[] {
  return EMOJIS.filter((entry) => entry.category === category).map((entry) => entry.emoji);
}

/** Matches an emoji's English name, or the emoji itself as the keyboard types it. */
export function searchEmojis(query: string): string[] {
  return EMOJIS.filter(({ emoji, name }) => matchesSearchQuery(`${name} ${emoji}`, query)).map(
    (entry) => entry.emoji,
  );
}
