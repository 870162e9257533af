import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@all-one/protocol';
import createLimit from 'p-limit';
import type { SocketConnection } from './socket-connection';

export const MAX_CONCURRENT_ADMISSIONS = 8;
/** Limits a backlog to 400 admissions a second, before any snapshot has reached the pool. */
const BACKLOG_DELAY_MS = 20;

/**
 * Paces a mass reconnect. A client requests its snapshot once it is admitted, and admission waits
 * for the same connection pool as those requests. So clients are admitted as fast as they are
 * served, and the pool's queue stays short for those that are online.
 */
export class AdmissionQueue {
  private readonly limitConcurrency = createLimit(MAX_CONCURRENT_ADMISSIONS);

  /** Runs `authorizeConnection` in its turn. Rejects if the socket has closed by then. */
  admitConnection(
    connection: Pick<SocketConnection, 'isOpen'>,
    authorizeConnection: () => Promise<void>,
  ): Promise<void> {
    return this.limitConcurrency(async () => {
      if (!connection.isOpen()) throw new ApiError('unauthorized', 'The socket has closed');
      if (this.limitConcurrency.pendingCount > 0) await sleep(BACKLOG_DELAY_MS);
      await authorizeConnection();
    });
  }
}
