interface QueuedItem<Item, Result> {
  item: Item;
  resolve(result: Result | Promise<Result>): void;
  reject(error: unknown): void;
}

export interface BatchLimits {
  maxBatchSize: number;
  maxConcurrentBatches: number;
}

/** Processes items in batches. Items that are added while no batch can start share the next one. */
export class BatchQueue<Item, Result> {
  private readonly queue: QueuedItem<Item, Result>[] = [];
  private runningBatchCount = 0;
  private isBatchScheduled = false;

  /** `processBatch` returns one result per item, in order. A rejected result fails only its item. */
  constructor(
    private readonly limits: BatchLimits,
    private readonly processBatch: (items: Item[]) => Promise<(Result | Promise<Result>)[]>,
  ) {}

  addItem(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue.push({ item, resolve, reject });
      this.scheduleBatch();
    });
  }

  private scheduleBatch(): void {
    const isAtLimit = this.runningBatchCount >= this.limits.maxConcurrentBatches;
    if (isAtLimit || this.isBatchScheduled || this.queue.length === 0) return;
    this.isBatchScheduled = true;
    // Lets the other sockets that are readable in this event-loop turn join the batch.
    setImmediate(() => void this.runBatch());
  }

  private async runBatch(): Promise<void> {
    const batch = this.queue.splice(0, this.limits.maxBatchSize);
    this.isBatchScheduled = false;
    this.runningBatchCount += 1;
    this.scheduleBatch();
    try {
      const results = await this.processBatch(batch.map((entry) => entry.item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      for (const entry of batch) entry.reject(error);
    }
    this.runningBatchCount -= 1;
    this.scheduleBatch();
  }
}
