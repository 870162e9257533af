import { matchesSearchQuery } from '@all-one/client';
import { normalizeDigits, type Contact } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';

/** Keeps the contacts whose name or number contains `query`. A blank query keeps all. */
export function filterContacts(contacts: Contact[], query: string): Contact[] {
  const digits = normalizeDigits(query);
  return contacts.filter(
    (contact) =>
      matchesSearchQuery(getDisplayName(contact), query) ||
      (digits !== '' && contact.phoneNumber?.includes(digits)),
  );
}
