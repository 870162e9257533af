import type { Conversation } from '@all-one/protocol';
import { CommonActions, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';

/** Removes the calling screen, even from below another, once its assistant conversation is gone. */
export function useCloseOnDisconnect(conversation: Conversation | null | undefined): void {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const wasAssistantRef = useRef(false);

  useEffect(() => {
    const wasAssistant = wasAssistantRef.current;
    wasAssistantRef.current = conversation?.type === 'assistant';
    if (!wasAssistant || conversation !== null) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== routeKey);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [conversation, navigation, routeKey]);
}
