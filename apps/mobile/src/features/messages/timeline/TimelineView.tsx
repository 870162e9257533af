import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardGestureArea } from 'react-native-keyboard-controller';
import { AboveKeyboard } from '../AboveKeyboard';
import { EmptyTimeline, type EmptyTimelineProps } from './EmptyTimeline';
import { TimelineList, type TimelineListProps } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';

export interface TimelineViewProps extends TimelineListProps, EmptyTimelineProps {
  isLoading: boolean;
  /** Replaces the default content of a conversation without messages. */
  emptyContent?: ReactElement;
}

export function TimelineView({
  conversation,
  currentUserId,
  isLoading,
  emptyContent,
  ...listProps
}: TimelineViewProps): ReactElement {
  if (listProps.items.length > 0 || listProps.hasOlder) {
    // The whole list moves with the composer. KeyboardChatScrollView is not used, because it misses
    // a keyboard that is already open when it mounts, as for a conversation's first message.
    return (
      <View style={styles.viewport}>
        {/* Android's scroll view ignores keyboardDismissMode="interactive". */}
        <KeyboardGestureArea interpolator="ios" style={styles.list}>
          <AboveKeyboard style={styles.list}>
            <TimelineList key={listProps.initialPosition.version} {...listProps} />
          </AboveKeyboard>
        </KeyboardGestureArea>
      </View>
    );
  }
  if (isLoading) return <TimelineSkeleton />;
  return (
    emptyContent ?? <EmptyTimeline conversation={conversation} currentUserId={currentUserId} />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
});
