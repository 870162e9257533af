import type { LocalMessage } from '@all-one/client';
import { emojiSchema } from '@all-one/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_EMOJI_COUNT = 3;
/** Longer than any three emoji. It saves segmenting ordinary text. */
const MAX_BODY_LENGTH = 60;

/** Whether `message` is only a few emoji, which are shown large and without a bubble. */
export function isLargeEmojiMessage({ kind, body, replyToId, isForwarded }: LocalMessage): boolean {
  if (kind !== 'text' || replyToId !== null || isForwarded) return false;
  if (!body || body.length > MAX_BODY_LENGTH) return false;
  const graphemes = [...splitGraphemes(body.replaceAll(' ', ''))];
  return (
    graphemes.length <= MAX_EMOJI_COUNT &&
    graphemes.every((grapheme) => emojiSchema.safeParse(grapheme).success)
  );
}
