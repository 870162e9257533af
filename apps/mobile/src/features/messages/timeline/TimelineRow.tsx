import { memo, type ReactElement } from 'react';
import { WaitingIndicator } from '../../assistant/thread/WaitingIndicator';
import { CallMessageRow } from '../../calls/conversation/CallMessageRow';
import { DateSeparator } from './DateSeparator';
import { MessageRow } from './MessageRow';
import { SystemMessageRow } from './SystemMessageRow';
import type { TimelineItem } from './timeline-items';
import { UnreadDivider } from './UnreadDivider';

interface TimelineRowProps {
  item: TimelineItem;
  isHighlighted: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  isHighlighted,
}: TimelineRowProps): ReactElement {
  switch (item.type) {
    case 'message':
      return <MessageRow item={item} isHighlighted={isHighlighted} />;
    case 'system':
      if (item.event.type === 'call_ended') {
        return <CallMessageRow message={item.message} event={item.event} isGroup={item.isGroup} />;
      }
      return <SystemMessageRow eventType={item.event.type} text={item.text} />;
    case 'waiting':
      return <WaitingIndicator />;
    case 'date':
      return <DateSeparator text={item.text} />;
    case 'unread':
      return <UnreadDivider messageCount={item.messageCount} />;
  }
});
