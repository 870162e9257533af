import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { HistoryStatus } from './HistoryStatus';
import { findInitialIndex } from './initial-index';
import { ScrollToBottomButton } from './ScrollToBottomButton';
import type { TimelineItem } from './timeline-items';
import { TimelineRow } from './TimelineRow';
import type { OlderMessages } from './use-older-messages';
import type { TimelineScroll } from './use-timeline-scroll';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.15;

export interface TimelineListProps
  extends OlderMessages, Pick<TimelineScroll, 'listRef' | 'initialPosition' | 'highlightedId'> {
  items: TimelineItem[];
  hasOlder: boolean;
  hasNewer: boolean;
  unreadCount: number;
  onLoadNewer: () => void;
  onScrollToNewest: () => void;
  onViewportChange: () => void;
}

export function TimelineList({ listRef, ...props }: TimelineListProps): ReactElement {
  const { items, hasNewer, highlightedId, unreadCount, onViewportChange } = props;
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => <TimelineRow item={item} isHighlighted={item.key === highlightedId} />,
    [highlightedId],
  );

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distance = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
    setIsScrolledUp(distance > FOLLOW_THRESHOLD);
    onViewportChange();
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'message' ? item.message.kind : item.type)}
        initialScrollIndex={findInitialIndex(items, props.initialPosition.itemKey)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        ListHeaderComponent={
          <HistoryStatus
            hasOlder={props.hasOlder}
            failureCode={props.historyFailureCode}
            onRetry={props.onLoadOlder}
          />
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScrollEndDrag={(event) => dismissKeyboardAtTop(event.nativeEvent)}
        onStartReached={props.onLoadOlder}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? props.onLoadNewer : undefined}
        onEndReachedThreshold={1}
        onLoad={() => onViewportChange()}
        onScroll={(event) => handleScroll(event.nativeEvent)}
      />
      {(isScrolledUp || hasNewer) && (
        <ScrollToBottomButton unreadCount={unreadCount} onPress={props.onScrollToNewest} />
      )}
    </View>
  );
}

/** While the list is lifted, its first rows cannot be scrolled into view. */
function dismissKeyboardAtTop({ contentOffset }: NativeScrollEvent): void {
  if (contentOffset.y <= 0) Keyboard.dismiss();
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
