import type { AccessibilityProps } from 'react-native';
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

/** The name of the action that TalkBack runs for a double tap. */
const DEFAULT_ACTION_NAME = 'activate';

interface AccessibilityAction {
  name: string;
  label: string;
  runAction: () => void;
}

/** To a screen reader, a bubble is one element whose actions replace its gestures and buttons. */
export function getBubbleAccessibilityProps(
  item: MessageItem,
  context: MessageContextValue,
): AccessibilityProps {
  const actions = listAccessibilityActions(item, context);
  const findAction = (name: string): AccessibilityAction | undefined =>
    actions.find((action) => action.name === name);
  return {
    'aria-label': getBubbleLabel(item),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event) => findAction(event.nativeEvent.actionName)?.runAction(),
    onAccessibilityTap: findAction(DEFAULT_ACTION_NAME)?.runAction,
  };
}

function getBubbleLabel({ message, senderName, quote }: MessageItem): string {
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

function listAccessibilityActions(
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
    url === null ? [] : [{ name: url, label: `Open ${text}`, runAction: () => onOpenLink(url) }],
  );
  const messageActions = actions.map((action) => {
    const label = getActionLabel(action, message);
    const isDefault = action === 'openImage' || action === 'togglePlayback';
    return {
      name: isDefault ? DEFAULT_ACTION_NAME : label,
      label,
      runAction: () => onAction(action, message),
    };
  });
  return [...linkActions, ...messageActions];
}
