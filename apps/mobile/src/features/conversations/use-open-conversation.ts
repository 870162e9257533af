import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useDirectConversationAction } from './use-direct-conversation-action';

/** Opens a conversation in place of every screen above the tabs, so that Back returns to Chats. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (conversationId) => {
      // Unlike `popTo`, `dispatch` also exists outside the screens.
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'ConversationList' }));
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
  const { pendingUserId, runAction } = useDirectConversationAction(useOpenConversation());
  return { pendingUserId, openDirectConversation: runAction };
}
