import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { HistoryStatus } from './HistoryStatus';
import { findInitialIndex } from './initial-index';
import { ScrollToBottomButton } from './ScrollToBottomButton';
import type { TimelineItem } from './timeline-items';
import { TimelineRow } from './TimelineRow';
import { useAutoScroll } from './use-auto-scroll';
import type { OlderMessages } from './use-older-messages';
import type { TimelineScroll } from './use-timeline-scroll';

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
  // Following would scroll past messages that nobody sees, or undo the jump to a highlighted one.
  const isPaused = !useIsAppActive() || highlightedId !== null;
  const { isAtEnd, listProps } = useAutoScroll(listRef, { hasNewer, isPaused, onViewportChange });
  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => <TimelineRow item={item} isHighlighted={item.key === highlightedId} />,
    [highlightedId],
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        testID="timeline"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'message' ? item.message.kind : item.type)}
        initialScrollIndex={findInitialIndex(items, props.initialPosition.itemKey)}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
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
      />
      {(isAtEnd === false || hasNewer) && (
        <ScrollToBottomButton unreadCount={unreadCount} onPress={props.onScrollToNewest} />
      )}
    </View>
  );
}

/** While the keyboard translates the list upward, its first rows cannot be scrolled into view. */
function dismissKeyboardAtTop({ contentOffset }: NativeScrollEvent): void {
  if (contentOffset.y <= 0) Keyboard.dismiss();
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
