import {
  type CancelTimer,
  type Clock,
  NetworkError,
  parseJson,
  type Socket,
} from '@all-one/common';
import {
  ApiError,
  APP_OUTDATED_CLOSE_CODE,
  type AuthenticateFrame,
  type Command,
  type EventFrame,
  HEARTBEAT_INTERVAL_MS,
  type Message,
  PROTOCOL_VERSION,
  type RequestId,
  SECOND_MS,
  serverFrameSchema,
  UNAUTHORIZED_CLOSE_CODE,
} from '@all-one/protocol';
import type { Network } from '../platform';

export const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS;

interface PendingResponse<Value> {
  resolve(value: Value): void;
  reject(error: Error): void;
}

export interface SocketChannelOptions {
  network: Network;
  clock: Clock;
  onEvent(frame: EventFrame): void;
  /** Called if the socket is lost after `open` resolved, but not after `close`. */
  onDisconnect(): void;
}

function createCloseError(code: number): Error {
  const message = `Socket closed with code=${code}`;
  if (code === UNAUTHORIZED_CLOSE_CODE) return new ApiError('unauthorized', message);
  if (code === APP_OUTDATED_CLOSE_CODE) return new ApiError('app_outdated', message);
  return new NetworkError(message);
}

/** One authenticated socket, from opening to closing. Matches responses to commands. */
export class SocketChannel {
  private socket: Socket | null = null;
  private pendingReady: PendingResponse<number> | null = null;
  private readonly pendingCommands = new Map<RequestId, PendingResponse<Message | undefined>>();
  private nextRequestId = 1;
  private cancelIdleTimeout?: CancelTimer;

  constructor(private readonly options: SocketChannelOptions) {}

  /** Resolves with the server's time once the server has accepted `accessToken`. */
  open(url: string, accessToken: string): Promise<number> {
    const authenticateFrame: AuthenticateFrame = {
      type: 'authenticate',
      accessToken,
      protocolVersion: PROTOCOL_VERSION,
    };
    this.socket = this.options.network.openSocket(url, {
      onOpen: () => this.socket?.send(JSON.stringify(authenticateFrame)),
      onFrame: (text) => this.handleFrame(text),
      onClose: (code) => this.handleFailure(createCloseError(code)),
    });
    return this.waitForResponse((pending) => (this.pendingReady = pending));
  }

  /** Resolves with the acknowledged message, if the command has one. */
  executeCommand(command: Command): Promise<Message | undefined> {
    const requestId = this.nextRequestId++;
    return this.waitForResponse((pending) => {
      this.pendingCommands.set(requestId, pending);
      this.socket?.send(JSON.stringify({ ...command, requestId }));
    });
  }

  /** Sends `command` without asking for an acknowledgement. */
  sendCommand(command: Command): void {
    this.socket?.send(JSON.stringify(command));
  }

  close(error: Error = new NetworkError('Socket closed by the client')): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
    this.cancelIdleTimeout?.();
    this.pendingReady?.reject(error);
    for (const pending of this.pendingCommands.values()) pending.reject(error);
  }

  private handleFailure(error: Error): void {
    if (!this.socket) return;
    this.close(error);
    if (!this.pendingReady) this.options.onDisconnect();
  }

  private startTimeout(timeoutMs: number): CancelTimer {
    return this.options.clock.startTimer(timeoutMs, () =>
      this.handleFailure(new NetworkError(`Socket timed out after timeoutMs=${timeoutMs}`)),
    );
  }

  private waitForResponse<Value>(
    register: (pending: PendingResponse<Value>) => void,
  ): Promise<Value> {
    const cancelTimeout = this.startTimeout(RESPONSE_TIMEOUT_MS);
    return new Promise<Value>((resolve, reject) => register({ resolve, reject })).finally(
      cancelTimeout,
    );
  }

  private handleFrame(text: string): void {
    if (!this.socket) return;
    this.cancelIdleTimeout?.();
    this.cancelIdleTimeout = this.startTimeout(IDLE_TIMEOUT_MS);

    // A newer server can send frame types that this client does not know.
    const frame = parseJson(serverFrameSchema, text);
    if (!frame) return;

    switch (frame.type) {
      case 'heartbeat':
        return;
      case 'ready':
        this.pendingReady?.resolve(Date.parse(frame.serverTime));
        this.pendingReady = null;
        return;
      case 'ack':
        this.pendingCommands.get(frame.requestId)?.resolve(frame.message);
        this.pendingCommands.delete(frame.requestId);
        return;
      case 'error':
        if (frame.requestId === undefined) return;
        this.pendingCommands.get(frame.requestId)?.reject(ApiError.fromBody(frame));
        this.pendingCommands.delete(frame.requestId);
        return;
      default:
        this.options.onEvent(frame);
    }
  }
}
