import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import type { RootStackParamList } from '../../app/navigation/routes';
import { useSession } from '../../session/use-session';
import { useCallError } from '../calls/use-call-error';
import { useOpenCircle } from '../circles/use-open-circle';
import { useOpenConversation } from '../conversations/use-open-conversation';
import { notificationTargetAtom } from './notification-target';

export type RootNavigation = NavigationContainerRef<RootStackParamList>;

export function isConversationOpen(navigation: RootNavigation, conversationId: string): boolean {
  const { name, params = {} } = navigation.getCurrentRoute() ?? {};
  return (
    name === 'Conversation' &&
    'conversationId' in params &&
    params.conversationId === conversationId
  );
}

/** Opens the screen that a pressed notification or banner names. */
export function useNotificationNavigation(navigation: RootNavigation): void {
  const { calls } = useSession();
  const openConversation = useOpenConversation();
  const openCircle = useOpenCircle();
  const showCallError = useCallError();
  const [target, setTarget] = useAtom(notificationTargetAtom);

  useEffect(() => {
    if (!target) return;
    setTarget(null);
    const incomingCall = calls.getIncomingCall();

    if (target.screen === 'Conversation') {
      const { conversationId } = target;
      if (!isConversationOpen(navigation, conversationId)) openConversation(conversationId);
    } else if (target.screen === 'CallHistory') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'CallHistory' }));
    } else if (target.screen === 'Circle') {
      openCircle({ circleId: target.circleId, userId: target.userId });
    } else if (incomingCall && incomingCall.id === target.acceptedCallId) {
      calls.joinCall(incomingCall).catch(showCallError);
    }

    // A ringing call stays on top of a conversation.
    if (incomingCall || (target.screen === 'Call' && calls.isInCall())) navigation.navigate('Call');
  }, [target, setTarget, navigation, calls, openConversation, openCircle, showCallError]);
}
