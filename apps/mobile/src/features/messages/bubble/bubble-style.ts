import type { LocalMessage } from '@all-one/client';
import type { ViewStyle } from 'react-native';
import type { ColorName } from '../../../ui/theme';
import type { MessageItem } from '../timeline/timeline-items';

export const ROW_MARGIN = 12;
export const SENDER_COLUMN_WIDTH = 34;
export const MAX_BUBBLE_WIDTH = '80%';
export const MAX_LARGE_TEXT_BUBBLE_WIDTH = '88%';
export const BUBBLE_RADIUS = 18;
export const BUBBLE_PADDING = { paddingHorizontal: 12, paddingVertical: 8 };
const GROUPED_RADIUS = 5;

export type BubbleColors = Record<
  'background' | 'text' | 'secondaryText' | 'accent' | 'quoteBackground',
  ColorName
>;

export const NEUTRAL_BUBBLE_COLORS: BubbleColors = {
  background: 'inputBackground',
  text: 'text',
  secondaryText: 'secondaryText',
  accent: 'accent',
  quoteBackground: 'pressHighlight',
};

/** For a quote outside a bubble, where it must differ from the input beside it. */
export const STANDALONE_QUOTE_COLORS: BubbleColors = {
  ...NEUTRAL_BUBBLE_COLORS,
  quoteBackground: 'accentTint',
};

const OWN_BUBBLE_COLORS: BubbleColors = {
  background: 'accentFill',
  text: 'onFill',
  secondaryText: 'secondaryOnFill',
  accent: 'onFill',
  quoteBackground: 'tintOnFill',
};

export function getBubbleColors({ isOwn, deletedAt }: LocalMessage): BubbleColors {
  return isOwn && deletedAt === null ? OWN_BUBBLE_COLORS : NEUTRAL_BUBBLE_COLORS;
}

/** Reduces the radius on the sender's side where the bubble adjoins another of its group. */
export function getBubbleCorners(item: MessageItem): ViewStyle {
  const top = item.isGroupedWithPrevious ? GROUPED_RADIUS : BUBBLE_RADIUS;
  const bottom = item.isGroupedWithNext ? GROUPED_RADIUS : BUBBLE_RADIUS;
  return item.message.isOwn
    ? { borderRadius: BUBBLE_RADIUS, borderTopRightRadius: top, borderBottomRightRadius: bottom }
    : { borderRadius: BUBBLE_RADIUS, borderTopLeftRadius: top, borderBottomLeftRadius: bottom };
}
