import { randomBytes } from 'node:crypto';
import type { Socket } from 'node:net';
import type { ServerFrame } from '@all-one/protocol';
import type { WebSocket } from 'ws';
import type { Caller } from '../caller';

/** A client that has this much unread output is disconnected. It catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export function serializeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** The sending side of one authenticated socket. */
export class SocketConnection implements Caller {
  // Compared for every frame. V8 compares the concatenated result of `randomUUID` slowly.
  readonly id = randomBytes(16).toString('hex');
  readonly userId: string;
  readonly deviceId: string;
  private isReady = false;
  private isAwaitingPong = false;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly tcpSocket: Socket,
    caller: Caller,
  ) {
    this.userId = caller.userId;
    this.deviceId = caller.deviceId;
    webSocket.on('pong', () => (this.isAwaitingPong = false));
  }

  isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  /** Frames before this one are dropped. The client's snapshot after `ready` covers them. */
  sendReady(serverTime: Date): void {
    this.isReady = true;
    this.sendFrame({ type: 'ready', serverTime: serverTime.toISOString() });
  }

  sendFrame(frame: ServerFrame): void {
    this.sendSerializedFrame(serializeFrame(frame));
  }

  sendSerializedFrame(frame: Buffer): void {
    if (!this.isReady || !this.isOpen()) return;
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return this.webSocket.terminate();

    // Corking combines the frames of one event-loop turn into one system call.
    if (!this.tcpSocket.writableCorked) {
      this.tcpSocket.cork();
      process.nextTick(() => this.tcpSocket.uncork());
    }
    this.webSocket.send(frame, { binary: false });
  }

  /** Sends a frame as well as a ping, because a phone's JavaScript cannot observe pings. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
    this.sendFrame({ type: 'heartbeat' });
  }

  close(code: number): void {
    this.webSocket.close(code);
  }
}
