import type { Contact } from '@all-one/protocol';
import { createDirectConversation } from '../src/features/conversations/conversation.fixtures';
import { createErrorResponse, mockRoute } from './fake-api';
import type { mockAccount } from './mock-account';

/** Lets `account` add `contact` by number and start their conversation. */
export function mockAddContactRoutes(account: ReturnType<typeof mockAccount>, contact: Contact) {
  mockRoute('POST /v1/conversations', () => {
    account.conversations = [createDirectConversation(contact)];
    return account.conversations[0];
  });
  mockRoute('POST /v1/contacts', ({ body }) => {
    if (body.phoneNumber !== contact.phoneNumber) return createErrorResponse('not_found');
    account.contacts = [contact];
    return contact;
  });
}
