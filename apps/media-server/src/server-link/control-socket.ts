import { once } from 'node:events';
import { parseJson } from '@all-one/common';
import { accessChangeSchema, SECOND_MS } from '@all-one/protocol';
import { WebSocket } from 'ws';
import type { ServerApi } from './server-api';

const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

export interface ControlListeners {
  onAccessChange(userIds: string[]): void;
  /** Called after each connect, because changes may have been missed before it. */
  onConnect(): void;
}

/** The socket on which the server announces removals, blocks and revocations. */
export class ControlSocket {
  private socket: WebSocket | null = null;

  constructor(
    private readonly serverApi: ServerApi,
    private readonly listeners: ControlListeners,
  ) {}

  /** Checks that the socket is alive, or opens a new one. */
  async ensureConnected(): Promise<void> {
    try {
      if (this.socket?.readyState !== WebSocket.OPEN) return await this.openSocket();
      this.socket.ping();
      await once(this.socket, 'pong', { signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS) });
    } catch (error) {
      this.close();
      throw error;
    }
  }

  close(): void {
    this.socket?.terminate();
    this.socket = null;
  }

  private async openSocket(): Promise<void> {
    this.socket = new WebSocket(`${this.serverApi.serverUrl}/internal/control-socket`, {
      headers: await this.serverApi.createAuthorizationHeader(),
      handshakeTimeout: RESPONSE_TIMEOUT_MS,
    });
    // An error closes the socket, which the next check notices.
    this.socket.on('error', () => undefined);
    this.socket.on('message', (data: Buffer) => {
      const change = parseJson(accessChangeSchema, data.toString());
      if (change) this.listeners.onAccessChange(change.userIds);
    });
    await once(this.socket, 'open');
    this.listeners.onConnect();
  }
}
