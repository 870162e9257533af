import { setImmediate } from 'node:timers/promises';
import { coalesceRuns } from '@all-one/common';
import { expect, it, vi } from 'vitest';

function createRecordedTask() {
  const events: string[] = [];
  const runTask = coalesceRuns(async (key: string) => {
    events.push(`start ${key}`);
    await setImmediate();
    await setImmediate();
    events.push(`end ${key}`);
  });
  return { events, runTask };
}

it('gives the calls made during a run one further run after it', async () => {
  const { events, runTask } = createRecordedTask();
  const firstRun = runTask('a');
  await setImmediate();

  await Promise.all([firstRun, runTask('a'), runTask('a')]);

  expect(events).toEqual(['start a', 'end a', 'start a', 'end a']);
});

it('runs different keys concurrently', async () => {
  const { events, runTask } = createRecordedTask();

  await Promise.all([runTask('a'), runTask('b')]);

  expect(events).toEqual(['start a', 'start b', 'end a', 'end b']);
});

it('runs again after a failure', async () => {
  const runTask = coalesceRuns(vi.fn().mockRejectedValueOnce(new Error('Run failed')));

  await expect(runTask()).rejects.toThrow('Run failed');
  await expect(runTask()).resolves.toBeUndefined();
});
