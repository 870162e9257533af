import type { Conversation } from '@all-one/protocol';
import { useState, useSyncExternalStore } from 'react';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import type { TimelineViewProps } from './TimelineView';
import { useOlderMessages } from './use-older-messages';
import { useReadMarker } from './use-read-marker';
import { useTimelineItems } from './use-timeline-items';
import { useTimelineScroll, type TimelineScroll } from './use-timeline-scroll';

interface TimelineModel extends Pick<TimelineScroll, 'scrollToMessage'> {
  viewProps: TimelineViewProps;
}

/** `conversation.id` and `anchorMessageId` must not change while the component is mounted. */
export function useTimeline(conversation: Conversation, anchorMessageId?: string): TimelineModel {
  const { messages, userId } = useSession();
  const showErrorToast = useErrorToast();
  const [timeline] = useState(() => messages.createTimeline(conversation.id, anchorMessageId));
  const state = useSyncExternalStore(timeline.subscribe, timeline.getState);
  const items = useTimelineItems(conversation, state);
  const olderMessages = useOlderMessages(timeline, state);
  const { scrollToMessage, scrollToNewest, ...position } = useTimelineScroll(
    timeline,
    anchorMessageId,
  );
  const markVisibleMessages = useReadMarker(conversation.id, items, position.listRef);

  return {
    scrollToMessage,
    viewProps: {
      ...position,
      ...olderMessages,
      conversation,
      currentUserId: userId,
      items,
      isLoading: state.isLoading,
      hasOlder: state.hasOlder,
      hasNewer: state.hasNewer,
      unreadCount: state.unreadCount,
      onLoadNewer: () => void timeline.loadNewer().catch(showErrorToast),
      onScrollToNewest: () => void scrollToNewest().catch(showErrorToast),
      onViewportChange: markVisibleMessages,
    },
  };
}
