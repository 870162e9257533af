import { coalesceRuns } from '@all-one/common';
import { circleListSchema } from '@all-one/protocol';
import { Mutex } from 'async-mutex';
import { saveValue } from '../cache/value-store';
import { ignoreNotFound } from '../errors';
import type { SessionContext } from '../session-context';
import { acknowledgeStatus, listPendingStatuses } from './circle-store';

/** Sends this device's pauses and resumes, and keeps the cached circles equal to the server's. */
export class CircleSync {
  /** Held from each request to its write, so that an older response never undoes a pause. */
  private readonly mutex = new Mutex();

  constructor(private readonly context: SessionContext) {}

  readonly refreshCircles = coalesceRuns(async () => {
    const { api, cache, events } = this.context;
    await this.sendPendingStatuses();
    await this.mutex.runExclusive(async () => {
      const list = await api.getResource(circleListSchema, '/v1/circles');
      await saveValue(cache.sql, 'circleList', list);
    });
    events.emit('circlesChanged');
  });

  async sendPendingStatuses(): Promise<void> {
    const { api, cache, userId } = this.context;
    // An SOS must not wait for the mutex behind a slow refresh.
    if ((await listPendingStatuses(cache.sql)).length === 0) return;

    await this.mutex.runExclusive(async () => {
      for (const pendingStatus of await listPendingStatuses(cache.sql)) {
        const path = `/v1/circles/${pendingStatus.circleId}/pause`;
        const body = { isPaused: pendingStatus.status === 'paused' };
        await api.sendRequest({ method: 'PUT', path, body }).catch(ignoreNotFound);
        await cache.runTransaction((sql) => acknowledgeStatus(sql, pendingStatus, userId));
      }
    });
  }
}
