import { setImmediate } from 'node:timers/promises';

interface QueuedItem<Item, Result> {
  item: Item;
  resolve(result: Result | Promise<Result>): void;
  reject(error: unknown): void;
}

/** Processes one batch at a time. Items that are added meanwhile share the next batch. */
export class BatchQueue<Item, Result> {
  private readonly queue: QueuedItem<Item, Result>[] = [];
  private isRunning = false;

  /** `processBatch` returns one result per item, in order. A rejected result fails only its item. */
  constructor(
    private readonly maxBatchSize: number,
    private readonly processBatch: (items: Item[]) => Promise<(Result | Promise<Result>)[]>,
  ) {}

  addItem(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue.push({ item, resolve, reject });
      if (!this.isRunning) void this.processQueue();
    });
  }

  private async processQueue(): Promise<void> {
    this.isRunning = true;
    while (this.queue.length > 0) {
      // Lets the other sockets that are readable in this event-loop turn join the batch.
      await setImmediate();
      const batch = this.queue.splice(0, this.maxBatchSize);
      try {
        const results = await this.processBatch(batch.map((entry) => entry.item));
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const entry of batch) entry.reject(error);
      }
    }
    this.isRunning = false;
  }
}
