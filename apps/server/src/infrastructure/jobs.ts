import type { Logger } from '@all-one/node-service';
import { run, type Runner, Logger as WorkerLogger, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from './database/database';

/** A push that is due for one device. Its content is read when the job runs. */
export interface QueuedPush {
  reason:
    'messageCreated' | 'messageChanged' | 'callRinging' | 'callRingEnded' | 'conversationRead';
  /** The id of the message, call or conversation. */
  subjectId: string;
  deviceId: string;
}

/** Jobs are stored in PostgreSQL, so a payload holds ids only. */
interface JobPayloads {
  deleteAttachmentFiles: { attachmentIds: string[] };
  deleteUnusedUpload: { attachmentId: string };
  deleteAccountContent: { userId: string };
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

const CRONTAB = `
*/10 * * * * deleteExpiredSignInCodes
0 * * * * deleteExpiredSipAttempts
`;
const JOB_CONCURRENCY = 2;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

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

/** Also creates or migrates graphile-worker's own schema, which `addJob` needs. */
export function startJobRunner(
  databaseUrl: string,
  logger: Logger,
  handlers: JobHandlers,
): Promise<Runner> {
  return run({
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY + 1,
    taskList: handlers as TaskList,
    crontab: CRONTAB,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
  });
}
