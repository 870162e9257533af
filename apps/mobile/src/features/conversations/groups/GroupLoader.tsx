import type { Conversation } from '@all-one/protocol';
import type { ComponentType, ReactElement } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useConversation } from '../use-conversation';
import { useOpenConversationList } from '../use-open-conversation';
import { GroupPlaceholderView } from './GroupPlaceholderView';

interface GroupLoaderProps {
  conversationId: string;
  component: ComponentType<{ conversation: Conversation }>;
}

/** Renders `component` while the user is a member of the group, and otherwise a placeholder. */
export function GroupLoader({
  conversationId,
  component: Component,
}: GroupLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: conversation, hasFailed, retryQuery } = useConversation(conversationId);
  const openConversationList = useOpenConversationList();
  if (conversation) return <Component conversation={conversation} />;
  return (
    <GroupPlaceholderView
      hasMembershipEnded={conversation === null}
      hasFailed={hasFailed}
      onRetry={retryQuery}
      onOpenConversationList={openConversationList}
      onBack={() => navigation.goBack()}
    />
  );
}
