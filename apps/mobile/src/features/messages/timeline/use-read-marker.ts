import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSession } from '../../../session/use-session';
import type { TimelineItem } from './timeline-items';
import type { TimelineListRef } from './use-timeline-scroll';

const MARK_INTERVAL_MS = 300;
/** How much of a row must be on screen for its message to count as read. */
const MIN_VISIBLE_HEIGHT = 20;

/**
 * Marks messages as read, up to the last one on screen. Returns the function to call on scroll.
 * FlashList's viewability events are not used, because they compare indexes, and so miss a message
 * that takes the index of an expired one.
 */
export function useReadMarker(
  conversationId: string,
  items: TimelineItem[],
  listRef: TimelineListRef,
): () => void {
  const { readState } = useSession();
  const isFocused = useIsFocused();
  const isOnScreen = useIsAppActive() && isFocused;

  const markVisibleMessages = useThrottledCallback(
    () => {
      const list = listRef.current;
      if (!list || !isOnScreen) return;
      const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
      const bottom = top + list.getWindowSize().height - MIN_VISIBLE_HEIGHT;
      const sequence = items
        .map((item) => ('message' in item ? item.message.sequence : null))
        .findLast((value, index) => value && (list.getLayout(index)?.y ?? Infinity) < bottom);
      if (sequence) readState.markRead(conversationId, sequence).catch(logUnexpectedError);
    },
    MARK_INTERVAL_MS,
    { leading: false },
  );

  useEffect(() => {
    markVisibleMessages();
  }, [markVisibleMessages, items, isOnScreen]);

  return markVisibleMessages;
}
