import type { ContactList } from '@all-one/protocol';
import {
  useCacheQuery,
  type CacheQuery,
  type CacheQueryResult,
} from '../../session/use-cache-query';

const CONTACT_LIST_QUERY: CacheQuery<ContactList> = {
  readData: (session) => session.contacts.getContactList(),
  eventTypes: ['contactsChanged'],
};

/** Subscribes to the cached contacts and blocked users. */
export function useContactList(): CacheQueryResult<ContactList> {
  return useCacheQuery(CONTACT_LIST_QUERY);
}
