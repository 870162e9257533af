import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

/** A raw socket that records every frame except heartbeats, which follow real time. */
export class TestSocket {
  readonly frames = [];
  closeCode: number | null = null;

  private constructor(readonly webSocket: WebSocket) {
    webSocket.on('message', (data) => {
      const frame = JSON.parse(String(data));
      if (frame.type !== 'heartbeat') this.frames.push(frame);
    });
    webSocket.on('close', (code) => (this.closeCode = code));
  }

  /** Opens a socket without authenticating it. */
  static async open(serverUrl: string) {
    const socket = new TestSocket(new WebSocket(`${serverUrl}/v1/socket`));
    await once(socket.webSocket, 'open');
    return socket;
  }

  static async connect(serverUrl: string, accessToken: string) {
    const socket = await TestSocket.open(serverUrl);
    socket.sendFrame({ type: 'authenticate', accessToken });
    await socket.waitForFrame('ready');
    return socket;
  }

  sendFrame(frame: unknown) {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Returns the command's `ack` or `error` frame. */
  executeCommand(command: object) {
    const requestId = randomUUID();
    this.sendFrame({ ...command, requestId });
    return waitUntil(() => this.frames.findLast((frame) => frame.requestId === requestId));
  }

  listFrames(type: string) {
    return this.frames.filter((frame) => frame.type === type);
  }

  waitForFrame(type: string, predicate: (frame) => boolean = () => true) {
    return waitUntil(() => this.listFrames(type).find(predicate));
  }

  waitForCloseCode() {
    return waitUntil(() => this.closeCode);
  }

  async close() {
    this.webSocket.close();
    await this.waitForCloseCode();
  }
}
