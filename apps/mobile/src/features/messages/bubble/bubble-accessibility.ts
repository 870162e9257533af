import { getVoiceLabel } from '../../voice-messages/voice-labels';
import {
  canReact,
  getActionLabel,
  listMenuActions,
  type MessageAction,
} from '../actions/message-actions';
import type { MessageContextValue } from '../message-context';
import { DELETED_MESSAGE_TEXT } from '../message-preview';
import { hasOriginalMessage } from '../quote';
import type { MessageItem } from '../timeline/timeline-items';
import { formatTtl } from '../ttl-labels';
import { getTimeLabel, hasStatusIcon, STATUS_LABELS } from './metadata-text';
import { splitTextAtLinks } from './text-segments';

interface AccessibilityAction {
  label: string;
  runAction: () => void;
}

export function getBubbleLabel({ message, senderName, quote }: MessageItem): string {
  const parts = [
    senderName,
    message.isForwarded && 'Forwarded',
    quote && `Reply to ${quote.title}: ${quote.text}`,
    message.deletedAt && DELETED_MESSAGE_TEXT,
    message.image && 'Photo',
    message.voice && getVoiceLabel(message.voice),
    message.isUnplayed && 'Not played',
    message.body,
    message.ttlSeconds && `Disappears after ${formatTtl(message.ttlSeconds)}`,
    getTimeLabel(message),
    hasStatusIcon(message) && STATUS_LABELS[message.status],
  ];
  return parts.filter(Boolean).join(', ');
}

export function listAccessibilityActions(
  { message, quote }: MessageItem,
  { canSend, onAction, onOpenLink }: MessageContextValue,
): AccessibilityAction[] {
  const actions: MessageAction[] = listMenuActions(message, canSend);
  if (canReact(message, canSend)) actions.unshift('react');
  if (hasOriginalMessage(quote)) actions.unshift('showOriginal');
  if (message.image) actions.unshift('openImage');
  if (message.voice?.isOnMediaServer === false) {
    actions.unshift('togglePlayback', 'cyclePlaybackRate');
  }

  const linkActions = splitTextAtLinks(message.body ?? '').flatMap(({ text, url }) =>
    url === null ? [] : [{ label: `Open ${text}`, runAction: () => onOpenLink(url) }],
  );
  const messageActions = actions.map((action) => ({
    label: getActionLabel(action, message),
    runAction: () => onAction(action, message),
  }));
  return [...linkActions, ...messageActions];
}
