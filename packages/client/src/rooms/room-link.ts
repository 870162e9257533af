import { type CancelTimer, NetworkError } from '@all-one/common';
import { ApiError, type ErrorCode, type RoomAccess, type RoomEvent } from '@all-one/protocol';
import { type AudioPeer, RoomConnection } from '@all-one/room-client';
import { SessionClosedError } from '../errors';
import type { Unsubscribe } from '../platform';
import type { SessionContext } from '../session-context';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'internal_error',
  'media_unavailable',
  'rate_limited',
  'unauthorized',
];

export interface RoomLinkOptions {
  fetchRoomAccess(): Promise<RoomAccess>;
  /** Configures each new peer before its offer is created. */
  preparePeer(peer: AudioPeer): Promise<void>;
  getRetryDelayMs(failureCount: number): number;
  onEvent(event: RoomEvent): void;
  onConnect(): void;
  onDisconnect(): void;
  /** The server or the media server has refused this device for good. */
  onRefusal(error: ApiError): void;
}

/** Stays connected to a room, and reconnects until it is stopped or refused. */
export class RoomLink {
  private connection: RoomConnection | null = null;
  /** Identifies the current attempt, so that a late result of an earlier one is ignored. */
  private attemptId = 0;
  private attempt = Promise.resolve();
  private failureCount = 0;
  private cancelRetry?: CancelTimer;
  private unsubscribeFromNetwork?: Unsubscribe;

  constructor(
    private readonly context: SessionContext,
    private readonly options: RoomLinkOptions,
  ) {}

  start(): void {
    this.unsubscribeFromNetwork = this.context.platform.network.subscribe(() => {
      this.startAttempt();
      this.options.onDisconnect();
    });
    this.startAttempt();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.endAttempt();
  }

  findOpenConnection(): RoomConnection | null {
    return this.connection?.isOpen() ? this.connection : null;
  }

  /** Waits for an attempt in progress, but not for a retry. */
  async waitForConnection(): Promise<RoomConnection | null> {
    await this.attempt;
    return this.findOpenConnection();
  }

  private startAttempt(): void {
    this.endAttempt();
    const { attemptId } = this;
    this.attempt = this.connectToRoom(attemptId).catch((error: unknown) =>
      this.handleFailure(attemptId, error),
    );
  }

  private endAttempt(): void {
    this.attemptId += 1;
    this.cancelRetry?.();
    this.connection?.close();
    this.connection = null;
  }

  private async connectToRoom(attemptId: number): Promise<void> {
    const { clock, platform } = this.context;
    const access = await this.options.fetchRoomAccess();
    if (attemptId !== this.attemptId) return;

    const connection = new RoomConnection({
      access,
      clock,
      network: platform.network,
      webRtc: platform.webRtc,
      onEvent: (event) => this.options.onEvent(event),
      onDisconnect: (error) => this.handleFailure(attemptId, error),
    });
    this.connection = connection;
    await this.options.preparePeer(connection.peer);
    if (attemptId !== this.attemptId) return;
    await connection.open();
    if (attemptId !== this.attemptId) return;
    this.failureCount = 0;
    this.options.onConnect();
  }

  private handleFailure(attemptId: number, error: unknown): void {
    if (attemptId !== this.attemptId) return;
    this.endAttempt();
    if (error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
      return this.options.onRefusal(error);
    }
    const isExpected = [ApiError, NetworkError, SessionClosedError].some(
      (errorClass) => error instanceof errorClass,
    );
    if (!isExpected) this.context.events.emit('backgroundError', error);
    const delayMs = this.options.getRetryDelayMs(this.failureCount++);
    this.cancelRetry = this.context.clock.startTimer(delayMs, () => this.startAttempt());
    this.options.onDisconnect();
  }
}
