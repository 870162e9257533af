import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useDirectConversationAction } from './use-direct-conversation-action';

/** Closes every screen above the tabs, and selects Chats. */
export function useOpenConversationList(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    // Unlike `popTo`, `dispatch` also exists outside the screens.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'ConversationList' }));
  }, [navigation]);
}

/** Opens a conversation in place of every screen above the tabs, so that Back returns to Chats. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useAppNavigation();
  const openConversationList = useOpenConversationList();
  return useCallback(
    (conversationId) => {
      openConversationList();
      navigation.navigate('Conversation', { conversationId });
    },
    [navigation, openConversationList],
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
