import type { ContactList } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishFrame } from '../../infrastructure/events/publish-event';
import { PROFILE_COLUMNS } from '../users/user-repository';

export async function getContactList(database: Database, ownerId: string): Promise<ContactList> {
  const contacts = await database
    .selectFrom('contacts')
    .innerJoin('users', 'users.id', 'contacts.contactId')
    .select(PROFILE_COLUMNS)
    // Adding someone from a group or a profile must not reveal their number.
    .select(
      sql<string | null>`CASE WHEN is_added_by_number THEN phone_number END`.as('phoneNumber'),
    )
    .where('ownerId', '=', ownerId)
    .where('users.isDeleted', '=', false)
    .orderBy('users.displayName')
    .execute();
  const blockedUsers = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(PROFILE_COLUMNS)
    .where('blockerId', '=', ownerId)
    .orderBy('users.displayName')
    .execute();
  return { contacts, blockedUsers };
}

/** Adds the contact if it is new, and tells the owner's devices. */
export async function saveContact(
  transaction: Transaction,
  contact: Tables['contacts'],
): Promise<void> {
  await transaction
    .insertInto('contacts')
    .values(contact)
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'contactId'])
        .doUpdateSet({ isAddedByNumber: true })
        .where('excluded.isAddedByNumber', '=', true),
    )
    .execute();
  await publishFrame(transaction, [contact.ownerId], { type: 'contacts.changed' });
}
