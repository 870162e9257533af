import { type Logger, startPeriodicTask, type StopTask } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import {
  parseCrontab,
  run,
  type Runner,
  Logger as WorkerLogger,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import { createPool } from './database/database';
import { CRONTAB, type JobHandlers } from './jobs';

const JOB_CONCURRENCY = 2;
const CHECK_INTERVAL_MS = 5 * SECOND_MS;
/** A job that has been locked for this long runs again. graphile-worker itself waits four hours. */
const JOB_LOCK_TIMEOUT_SECONDS = 30;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Releases the jobs of a process that was killed or that lost its connection. */
async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => $1) HAVING count(*) > 0`,
    [JOB_LOCK_TIMEOUT_SECONDS],
  );
}

/** Each runner holds a connection that only listens. The pool would close a silent one as stalled. */
async function notifyRunners(pool: pg.Pool): Promise<void> {
  await pool.query('NOTIFY "jobs:insert"');
}

/** Runs the jobs that `handlers` names, and replaces the runner if it stops itself. */
async function superviseRunner(
  pool: pg.Pool,
  logger: Logger,
  handlers: Partial<JobHandlers>,
  crontab: string,
): Promise<StopTask> {
  let runner: Runner | null = null;

  async function startRunner(): Promise<void> {
    runner = await run({
      pgPool: pool,
      concurrency: JOB_CONCURRENCY,
      taskList: handlers as TaskList,
      parsedCronItems: parseCrontab(crontab),
      noHandleSignals: true,
      // Without batching, a failure to record a job's result is an unhandled rejection, which ends
      // the process. With it, only the runner stops.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    });
    runner.events.once('stop', () => (runner = null));
  }

  await startRunner();
  const stopChecks = startPeriodicTask(logger, 'checkJobRunner', CHECK_INTERVAL_MS, async () => {
    if (!runner) await startRunner();
  });
  return async () => {
    await stopChecks();
    await runner?.stop();
  };
}

/** Also creates or migrates graphile-worker's own schema, which `addJob` needs. */
export async function startJobRunner(
  databaseUrl: string,
  logger: Logger,
  { sendDevicePushes, ...otherHandlers }: JobHandlers,
): Promise<StopTask> {
  const pool = createPool(databaseUrl, logger, { maxSize: 4 });
  // Pushes have a runner of their own, so that a slow APNs and a slow disk do not delay each other.
  const stopTasks = [
    await superviseRunner(pool, logger, otherHandlers, CRONTAB),
    await superviseRunner(pool, logger, { sendDevicePushes }, ''),
    startPeriodicTask(logger, 'unlockJobs', CHECK_INTERVAL_MS, async () => {
      await unlockAbandonedJobs(pool);
      await notifyRunners(pool);
    }),
  ];
  return async () => {
    await Promise.all(stopTasks.map((stopTask) => stopTask()));
    await pool.end();
  };
}
