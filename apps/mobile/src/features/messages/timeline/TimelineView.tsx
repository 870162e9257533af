import type { ReactElement } from 'react';
import { EmptyTimeline, type EmptyTimelineProps } from './EmptyTimeline';
import { TimelineList, type TimelineListProps } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';

export interface TimelineViewProps extends TimelineListProps, EmptyTimelineProps {
  isLoading: boolean;
}

export function TimelineView({
  conversation,
  currentUserId,
  isLoading,
  ...listProps
}: TimelineViewProps): ReactElement {
  if (listProps.items.length > 0 || listProps.hasOlder) {
    return <TimelineList key={listProps.initialPosition.version} {...listProps} />;
  }
  if (isLoading) return <TimelineSkeleton />;
  return <EmptyTimeline conversation={conversation} currentUserId={currentUserId} />;
}
