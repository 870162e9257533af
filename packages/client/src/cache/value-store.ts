import type {
  AssistantStatus,
  Call,
  CircleList,
  CirclePing,
  ContactList,
  CurrentUser,
} from '@all-one/protocol';
import type { Sql } from './cache';

interface StoredValues {
  currentUser: CurrentUser;
  contactList: ContactList;
  assistantStatus: AssistantStatus;
  /** Newest first. */
  endedCalls: Call[];
  callHistorySeenAt: string;
  /** Missed calls whose notification the user has dismissed. Newest first. */
  dismissedCallIds: string[];
  circleList: CircleList;
  /** Newest first. */
  dismissedCircleEventIds: string[];
  /** The newest ping that this device recorded, whether or not it has been uploaded. */
  lastPing: CirclePing | null;
  isPermissionPromptDismissed: boolean;
  syncEpoch: string;
  serverTimeOffsetMs: number;
  /** The latest `expiresAt` among the messages that this device has purged. */
  latestPurgedExpiresAt: string | null;
}

export async function findValue<Key extends keyof StoredValues>(
  sql: Sql,
  key: Key,
): Promise<StoredValues[Key] | null> {
  const [row] = await sql<{ json: string }>`SELECT json FROM key_values WHERE key = ${key}`;
  return row ? (JSON.parse(row.json) as StoredValues[Key]) : null;
}

export async function saveValue<Key extends keyof StoredValues>(
  sql: Sql,
  key: Key,
  value: StoredValues[Key],
): Promise<void> {
  await sql`REPLACE INTO key_values (key, json) VALUES (${key}, ${JSON.stringify(value)})`;
}

export async function getContactList(sql: Sql): Promise<ContactList> {
  return (await findValue(sql, 'contactList')) ?? { contacts: [], blockedUsers: [] };
}

export async function getCurrentUser(sql: Sql): Promise<CurrentUser> {
  const user = await findValue(sql, 'currentUser');
  if (!user) throw new Error('The cache has no value for key=currentUser');
  return user;
}
