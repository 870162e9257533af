import type { EventEmitter } from 'node:events';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@all-one/protocol';
import createLimit from 'p-limit';
import type { SocketConnection } from './socket-connection';

export const MAX_CONCURRENT_ADMISSIONS = 8;
/** Limits a backlog to 400 admissions a second, before any snapshot has reached the server. */
const BACKLOG_DELAY_MS = 20;

/**
 * Paces a mass reconnect. A client requests its snapshot once it is admitted, and admission waits
 * behind those requests, in the TCP accept queue and in the connection pool. So clients are
 * admitted as fast as they are served, and both queues stay short for those that are online.
 */
export class AdmissionQueue {
  private readonly limitConcurrency = createLimit(MAX_CONCURRENT_ADMISSIONS);
  private acceptCount = 0;

  constructor(httpServer: EventEmitter) {
    httpServer.on('connection', () => this.acceptCount++);
  }

  /** Runs `authorizeConnection` in its turn. Rejects if the socket has closed by then. */
  admitConnection(
    connection: Pick<SocketConnection, 'isOpen'>,
    authorizeConnection: () => Promise<void>,
  ): Promise<void> {
    return this.limitConcurrency(async () => {
      if (!connection.isOpen()) throw new ApiError('unauthorized', 'The socket has closed');
      if (this.limitConcurrency.pendingCount > 0) {
        await sleep(BACKLOG_DELAY_MS);
        await this.waitForEmptyAcceptQueue();
      }
      await authorizeConnection();
    });
  }

  /** While TCP connections wait, Node accepts one in every event-loop turn. */
  private async waitForEmptyAcceptQueue(): Promise<void> {
    let previousCount;
    do {
      previousCount = this.acceptCount;
      await setImmediate();
    } while (this.acceptCount > previousCount);
  }
}
