import type { ConversationSummary, LocalMessage, MessageStatus } from '@all-one/client';
import Radio from 'lucide-react-native/icons/radio';
import { formatActivityTime } from '../../../ui/time-format';
import { hasStatusIcon, STATUS_LABELS } from '../../messages/bubble/metadata-text';
import { getConversationTitle } from '../conversation-title';
import { createMessagePreview, formatPreview, type Preview } from '../preview/preview';
import type { PreviewOptions } from '../preview/use-preview-options';

export interface RowContent {
  title: string;
  time: string;
  preview: Preview;
  /** Null unless the last message is the user's own. */
  status: MessageStatus | null;
}

export function getRowContent(
  summary: ConversationSummary,
  typingLabel: string | null,
  options: PreviewOptions,
  speakerLabel: string | null = null,
): RowContent {
  const preview: Preview =
    speakerLabel === null
      ? getRowPreview(summary, typingLabel, options)
      : { kind: 'talking', icon: Radio, text: speakerLabel };
  return {
    title: getConversationTitle(summary.conversation, options.currentUserId),
    time: formatActivityTime(summary.lastActivityAt, options.startOfTodayMs),
    preview,
    status: getOwnStatus(summary.lastMessage, preview),
  };
}

/** Returns what a screen reader announces: the title, then all that the row shows. */
export function getRowLabel(
  { conversation, unreadCount }: ConversationSummary,
  { title, time, preview, status }: RowContent,
): string {
  const parts = [
    title,
    !conversation.isAccepted && 'Request',
    unreadCount > 0 && `${unreadCount} unread`,
    formatPreview(preview),
    time,
    status && STATUS_LABELS[status],
    conversation.defaultTtlSeconds !== null && 'Disappearing messages on',
    conversation.isMuted && 'Muted',
    conversation.isPinned && 'Pinned',
  ];
  return parts.filter(Boolean).join(', ');
}

function getRowPreview(
  { conversation, lastMessage, draft, unreadCount }: ConversationSummary,
  typingLabel: string | null,
  options: PreviewOptions,
): Preview {
  if (typingLabel !== null) return { kind: 'typing', text: typingLabel };
  if (draft !== '' && unreadCount === 0) {
    return { kind: 'draft', prefix: 'Draft', text: draft.trim().replace(/\s+/g, ' ') };
  }
  if (!lastMessage) return { kind: 'message', text: 'No messages' };
  return createMessagePreview(lastMessage, conversation, options);
}

function getOwnStatus(message: LocalMessage | null, preview: Preview): MessageStatus | null {
  if (!message || message.kind === 'system' || !hasStatusIcon(message)) return null;
  // Ticks beside a draft would suggest that it was sent, but a failure must stay visible.
  return preview.kind === 'message' || message.status === 'failed' ? message.status : null;
}
