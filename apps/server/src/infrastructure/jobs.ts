import { sql } from 'kysely';
import type { Database } from './database/database';

/** A push that is due for one device. Its content is read when the job runs. */
export interface QueuedPush {
  reason:
    | 'messageCreated'
    | 'messageChanged'
    | 'callRinging'
    | 'callRingEnded'
    | 'conversationRead'
    | 'circleEvent'
    | 'sosStarted';
  /** The id of the message, call, conversation or circle event. */
  subjectId: string;
  deviceId: string;
}

/** Jobs are stored in PostgreSQL, so a payload holds ids only. */
interface JobPayloads {
  deleteAttachmentFiles: { attachmentIds: string[] };
  deleteUnusedUpload: { attachmentId: string };
  deleteAccountContent: { userId: string };
  purgeHistory: { conversationId: string; maxSequence: number };
  deleteExpiredSignInCodes: object;
  deleteExpiredSipAttempts: object;
  sendDevicePushes: QueuedPush[];
}

/**
 * A failed job is retried with backoff, so each handler must be idempotent. The handler of a list
 * returns one promise per item, and only the items that fail are retried.
 */
export type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> | Promise<void>[];
};

export const CRONTAB = `
*/10 * * * * deleteExpiredSignInCodes
0 * * * * deleteExpiredSipAttempts
`;

/** Inside a transaction, the job exists only if the transaction commits. */
export async function addJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  runAt: Date | null = null,
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, run_at := ${runAt})
  `.execute(database);
}
