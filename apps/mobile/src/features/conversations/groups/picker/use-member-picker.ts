import { MAX_GROUP_MEMBERS, phoneNumberSchema, type Contact } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../../app/navigation/routes';
import { useServices } from '../../../../platform/services';
import { useToast } from '../../../../ui/use-toast';
import { useUnblockedContacts } from '../../../contacts/use-unblocked-contacts';

const GROUP_FULL_MESSAGE = `A group can have up to ${MAX_GROUP_MEMBERS} members, including you.`;

export interface MemberPicker {
  /** The contacts who are not members yet. Undefined while loading. */
  candidates: Contact[] | undefined;
  /** In the order of selection. */
  selectedContacts: Contact[];
  /** The current members plus the selected contacts. */
  memberCount: number;
  query: string;
  hasFailed: boolean;
  onChangeQuery: (query: string) => void;
  onToggleContact: (userId: string) => void;
  onAddContact: () => void;
  onRetry: () => void;
  onBack: () => void;
}

/** `memberIds` are the group's current members, including the signed-in user. */
export function useMemberPicker(memberIds: string[]): MemberPicker {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const { data: contacts, hasFailed, retryQuery } = useUnblockedContacts();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [query, setQuery] = useState('');

  const candidates = contacts?.filter((contact) => !memberIds.includes(contact.id));
  const selectedContacts = selectedIds.flatMap(
    (userId) => candidates?.find((contact) => contact.id === userId) ?? [],
  );
  const memberCount = memberIds.length + selectedContacts.length;

  function toggleContact(userId: string): void {
    if (selectedIds.includes(userId)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== userId));
    } else if (memberCount < MAX_GROUP_MEMBERS) {
      setSelectedIds([...selectedIds, userId]);
      setQuery('');
    } else {
      haptics.playEffect('error');
      showToast(GROUP_FULL_MESSAGE, 'error');
    }
  }

  function openAddContact(): void {
    const { data: phoneNumber } = phoneNumberSchema.safeParse(query);
    navigation.navigate('AddContact', { phoneNumber, shouldGoBack: true });
  }

  return {
    candidates,
    selectedContacts,
    memberCount,
    query,
    hasFailed,
    onChangeQuery: setQuery,
    onToggleContact: toggleContact,
    onAddContact: openAddContact,
    onRetry: retryQuery,
    onBack: () => navigation.goBack(),
  };
}
