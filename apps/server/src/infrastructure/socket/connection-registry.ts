import { type EventFrame, UNAUTHORIZED_CLOSE_CODE } from '@all-one/protocol';
import { serializeFrame, type SocketConnection } from './socket-connection';

/** "Try Again Later" in the WebSocket close code registry. */
export const RETRY_CLOSE_CODE = 1013;

/** The sockets of this server process, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, SocketConnection[]>();

  addConnection(connection: SocketConnection): void {
    const { userId } = connection;
    this.connectionsByUserId.set(userId, [...this.listUserConnections(userId), connection]);
  }

  removeConnection(connection: SocketConnection): void {
    const { userId } = connection;
    const otherConnections = this.listUserConnections(userId).filter((item) => item !== connection);
    if (otherConnections.length > 0) this.connectionsByUserId.set(userId, otherConnections);
    else this.connectionsByUserId.delete(userId);
  }

  listUserConnections(userId: string): SocketConnection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  listConnections(): SocketConnection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  sendFrame(userIds: string[], frame: EventFrame, excludedConnectionId?: string): void {
    let serializedFrame: Buffer | undefined;
    for (const userId of userIds) {
      for (const connection of this.listUserConnections(userId)) {
        if (connection.id === excludedConnectionId) continue;
        serializedFrame ??= serializeFrame(frame);
        connection.sendSerializedFrame(serializedFrame);
      }
    }
  }

  /** Closes the sockets of one device, or of all the user's devices if `deviceId` is null. */
  closeRevokedConnections(userId: string, deviceId: string | null): void {
    for (const connection of this.listUserConnections(userId)) {
      if (deviceId === null || connection.deviceId === deviceId) {
        connection.close(UNAUTHORIZED_CLOSE_CODE);
      }
    }
  }

  /** Makes every client reconnect and catch up. */
  closeAllConnections(): void {
    for (const connection of this.listConnections()) connection.close(RETRY_CLOSE_CODE);
  }
}
