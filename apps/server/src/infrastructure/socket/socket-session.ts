import type { Socket } from 'node:net';
import { convertToApiError } from '@all-one/node-service';
import {
  ApiError,
  APP_OUTDATED_CLOSE_CODE,
  assertProtocolVersion,
  authenticateFrameSchema,
  type Command,
  commandEnvelopeSchema,
  commandSchema,
  type ErrorCode,
  type Message,
  parseRequest,
  type RequestId,
  SECOND_MS,
  UNAUTHORIZED_CLOSE_CODE,
} from '@all-one/protocol';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Caller } from '../caller';
import type { ServerContext } from '../server-context';
import { RETRY_CLOSE_CODE } from './connection-registry';
import { SocketConnection } from './socket-connection';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
/** The server stops reading from a socket that has this many unprocessed frames. */
const MAX_QUEUED_FRAMES = 32;

const CLOSE_CODE_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  app_outdated: APP_OUTDATED_CLOSE_CODE,
  internal_error: RETRY_CLOSE_CODE,
};

const compiledCommandSchema = z.compile(commandSchema, { strict: true });

export interface SocketHandlers {
  verifyAccessToken(accessToken: string): Promise<Caller>;
  /** Rejects if the caller's device was revoked, or the server cannot deliver events. */
  authorizeCaller(connection: SocketConnection): Promise<void>;
  onOpen(connection: SocketConnection): void;
  onClose(connection: SocketConnection): void;
  executeCommand(connection: SocketConnection, command: Command): Promise<Message | void>;
}

function parseFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', 'The frame is not valid JSON');
  }
}

/** The receiving side of one socket. Processes its frames one at a time, in order. */
export class SocketSession {
  private connection: SocketConnection | null = null;
  private lastFrame = Promise.resolve();
  private queuedFrameCount = 0;
  private authenticationTimer?: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly handlers: SocketHandlers,
    private readonly webSocket: WebSocket,
    private readonly tcpSocket: Socket,
  ) {}

  start(): void {
    const { webSocket } = this;
    this.authenticationTimer = setTimeout(() => webSocket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    webSocket.on('message', (data: Buffer) => this.enqueueFrame(data.toString()));
    webSocket.on('close', () => this.handleClose());
  }

  private enqueueFrame(text: string): void {
    if (++this.queuedFrameCount === MAX_QUEUED_FRAMES) this.webSocket.pause();
    this.lastFrame = this.lastFrame.then(async () => {
      if (this.isOpen()) {
        await (this.connection
          ? this.executeCommand(this.connection, text)
          : this.authenticate(text));
      }
      if (--this.queuedFrameCount === 0 && this.webSocket.isPaused) this.webSocket.resume();
    });
  }

  private async authenticate(text: string): Promise<void> {
    const { clock, connections, logger } = this.context;
    try {
      const frame = parseRequest(authenticateFrameSchema, parseFrame(text));
      assertProtocolVersion(frame.protocolVersion);
      const caller = await this.handlers.verifyAccessToken(frame.accessToken);
      if (!this.isOpen()) return;

      // Registered before the device is checked, so that a concurrent revocation finds the socket.
      this.connection = new SocketConnection(this.webSocket, this.tcpSocket, caller);
      connections.addConnection(this.connection);
      // Closing a socket that waits for admission would only cost another handshake.
      clearTimeout(this.authenticationTimer);
      await this.handlers.authorizeCaller(this.connection);

      this.connection.sendReady(clock.now());
      this.handlers.onOpen(this.connection);
    } catch (error) {
      const { code } = convertToApiError(error, logger);
      this.webSocket.close(CLOSE_CODE_BY_ERROR_CODE[code] ?? UNAUTHORIZED_CLOSE_CODE);
    }
  }

  private async executeCommand(connection: SocketConnection, text: string): Promise<void> {
    const stopTimer = this.context.metrics.commandDurations.startTimer();
    let requestId: RequestId | undefined;
    let type = 'unknown';
    try {
      const frame = parseFrame(text);
      requestId = parseRequest(commandEnvelopeSchema, frame).requestId;
      const command = parseRequest(compiledCommandSchema, frame);
      type = command.type;
      const message = (await this.handlers.executeCommand(connection, command)) ?? undefined;
      if (requestId !== undefined) connection.sendFrame({ type: 'ack', requestId, message });
      stopTimer({ type, result: 'ok' });
    } catch (error) {
      const body = convertToApiError(error, this.context.logger).toBody();
      connection.sendFrame({ type: 'error', requestId, ...body });
      stopTimer({ type, result: body.code });
    }
  }

  private handleClose(): void {
    clearTimeout(this.authenticationTimer);
    if (!this.connection) return;
    this.context.connections.removeConnection(this.connection);
    this.handlers.onClose(this.connection);
  }

  private isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }
}
