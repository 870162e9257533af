import type { ConversationSummary } from '@all-one/client';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleCheck from 'lucide-react-native/icons/message-circle-check';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';

const REMOVAL_LABELS = { direct: 'Delete chat', group: 'Leave group', assistant: 'Clear history' };

export type ConversationActionName = 'togglePin' | 'toggleMute' | 'markRead' | 'remove';

export interface ConversationAction {
  name: ConversationActionName;
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
}

/** Lists a row's actions, for its long-press sheet and for screen readers. */
export function listConversationActions({
  conversation: { type, isPinned, isMuted },
  unreadCount,
}: ConversationSummary): ConversationAction[] {
  const actions: ConversationAction[] = [];
  if (type !== 'assistant') {
    actions.push({
      name: 'togglePin',
      label: isPinned ? 'Unpin' : 'Pin',
      icon: isPinned ? PinOff : Pin,
    });
  }
  actions.push({
    name: 'toggleMute',
    label: isMuted ? 'Unmute' : 'Mute',
    icon: isMuted ? Bell : BellOff,
  });
  if (unreadCount > 0) {
    actions.push({ name: 'markRead', label: 'Mark as read', icon: MessageCircleCheck });
  }
  actions.push({
    name: 'remove',
    label: REMOVAL_LABELS[type],
    icon: type === 'group' ? LogOut : Trash2,
    isDestructive: true,
  });
  return actions;
}
