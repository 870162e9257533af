import { Mutex } from 'async-mutex';

interface RunQueue {
  mutex: Mutex;
  waitingRun: Promise<void> | null;
}

/**
 * Wraps `task` so that runs with the same key never overlap. Calls made during a run share one
 * further run, so every call is followed by a run that starts after it.
 */
export function coalesceRuns<Key = void>(
  task: (key: Key) => Promise<void>,
): (key: Key) => Promise<void> {
  const queues = new Map<Key, RunQueue>();

  return (key) => {
    const queue = queues.get(key) ?? { mutex: new Mutex(), waitingRun: null };
    queues.set(key, queue);
    queue.waitingRun ??= queue.mutex.runExclusive(() => {
      queue.waitingRun = null;
      return task(key);
    });
    return queue.waitingRun;
  };
}
