import type { TestUser } from '../../support/test-user';
import { createPeer } from './peer';

/** Creates an API-only user, and makes that user and `user` contacts of each other. */
export async function createMutualContact(user: TestUser, displayName: string) {
  const contact = await createPeer(user.server, displayName);
  await contact.callApi('POST', '/v1/contacts', { phoneNumber: user.phoneNumber });
  await user.callApi('POST', '/v1/contacts', { phoneNumber: contact.phoneNumber });
  return contact;
}

/** Returns the new conversation's id. A `title` makes it a group. */
export async function startConversation(creator: TestUser, members: TestUser[], title?: string) {
  const { id } = await creator.callApi('POST', '/v1/conversations', {
    type: title === undefined ? 'direct' : 'group',
    memberIds: members.map((member) => member.id),
    title,
  });
  return id;
}
