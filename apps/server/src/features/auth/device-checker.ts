import { ApiError } from '@all-one/protocol';
import { BatchQueue } from '../../infrastructure/batch-queue';
import type { Caller } from '../../infrastructure/caller';
import { type Database, matchAnyId } from '../../infrastructure/database/database';

const BATCH_LIMITS = { maxBatchSize: 100, maxConcurrentBatches: 4 };

/**
 * Makes a revocation take effect at once, although the device's access token has not expired.
 * Concurrent requests share a query. Nothing is cached: the query starts after they have arrived.
 */
export class DeviceChecker {
  private readonly queue = new BatchQueue<string, boolean>(BATCH_LIMITS, (deviceIds) =>
    this.checkDevices(deviceIds),
  );

  constructor(private readonly database: Database) {}

  async assertDeviceExists({ deviceId }: Caller): Promise<void> {
    if (await this.queue.addItem(deviceId)) return;
    throw new ApiError('unauthorized', `deviceId=${deviceId} is revoked`);
  }

  private async checkDevices(deviceIds: string[]): Promise<boolean[]> {
    const rows = await this.database
      .selectFrom('devices')
      .select('id')
      .where('id', '=', matchAnyId([...new Set(deviceIds)]))
      .execute();
    const existingIds = new Set(rows.map((row) => row.id));
    return deviceIds.map((deviceId) => existingIds.has(deviceId));
  }
}
