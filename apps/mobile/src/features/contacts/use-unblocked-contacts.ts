import type { Contact } from '@all-one/protocol';
import { useMemo } from 'react';
import type { CacheQueryResult } from '../../session/use-cache-query';
import { getDisplayName } from '../users/display-name';
import { useContactList } from './use-contact-list';

/** The contacts whom the user can message or add to a group, in the locale's alphabetical order. */
export function useUnblockedContacts(): CacheQueryResult<Contact[]> {
  const { data: contactList, ...queryState } = useContactList();
  const data = useMemo(() => {
    const collator = new Intl.Collator();
    return contactList?.contacts
      .filter((contact) => !contactList.blockedUsers.some((user) => user.id === contact.id))
      .sort((first, second) => collator.compare(getDisplayName(first), getDisplayName(second)));
  }, [contactList]);
  return { ...queryState, data };
}
