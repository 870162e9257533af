import { useCallback, useState } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useAsyncAction } from '../../session/use-async-action';
import { useErrorToast } from '../../session/use-error-toast';
import { useSession } from '../../session/use-session';

/** Opens a conversation in place of every screen above the tabs, so that Back returns to Chats. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (conversationId) => {
      navigation.popTo('Tabs', { screen: 'ConversationList' });
      navigation.navigate('Conversation', { conversationId });
    },
    [navigation],
  );
}

interface DirectConversationOpener {
  /** The user whose conversation is being created. */
  pendingUserId: string | null;
  openDirectConversation: (userId: string) => void;
}

export function useOpenDirectConversation(): DirectConversationOpener {
  const { conversations } = useSession();
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const [lastUserId, setLastUserId] = useState<string | null>(null);

  const { runAction, isPending } = useAsyncAction(async (userId: string) => {
    setLastUserId(userId);
    const conversationId = await conversations.openDirectConversation(userId);
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) openConversation(conversationId);
  }, useErrorToast());

  return { pendingUserId: isPending ? lastUserId : null, openDirectConversation: runAction };
}
