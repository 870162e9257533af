import { findPeerProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useConnectionLabel } from '../../../session/use-connection-label';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { getTypingLabel } from '../../conversations/typing-label';
import { useMessageContext } from '../message-context';
import type { ConversationHeaderViewProps } from './ConversationHeaderView';

export function useConversationHeader(conversation: Conversation): ConversationHeaderViewProps {
  const conversationId = conversation.id;
  const { conversations, presence, typing, userId } = useSession();
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const { canSend, onCall } = useMessageContext();

  useFocusEffect(
    useCallback(() => presence.watchConversation(conversationId), [presence, conversationId]),
  );

  function openConversationInfo(): void {
    const peer = findPeerProfile(conversation, userId);
    if (peer) navigation.navigate('PublicProfile', { userId: peer.id });
    else navigation.navigate('GroupInfo', { conversationId });
  }

  return {
    conversation,
    currentUserId: userId,
    connectionLabel: useConnectionLabel(),
    typingLabel: useSessionValue('typingChanged', () =>
      getTypingLabel(conversation, typing.getTypists()),
    ),
    onlineCount: useSessionValue(
      'presenceChanged',
      () => presence.getOnlineUserIds(conversationId).length,
    ),
    canSend,
    onCall: () => onCall(conversationId),
    onOpenInfo: openConversationInfo,
    onChangeTtl: (ttlSeconds) =>
      void conversations.setDefaultTtl(conversationId, ttlSeconds).catch(showErrorToast),
    onBack: () => navigation.goBack(),
  };
}
