import { useCallback } from 'react';
import { useOpenScreenAboveTab, useOpenTab } from '../../app/navigation/use-open-tab';
import { useDirectConversationAction } from './use-direct-conversation-action';

export function useOpenConversationList(): () => void {
  return useOpenTab('ConversationList');
}

export function useOpenConversation(): (conversationId: string) => void {
  const openScreen = useOpenScreenAboveTab('ConversationList', 'Conversation');
  return useCallback((conversationId) => openScreen({ conversationId }), [openScreen]);
}

interface DirectConversationOpener {
  /** The user whose conversation is being created. */
  pendingUserId: string | null;
  openDirectConversation: (userId: string) => void;
}

export function useOpenDirectConversation(): DirectConversationOpener {
  const { pendingUserId, runAction } = useDirectConversationAction(useOpenConversation());
  return { pendingUserId, openDirectConversation: runAction };
}
