/** The minimum of RFC 3711 section 3.3.2. */
export const REPLAY_WINDOW_SIZE = 64;

/** Records which of a stream's recent packet indexes have been received. */
export class ReplayWindow {
  /** Each slot holds the latest index that has the slot's remainder. */
  private readonly receivedIndexes = new Array<number>(REPLAY_WINDOW_SIZE).fill(-1);

  constructor(public highestIndex: number) {}

  isNewIndex(index: number): boolean {
    const isRecent = index >= 0 && index > this.highestIndex - REPLAY_WINDOW_SIZE;
    return isRecent && this.receivedIndexes[index % REPLAY_WINDOW_SIZE] !== index;
  }

  recordIndex(index: number): void {
    this.receivedIndexes[index % REPLAY_WINDOW_SIZE] = index;
    this.highestIndex = Math.max(this.highestIndex, index);
  }
}
