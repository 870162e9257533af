import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { findContactLink } from '../../contacts/contact-link';
import { useAddContactByNumber } from '../../contacts/use-add-contact-by-number';
import { useUnblockedContacts } from '../../contacts/use-unblocked-contacts';
import { useOpenDirectConversation } from '../use-open-conversation';
import type { NewConversationViewProps } from './NewConversationView';

export function useNewConversation(): NewConversationViewProps {
  const navigation = useAppNavigation();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const { pendingUserId, openDirectConversation } = useOpenDirectConversation();
  const [query, setQuery] = useState('');
  const { addContact, isAdding, error, clearError } = useAddContactByNumber();

  function changeQuery(newQuery: string): void {
    const pastedLink = findContactLink(newQuery);
    if (pastedLink) navigation.navigate('AddContact', pastedLink);
    else setQuery(newQuery);
    clearError();
  }

  return {
    contacts,
    hasFailed,
    query,
    pendingUserId,
    isAddingNumber: isAdding,
    addNumberError: error,
    onChangeQuery: changeQuery,
    onAddNumber: addContact,
    onOpenContact: openDirectConversation,
    onNewGroup: () => navigation.navigate('NewGroupMembers'),
    onAddContact: () => navigation.navigate('AddContact'),
    onScanCode: () => navigation.navigate('ScanContactCode'),
    onShareNumber: () => navigation.navigate('ContactCode'),
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
