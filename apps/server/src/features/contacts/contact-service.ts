import { ApiError, type Contact, type Profile } from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishFrame } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { findProfileByPhoneNumber, lockExistingUsers } from '../users/user-repository';
import { getContactList, saveContact } from './contact-repository';

/** Counts each distinct unknown number against the limit of a user or SIP endpoint. */
export async function lookUpPhoneNumber(
  { database, rateLimiter }: ServerContext,
  requesterId: string,
  phoneNumber: string,
): Promise<Profile> {
  const profile = await rateLimiter.limitFailedLookups(
    'unknownNumbers',
    requesterId,
    phoneNumber,
    () => findProfileByPhoneNumber(database, phoneNumber),
  );
  if (!profile) throw new ApiError('not_found', `phoneNumber=${phoneNumber} was not found`);
  return profile;
}

export async function addContact(database: Database, contact: Tables['contacts']): Promise<void> {
  const { ownerId, contactId } = contact;
  if (ownerId === contactId) {
    throw new ApiError('own_phone_number', `userId=${contactId} is the caller`);
  }

  await database.transaction().execute(async (transaction) => {
    await lockExistingUsers(transaction, [ownerId, contactId]);
    await saveContact(transaction, contact);
  });
}

export async function addContactByNumber(
  context: ServerContext,
  ownerId: string,
  phoneNumber: string,
): Promise<Contact> {
  const { contacts } = await getContactList(context.database, ownerId);
  const knownContact = contacts.find((contact) => contact.phoneNumber === phoneNumber);
  if (knownContact) return knownContact;

  const profile = await lookUpPhoneNumber(context, ownerId, phoneNumber);
  await addContact(context.database, { ownerId, contactId: profile.id, isAddedByNumber: true });
  return { ...profile, phoneNumber };
}

export function removeContact(
  database: Database,
  ownerId: string,
  contactId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('contacts')
      .where('ownerId', '=', ownerId)
      .where('contactId', '=', contactId)
      .execute();
    await publishFrame(transaction, [ownerId], { type: 'contacts.changed' });
  });
}
