import { coalesceRuns } from '@all-one/common';
import { contactListSchema, currentUserSchema } from '@all-one/protocol';
import { saveValue } from '../cache/value-store';
import type { FileCache } from '../files/file-cache';
import type { SessionContext } from '../session-context';

/** Keeps the cached user, contacts and blocked users equal to the server's. */
export class AccountSync {
  constructor(
    private readonly context: SessionContext,
    private readonly files: FileCache,
  ) {}

  readonly refreshCurrentUser = coalesceRuns(async () => {
    const { api, cache, events } = this.context;
    await saveValue(cache.sql, 'currentUser', await api.getResource(currentUserSchema, '/v1/me'));
    events.emit('currentUserChanged');
    this.files.scheduleCleanup();
  });

  readonly refreshContacts = coalesceRuns(async () => {
    const { api, cache, events } = this.context;
    const contactList = await api.getResource(contactListSchema, '/v1/contacts');
    await saveValue(cache.sql, 'contactList', contactList);
    events.emit('contactsChanged');
    this.files.scheduleCleanup();
  });
}
