import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import { useOpenDirectConversation } from '../use-open-conversation';
import type { NewConversationViewProps } from './NewConversationView';

export function useNewConversation(): NewConversationViewProps {
  const navigation = useAppNavigation();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const { pendingUserId, openDirectConversation } = useOpenDirectConversation();
  const [query, setQuery] = useState('');

  return {
    contacts,
    hasFailed,
    query,
    pendingUserId,
    onChangeQuery: setQuery,
    onOpenContact: openDirectConversation,
    onNewGroup: () => navigation.navigate('NewGroupMembers'),
    onAddContact: (phoneNumber) => navigation.navigate('AddContact', { phoneNumber }),
    onScanCode: () => navigation.navigate('ScanContactCode'),
    onShareNumber: () => navigation.navigate('ContactCode'),
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
