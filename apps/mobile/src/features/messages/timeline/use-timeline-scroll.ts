import type { Timeline } from '@all-one/client';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { UNREAD_DIVIDER_KEY, type TimelineItem } from './timeline-items';

const HIGHLIGHT_DURATION_MS = 2000;

export type TimelineListRef = RefObject<FlashListRef<TimelineItem> | null>;

interface InitialPosition {
  /** Changes when a jump replaces all messages, so that the list is mounted again. */
  version: number;
  /** The list opens at its end if no item has this key. */
  itemKey: string | null;
}

export interface TimelineScroll {
  listRef: TimelineListRef;
  initialPosition: InitialPosition;
  highlightedId: string | null;
  scrollToMessage: (messageId: string) => Promise<void>;
  scrollToNewest: () => Promise<void>;
}

export function useTimelineScroll(timeline: Timeline, anchorMessageId?: string): TimelineScroll {
  const listRef: TimelineListRef = useRef(null);
  const isAnimated = !useReducedMotion();
  const [highlightedId, setHighlightedId] = useState(anchorMessageId ?? null);
  const [initialPosition, setInitialPosition] = useState<InitialPosition>({
    version: 0,
    itemKey: anchorMessageId ?? UNREAD_DIVIDER_KEY,
  });

  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const scrollToMessage = useCallback(
    async (messageId: string) => {
      Keyboard.dismiss();
      const item = listRef.current?.props.data?.find(({ key }) => key === messageId);
      if (item) {
        listRef.current?.scrollToItem({ item, viewPosition: 0.3, animated: isAnimated });
      } else {
        await timeline.loadAround(messageId);
        setInitialPosition(({ version }) => ({ version: version + 1, itemKey: messageId }));
      }
      setHighlightedId(messageId);
    },
    [timeline, isAnimated],
  );

  const scrollToNewest = useCallback(async () => {
    const { hasNewer } = timeline.getState();
    // This also waits for the row of a message that was just sent.
    await timeline.loadNewest();
    if (hasNewer) setInitialPosition(({ version }) => ({ version: version + 1, itemKey: null }));
    else listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [timeline, isAnimated]);

  return { listRef, initialPosition, highlightedId, scrollToMessage, scrollToNewest };
}
