import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useCallback } from 'react';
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
  const rootNavigation = use(NavigationContainerRefContext);
  return useCallback(
    (conversationId) => {
      const state = rootNavigation?.getRootState();
      if (!state) throw new Error('useOpenConversation requires a mounted navigator');
      const routes = [
        { ...state.routes[0], name: 'Tabs', params: { screen: 'ConversationList' } },
        { name: 'Conversation', params: { conversationId } },
      ];
      // A form with unsaved changes defers one action, so a pop and a push would be separated.
      rootNavigation?.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
    },
    [rootNavigation],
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
