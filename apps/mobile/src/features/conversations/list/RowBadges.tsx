import type { ConversationSummary } from '@all-one/client';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { formatUnreadCount } from './unread-count';

export function RowBadges({ summary }: { summary: ConversationSummary }): ReactElement {
  const { isAccepted, isMuted, isPinned } = summary.conversation;
  return (
    <>
      {isPinned && <Icon icon={Pin} color="secondaryText" size={16} />}
      {!isAccepted && <Badge text="Request" tone="accent" />}
      {summary.unreadCount > 0 && (
        <Badge
          text={formatUnreadCount(summary.unreadCount)}
          tone={isMuted ? 'neutral' : 'filled'}
        />
      )}
    </>
  );
}
