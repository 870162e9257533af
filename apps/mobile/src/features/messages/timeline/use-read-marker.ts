import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSession } from '../../../session/use-session';
import type { TimelineItem } from './timeline-items';
import type { TimelineListRef } from './use-timeline-scroll';

const SAMPLE_INTERVAL_MS = 200;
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

  // The list's offset lags behind its layout while it measures rows, so one sample can include
  // messages that were never on screen.
  function confirmSample(firstSample: number): void {
    const sequence = Math.min(firstSample, getLastVisibleSequence(listRef.current));
    if (sequence > 0) readState.markRead(conversationId, sequence).catch(logUnexpectedError);
  }

  const markVisibleMessages = useThrottledCallback(
    () => {
      if (!isOnScreen) return;
      const firstSample = getLastVisibleSequence(listRef.current);
      setTimeout(() => confirmSample(firstSample), SAMPLE_INTERVAL_MS);
    },
    SAMPLE_INTERVAL_MS,
    { leading: false },
  );

  useEffect(() => {
    markVisibleMessages();
  }, [markVisibleMessages, items, isOnScreen]);

  return markVisibleMessages;
}

/** Returns 0 if no sent message is on screen. */
function getLastVisibleSequence(list: FlashListRef<TimelineItem> | null): number {
  if (!list?.props.data) return 0;
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + list.getWindowSize().height - MIN_VISIBLE_HEIGHT;
  const sequence = list.props.data
    .map((item) => ('message' in item ? item.message.sequence : null))
    .findLast((value, index) => value && (list.getLayout(index)?.y ?? Infinity) < bottom);
  return sequence ?? 0;
}
