import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import { useDirectConversationAction } from '../../conversations/use-direct-conversation-action';
import { useCallConversation } from '../use-start-call';
import type { NewCallViewProps } from './NewCallView';

export function useNewCall(): NewCallViewProps {
  const navigation = useAppNavigation();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const [query, setQuery] = useState('');
  const callConversation = useCallConversation();
  const { pendingUserId, runAction: callUser } = useDirectConversationAction((conversationId) => {
    navigation.goBack();
    callConversation(conversationId);
  });

  return {
    contacts,
    hasFailed,
    query,
    pendingUserId,
    onChangeQuery: setQuery,
    onCall: callUser,
    onAddContact: () => navigation.navigate('AddContact', { shouldGoBack: true }),
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
