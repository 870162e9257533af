import { useCallback } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { useSession } from '../../session/use-session';
import {
  useDirectConversationAction,
  type DirectConversationAction,
} from '../conversations/use-direct-conversation-action';
import { useCallError } from './use-call-error';

/** Calls a conversation, or returns to its call if this device is in it. The function is stable. */
export function useCallConversation(): (conversationId: string) => void {
  const { calls } = useSession();
  const navigation = useAppNavigation();
  const showCallError = useCallError();
  return useCallback(
    (conversationId) => {
      const isInThisCall =
        calls.isInCall() && calls.getCurrentCall()?.conversationId === conversationId;
      if (isInThisCall) navigation.navigate('Call');
      else calls.startCall(conversationId).catch(showCallError);
    },
    [calls, navigation, showCallError],
  );
}

/** Calls a user in their direct conversation. */
export function useCallUser(): DirectConversationAction {
  return useDirectConversationAction(useCallConversation());
}
