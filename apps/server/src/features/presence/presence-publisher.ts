import { startPeriodicTask, type StopTask } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import type { SocketConnection } from '../../infrastructure/socket/socket-connection';
import {
  deleteProcess,
  insertProcess,
  listTimedOutProcessIds,
  recordHeartbeat,
  savePresences,
} from './presence-repository';

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
/** Changes are written in batches, so that a mass reconnect costs few transactions. */
const SAVE_INTERVAL_MS = 100;

/**
 * Records which users are online on this process. The rows depend on the process's heartbeat,
 * so that another process, or the next one, removes them after a crash.
 */
export class PresencePublisher {
  private readonly activeConnections = new WeakSet<SocketConnection>();
  private readonly changedUserIds = new Set<string>();
  private stopTasks: StopTask[] = [];

  constructor(private readonly context: ServerContext) {}

  async start(): Promise<void> {
    const { logger } = this.context;
    await this.sendHeartbeat();
    this.stopTasks = [
      startPeriodicTask(logger, 'sendProcessHeartbeat', HEARTBEAT_INTERVAL_MS, () =>
        this.sendHeartbeat(),
      ),
      startPeriodicTask(logger, 'savePresences', SAVE_INTERVAL_MS, () => this.saveChanges()),
    ];
  }

  async stop(): Promise<void> {
    for (const stopTask of this.stopTasks) await stopTask();
    await deleteProcess(this.context.database, this.context.processId);
  }

  /** A user is online while at least one of their sockets is active. */
  setConnectionActive(connection: SocketConnection, isActive: boolean): void {
    if (isActive === this.activeConnections.has(connection)) return;
    if (isActive) this.activeConnections.add(connection);
    else this.activeConnections.delete(connection);
    this.changedUserIds.add(connection.userId);
  }

  private async saveChanges(): Promise<void> {
    const { connections, database, processId } = this.context;
    const userIds = [...this.changedUserIds];
    if (userIds.length === 0) return;
    this.changedUserIds.clear();

    const onlineUserIds = userIds.filter((userId) =>
      connections
        .listUserConnections(userId)
        .some((connection) => this.activeConnections.has(connection)),
    );
    try {
      await savePresences(database, processId, userIds, onlineUserIds);
    } catch (error) {
      for (const userId of userIds) this.changedUserIds.add(userId);
      throw error;
    }
  }

  private async sendHeartbeat(): Promise<void> {
    const { connections, database, processId } = this.context;
    if (!(await recordHeartbeat(database, processId))) {
      await insertProcess(database, processId);
      for (const { userId } of connections.listConnections()) this.changedUserIds.add(userId);
    }
    for (const timedOutId of await listTimedOutProcessIds(database)) {
      await deleteProcess(database, timedOutId);
    }
  }
}
