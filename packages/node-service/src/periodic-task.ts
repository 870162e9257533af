import type { Logger } from './logger';

export type StopTask = () => Promise<void>;

/** Runs `task` every `intervalMs`, unless its previous run is unfinished. Logs its failures. */
export function startPeriodicTask(
  logger: Logger,
  taskName: string,
  intervalMs: number,
  task: () => Promise<void>,
): StopTask {
  let currentRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    currentRun ??= task()
      .catch((error: unknown) => logger.error({ err: error, taskName }, 'Periodic task failed'))
      .finally(() => (currentRun = null));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
