export type ReleaseSlot = () => void;

/** Limits how many slots are held at once, in total and per key. */
export class ConcurrencyLimit {
  private readonly counts = new Map<string, number>();
  private totalCount = 0;

  constructor(
    private readonly maxTotalCount: number,
    private readonly maxCountPerKey: number,
  ) {}

  /** Returns null if either limit is reached. */
  acquireSlot(key: string): ReleaseSlot | null {
    const count = this.counts.get(key) ?? 0;
    if (this.totalCount >= this.maxTotalCount || count >= this.maxCountPerKey) return null;
    this.changeCount(key, 1);
    return () => this.changeCount(key, -1);
  }

  private changeCount(key: string, difference: number): void {
    const count = (this.counts.get(key) ?? 0) + difference;
    if (count === 0) this.counts.delete(key);
    else this.counts.set(key, count);
    this.totalCount += difference;
  }
}
