import {
  addContactRequestSchema,
  type Contact,
  type ContactList,
  contactSchema,
  parseRequest,
  type Profile,
  profileSchema,
  type ReportRequest,
} from '@all-one/protocol';
import { listConversationsWithUser } from '../cache/conversation-store';
import { getContactList } from '../cache/value-store';
import type { SessionContext } from '../session-context';
import type { AccountSync } from '../sync/account-sync';
import type { HttpRequest } from '../transport/http-client';

/** Contacts, blocks, reports and other users' profiles. Only the cache reads work offline. */
export class ContactService {
  constructor(
    private readonly context: SessionContext,
    private readonly sync: AccountSync,
  ) {}

  getContactList(): Promise<ContactList> {
    return getContactList(this.context.cache.sql);
  }

  /** Finds a contact, a blocked user or a current or former member of any conversation. */
  async findCachedProfile(userId: string): Promise<Profile | null> {
    const { contacts, blockedUsers } = await this.getContactList();
    const conversations = await listConversationsWithUser(this.context.cache.sql, userId);
    const members = conversations.flatMap((item) => [...item.members, ...item.formerMembers]);
    return [...members, ...contacts, ...blockedUsers].find(({ id }) => id === userId) ?? null;
  }

  fetchProfile(userId: string): Promise<Profile> {
    return this.context.api.getResource(profileSchema, `/v1/users/${userId}`);
  }

  /** Accepts `phoneNumber` with any separators. Rejects with `not_found` for an unknown number. */
  async addContactByNumber(phoneNumber: string): Promise<Contact> {
    const contact = await this.context.api.fetchJson(contactSchema, {
      method: 'POST',
      path: '/v1/contacts',
      body: parseRequest(addContactRequestSchema, { phoneNumber }),
    });
    await this.sync.refreshContacts();
    return contact;
  }

  addContact(userId: string): Promise<void> {
    return this.sendChange({ method: 'PUT', path: `/v1/contacts/${userId}` });
  }

  removeContact(userId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/v1/contacts/${userId}` });
  }

  blockUser(userId: string): Promise<void> {
    return this.sendChange({ method: 'PUT', path: `/v1/blocks/${userId}` });
  }

  unblockUser(userId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/v1/blocks/${userId}` });
  }

  async reportUser(report: ReportRequest): Promise<void> {
    await this.context.api.sendRequest({ method: 'POST', path: '/v1/reports', body: report });
  }

  private async sendChange(request: HttpRequest): Promise<void> {
    await this.context.api.sendRequest(request);
    await this.sync.refreshContacts();
  }
}
