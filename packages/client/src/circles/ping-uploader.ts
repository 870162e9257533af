import { coalesceRuns } from '@all-one/common';
import { hasErrorCode, type LocationReport } from '@all-one/protocol';
import type { SessionContext } from '../session-context';
import type { CircleSync } from './circle-sync';
import { deletePings, listUploadablePings } from './ping-buffer';

/** Sends the buffered pings, and whether location is off. A failed report stays buffered. */
export class PingUploader {
  /** Null while this device does not report. */
  private isLocationOff: boolean | null = null;
  private acknowledgedIsLocationOff: boolean | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly sync: CircleSync,
  ) {}

  startReporting(isLocationOff: boolean): void {
    this.isLocationOff = isLocationOff;
  }

  stopReporting(): void {
    this.isLocationOff = null;
    this.acknowledgedIsLocationOff = null;
  }

  readonly flushPings = coalesceRuns(async () => {
    await this.sync.sendPendingStatuses();
    try {
      await this.sendReports();
    } catch (error) {
      if (!hasErrorCode(error, 'forbidden')) throw error;
      // Another device is now the reporter. The refreshed list stops this one.
      this.stopReporting();
      await this.sync.refreshCircles();
    }
  });

  private async sendReports(): Promise<void> {
    const { api, cache } = this.context;
    const bufferedPings = await listUploadablePings(cache.sql);
    const { isLocationOff } = this;
    if (isLocationOff === null) return;
    if (bufferedPings.length === 0 && isLocationOff === this.acknowledgedIsLocationOff) return;

    const body: LocationReport = { isLocationOff, pings: bufferedPings.map(({ ping }) => ping) };
    await api.sendRequest({ method: 'POST', path: '/v1/location/reports', body });
    this.acknowledgedIsLocationOff = isLocationOff;
    await deletePings(cache.sql, bufferedPings);
    await this.sendReports();
  }
}
