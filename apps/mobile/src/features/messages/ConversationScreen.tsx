import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { useCloseOnDisconnect } from '../assistant/thread/use-close-on-disconnect';
import { useConversation } from '../conversations/use-conversation';
import { useOpenConversationList } from '../conversations/use-open-conversation';
import { ConversationContent } from './ConversationContent';
import { ConversationStatusView } from './ConversationStatusView';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, messageId } = route.params;
  const { data: conversation, isLoading, hasFailed, retryQuery } = useConversation(conversationId);
  const openConversationList = useOpenConversationList();
  useCloseOnDisconnect(conversation);
  if (conversation) {
    return (
      <ConversationContent
        key={messageId}
        conversation={conversation}
        anchorMessageId={messageId}
      />
    );
  }
  return (
    <ConversationStatusView
      isLoading={isLoading}
      hasFailed={hasFailed}
      onRetry={retryQuery}
      onOpenConversationList={openConversationList}
      onBack={() => navigation.goBack()}
    />
  );
}
