import type { FlashListProps } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineItem } from './timeline-items';
import type { TimelineListRef } from './use-timeline-scroll';

/** Within this distance, the list counts as being at its end. */
const END_TOLERANCE = 40;

interface AutoScrollOptions {
  /** True while the last row is not the newest message. */
  hasNewer: boolean;
  isPaused: boolean;
  onViewportChange: () => void;
}

interface AutoScroll {
  /** Null until the list has its initial position. */
  isAtEnd: boolean | null;
  listProps: Pick<
    FlashListProps<TimelineItem>,
    'onLoad' | 'onScroll' | 'onLayout' | 'onContentSizeChange'
  >;
}

/**
 * Keeps a list that is at its end there when its content or viewport changes size. FlashList's
 * `autoscrollToBottomThreshold` stops following when a row arrives during the previous scroll.
 */
export function useAutoScroll(
  listRef: TimelineListRef,
  { hasNewer, isPaused, onViewportChange }: AutoScrollOptions,
): AutoScroll {
  const isMotionReduced = useReducedMotion();
  const [isAtEnd, setIsAtEnd] = useState<boolean | null>(null);
  const isFollowingRef = useRef(false);
  const lastPositionRef = useRef({ offset: 0, endDistance: 0 });

  /** During `onLayout`, the list still reports its previous `viewportHeight`. */
  function measurePosition(viewportHeight?: number): void {
    const list = listRef.current;
    if (!list) return;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const viewportBottom =
      list.getAbsoluteLastScrollOffset() + (viewportHeight ?? list.getWindowSize().height);
    setIsAtEnd(!hasNewer && contentHeight - viewportBottom <= END_TOLERANCE);
    onViewportChange();
  }

  function followEnd(): void {
    if (!isFollowingRef.current) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
  }

  function handleResize(viewportHeight?: number): void {
    if (isAtEnd === null) return;
    isFollowingRef.current = isAtEnd && !isPaused;
    // The native view has its new size by the next frame.
    if (isFollowingRef.current) requestAnimationFrame(followEnd);
    else measurePosition(viewportHeight);
  }

  function handleScroll(event: NativeScrollEvent): void {
    const offset = event.contentOffset.y;
    const endDistance = event.contentSize.height - event.layoutMeasurement.height - offset;
    const lastPosition = lastPositionRef.current;
    // A row that is removed above the viewport lowers the offset, but keeps the distance.
    const hasScrolledUp = offset < lastPosition.offset && endDistance > lastPosition.endDistance;
    const isStillFollowing = isFollowingRef.current && !hasScrolledUp;
    lastPositionRef.current = { offset, endDistance };
    isFollowingRef.current = !hasNewer && (endDistance <= END_TOLERANCE || isStillFollowing);
    setIsAtEnd(isFollowingRef.current);
    onViewportChange();
  }

  return {
    isAtEnd,
    listProps: {
      onLoad: () => measurePosition(),
      onScroll: (event) => handleScroll(event.nativeEvent),
      onLayout: (event) => handleResize(event.nativeEvent.layout.height),
      onContentSizeChange: () => handleResize(),
    },
  };
}
