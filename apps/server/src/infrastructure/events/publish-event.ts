import type { EventFrame } from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { splitIntoChunks } from '../split-into-chunks';

export const EVENT_CHANNEL = 'server_events';
/** A NOTIFY payload holds fewer than 8,000 bytes, so events carry ids and never content. */
export const MAX_IDS_PER_EVENT = 150;

/** An event for every server process, including the one that publishes it. */
export type ServerEvent =
  | { type: 'frame'; userIds: string[]; frame: EventFrame }
  | {
      type: 'messagesChanged';
      messageIds: string[];
      /** The messages were created, so their recipients are notified. */
      isNew?: boolean;
      /** This socket gets an acknowledgement instead of the event. */
      sourceConnectionId?: string;
      /** This process delivers the messages to its own sockets without waiting for the event. */
      deliveredByProcessId?: string;
    }
  // The user's link has a new request, or was deleted.
  | { type: 'assistantLinkChanged'; userId: string }
  | { type: 'devicesRevoked'; userId: string; deviceId: string | null }
  | { type: 'roomAccessChanged'; userIds: string[] }
  | { type: 'sipSessionChanged'; sessionId: string }
  | { type: 'presenceChanged'; userIds: string[] };

export function splitIdsIntoChunks(ids: string[]): string[][] {
  return splitIntoChunks(ids, MAX_IDS_PER_EVENT);
}

/** Inside a transaction, PostgreSQL delivers the events when it commits, and never otherwise. */
export async function publishEvents(database: Database, events: ServerEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`
    SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `.execute(database);
}

/** Sends `frame` to every socket of `userIds`, on every server process. */
export function publishFrame(
  database: Database,
  userIds: string[],
  frame: EventFrame,
): Promise<void> {
  return publishEvents(
    database,
    splitIdsIntoChunks(userIds).map((chunk) => ({ type: 'frame', userIds: chunk, frame })),
  );
}

export function publishPresenceChange(database: Database, userIds: string[]): Promise<void> {
  return publishEvents(
    database,
    splitIdsIntoChunks(userIds).map((chunk) => ({ type: 'presenceChanged', userIds: chunk })),
  );
}
