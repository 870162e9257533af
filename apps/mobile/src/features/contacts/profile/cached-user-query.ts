import type { Contact, Conversation, Profile } from '@all-one/protocol';
import type { CacheQuery } from '../../../session/use-cache-query';

/** The signed-in user's relationship with another user. */
export interface Relationship {
  contact: Contact | null;
  isBlocked: boolean;
  directConversation: Conversation | null;
  commonGroups: Conversation[];
}

interface CachedUser {
  profile: Profile | null;
  relationship: Relationship;
}

export function createCachedUserQuery(userId: string): CacheQuery<CachedUser> {
  return {
    eventTypes: ['contactsChanged', 'conversationChanged'],
    async readData({ contacts, conversations }) {
      const contactList = await contacts.getContactList();
      const summaries = await conversations.listSummaries();
      return {
        profile: await contacts.findCachedProfile(userId),
        relationship: {
          contact: contactList.contacts.find(({ id }) => id === userId) ?? null,
          isBlocked: contactList.blockedUsers.some(({ id }) => id === userId),
          directConversation: await conversations.findDirectConversation(userId),
          commonGroups: summaries
            .map((summary) => summary.conversation)
            .filter(
              ({ type, members }) => type === 'group' && members.some(({ id }) => id === userId),
            ),
        },
      };
    },
  };
}
