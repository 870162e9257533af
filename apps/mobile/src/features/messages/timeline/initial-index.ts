import type { TimelineItem } from './timeline-items';

const MAX_CONTEXT_ROW_COUNT = 2;
const MAX_CONTEXT_LINE_COUNT = 16;
const CHARACTERS_PER_LINE = 25;
const IMAGE_LINE_COUNT = 14;
/** A row's padding, sender name and quote. */
const ROW_OVERHEAD_LINE_COUNT = 2;

/**
 * Returns the index of the top row of a list that opens at `itemKey`, or undefined if no item has
 * that key. A message keeps the preceding rows as context, unless they could push it off screen.
 * Heights are estimated, because FlashList takes an initial index but no offset.
 */
export function findInitialIndex(
  items: TimelineItem[],
  itemKey: string | null,
): number | undefined {
  const index = items.findIndex((item) => item.key === itemKey);
  if (index === -1) return undefined;
  if (items[index]?.type === 'unread') return index;

  const contextItems = items.slice(Math.max(0, index - MAX_CONTEXT_ROW_COUNT), index);
  while (estimateLineCount(contextItems) > MAX_CONTEXT_LINE_COUNT) contextItems.shift();
  return index - contextItems.length;
}

function estimateLineCount(items: TimelineItem[]): number {
  let lineCount = items.length * ROW_OVERHEAD_LINE_COUNT;
  for (const { message } of items.filter((item) => item.type === 'message')) {
    if (message.image) lineCount += IMAGE_LINE_COUNT;
    for (const paragraph of message.body?.split('\n') ?? []) {
      lineCount += 1 + Math.floor(paragraph.length / CHARACTERS_PER_LINE);
    }
  }
  return lineCount;
}
