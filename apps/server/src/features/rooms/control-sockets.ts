import type { AccessChange } from '@all-one/protocol';
import type { WebSocket } from 'ws';

/** The control sockets of the media servers that are connected to this process. */
export class ControlSockets {
  private readonly sockets = new Set<WebSocket>();

  addSocket(socket: WebSocket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
  }

  sendAccessChange(change: AccessChange): void {
    for (const socket of this.sockets) socket.send(JSON.stringify(change));
  }

  /** Makes each media server reconnect and report all its rooms. */
  closeAllSockets(): void {
    for (const socket of this.sockets) socket.terminate();
  }
}
