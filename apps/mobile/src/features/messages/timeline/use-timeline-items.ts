import { reuseEqualItems, type TimelineState } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useMemo, useState } from 'react';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';
import { buildTimelineItems, type TimelineItem, type TimelineSource } from './timeline-items';

/** An unchanged item keeps its identity, and so does an unchanged list. */
export function useTimelineItems(conversation: Conversation, state: TimelineState): TimelineItem[] {
  const { userId } = useSession();
  const [buildItems] = useState(createItemBuilder);
  const todayMs = useStartOfToday();
  return useMemo(
    () => buildItems({ ...state, conversation, currentUserId: userId, todayMs }),
    [buildItems, state, conversation, userId, todayMs],
  );
}

function createItemBuilder(): (source: TimelineSource) => TimelineItem[] {
  let items: TimelineItem[] = [];
  return (source) => {
    const newItems = reuseEqualItems(items, buildTimelineItems(source), (item) => item.key);
    const isUnchanged =
      newItems.length === items.length && newItems.every((item, index) => item === items[index]);
    if (!isUnchanged) items = newItems;
    return items;
  };
}
