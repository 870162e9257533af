import { expect, it, vi } from 'vitest';
import { BatchQueue } from './batch-queue';

const LIMITS = { maxBatchSize: 2, maxConcurrentBatches: 2 };

const doubleItems = async (items: number[]) => items.map((item) => item * 2);

it('resolves each item with its own result', async () => {
  const queue = new BatchQueue(LIMITS, doubleItems);

  expect(await Promise.all([queue.addItem(1), queue.addItem(2)])).toEqual([2, 4]);
});

it('splits the queued items by maxBatchSize', async () => {
  const processBatch = vi.fn(doubleItems);
  const queue = new BatchQueue(LIMITS, processBatch);

  await Promise.all([1, 2, 3].map((item) => queue.addItem(item)));

  expect(processBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

it('starts a second batch while the first is running', async () => {
  const processBatch = vi.fn(doubleItems).mockReturnValueOnce(new Promise(() => undefined));
  const queue = new BatchQueue(LIMITS, processBatch);

  const results = [1, 2, 3].map((item) => queue.addItem(item));

  expect(await results[2]).toBe(6);
});

it('rejects the items of a failed batch, and continues with the next', async () => {
  const queue = new BatchQueue(
    LIMITS,
    vi.fn(doubleItems).mockRejectedValueOnce(new Error('Batch failed')),
  );

  const results = await Promise.allSettled([1, 2, 3].map((item) => queue.addItem(item)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
