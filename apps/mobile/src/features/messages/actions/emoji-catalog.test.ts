import { emojiSchema } from '@all-one/protocol';
import { searchEmojis } from './emoji-catalog';

it.each([' Thumbs UP ', 'up thumb', '👍'])('finds an emoji by "%s"', (query) => {
  expect(searchEmojis(query)).toEqual(['👍']);
});

it('offers only emoji that the server accepts as a reaction', () => {
  expect(searchEmojis('').filter((emoji) => !emojiSchema.safeParse(emoji).success)).toEqual([]);
});
