import { findConversationProfile, type LocalMessage } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import { getMessagePreview } from '../../messages/message-preview';
import { getFirstName } from '../../users/first-name';
import type { PreviewOptions } from './use-preview-options';

/** The second line of a row in Chats or in its search. */
export interface Preview {
  kind: 'message' | 'draft' | 'typing' | 'talking';
  /** The sender or "Draft", without the colon. */
  prefix?: string;
  icon?: LucideIcon;
  text: string;
}

export function createMessagePreview(
  message: LocalMessage,
  conversation: Conversation,
  { currentUserId, isExpiringContentHidden }: PreviewOptions,
): Preview {
  const prefix = getSenderPrefix(message, conversation);
  if (isExpiringContentHidden && message.ttlSeconds !== null) {
    return { kind: 'message', prefix, icon: Timer, text: 'Disappearing message' };
  }
  const text = getMessagePreview(message, conversation, currentUserId);
  return { kind: 'message', prefix, icon: getAttachmentIcon(message), text };
}

export function formatPreview({ prefix, text }: Preview): string {
  return prefix === undefined ? text : `${prefix}: ${text}`;
}

function getAttachmentIcon({ body, image, voice }: LocalMessage): LucideIcon | undefined {
  if (voice && body === null) return Mic;
  return image ? ImageIcon : undefined;
}

function getSenderPrefix(message: LocalMessage, conversation: Conversation): string | undefined {
  if (message.kind === 'system') return undefined;
  if (message.isOwn) return 'You';
  const sender = findConversationProfile(conversation, message.senderId);
  return sender && conversation.type === 'group' ? getFirstName(sender) : undefined;
}
