import { ApiError, MAX_IMAGE_BYTES, SECOND_MS } from '@all-one/protocol';

export const MAX_BYTES_PER_USER = 8 * MAX_IMAGE_BYTES;
const MAX_TOTAL_BYTES = 4 * MAX_BYTES_PER_USER;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Bounds the memory that this process's uploads in progress can hold. */
export class UploadBudget {
  private readonly bytesByUserId = new Map<string, number>();
  private totalBytes = 0;

  /** Returns a function that releases the reservation. Throws `rate_limited` past a limit. */
  reserveBytes(userId: string, sizeBytes: number): () => void {
    const userBytes = this.bytesByUserId.get(userId) ?? 0;
    if (
      userBytes + sizeBytes > MAX_BYTES_PER_USER ||
      this.totalBytes + sizeBytes > MAX_TOTAL_BYTES
    ) {
      const message = `Uploads in progress may hold ${MAX_BYTES_PER_USER} bytes per user, and ${MAX_TOTAL_BYTES} in total`;
      throw new ApiError('rate_limited', message, RETRY_DELAY_MS);
    }
    this.addBytes(userId, sizeBytes);
    return () => this.addBytes(userId, -sizeBytes);
  }

  private addBytes(userId: string, sizeBytes: number): void {
    const userBytes = (this.bytesByUserId.get(userId) ?? 0) + sizeBytes;
    if (userBytes === 0) this.bytesByUserId.delete(userId);
    else this.bytesByUserId.set(userId, userBytes);
    this.totalBytes += sizeBytes;
  }
}
