import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import { useConversationSummaries } from '../../conversations/use-conversation-summaries';
import { useDirectConversationAction } from '../../conversations/use-direct-conversation-action';
import { useCallConversation } from '../use-start-call';
import type { NewCallViewProps } from './NewCallView';

export function useNewCall(): NewCallViewProps {
  const navigation = useAppNavigation();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const conversations = useConversationSummaries().data?.map(({ conversation }) => conversation);
  const [query, setQuery] = useState('');
  const callConversation = useCallConversation();
  const { pendingUserId, runAction: callUser } = useDirectConversationAction(startCall);

  function startCall(conversationId: string): void {
    navigation.goBack();
    callConversation(conversationId);
  }

  return {
    contacts,
    groups: conversations?.filter(({ type }) => type === 'group') ?? [],
    currentUserId: useSession().userId,
    hasFailed,
    query,
    pendingUserId,
    onChangeQuery: setQuery,
    onCallUser: callUser,
    onCallGroup: startCall,
    onAddContact: () => navigation.navigate('AddContact', { shouldGoBack: true }),
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
