import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { AdmissionQueue, MAX_CONCURRENT_ADMISSIONS } from './admission-queue';

const OPEN_CONNECTION = { isOpen: () => true };

/** Starts as many admissions as can run at once. Returns a function that completes them. */
function fillQueue(queue: AdmissionQueue) {
  let completeAdmissions;
  const authorization = new Promise<void>((resolve) => (completeAdmissions = resolve));
  for (let index = 0; index < MAX_CONCURRENT_ADMISSIONS; index++) {
    void queue.admitConnection(OPEN_CONNECTION, () => authorization);
  }
  return completeAdmissions;
}

it('admits a connection past the limit only after an earlier one', async () => {
  const queue = new AdmissionQueue();
  const completeAdmissions = fillQueue(queue);
  const steps = [];

  const admission = queue.admitConnection(OPEN_CONNECTION, async () => void steps.push('later'));
  await setImmediate();
  steps.push('earlier');
  completeAdmissions();
  await admission;

  expect(steps).toEqual(['earlier', 'later']);
});

it('refuses a closed connection without authorizing it', async () => {
  const authorizeConnection = vi.fn();

  const admission = new AdmissionQueue().admitConnection(
    { isOpen: () => false },
    authorizeConnection,
  );

  await expect(admission).rejects.toMatchObject({ code: 'unauthorized' });
  expect(authorizeConnection).not.toHaveBeenCalled();
});
