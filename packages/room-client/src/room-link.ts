import { type CancelTimer, NetworkError } from '@all-one/common';
import { ApiError, type ErrorCode, type RoomAccess, type RoomEvent } from '@all-one/protocol';
import { RoomConnection, type RoomConnectionOptions } from './room-connection';
import type { AudioPeer, RoomPeer } from './web-rtc';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'internal_error',
  'media_unavailable',
  'rate_limited',
  'unauthorized',
];

export interface RoomLinkDependencies<Peer> extends Pick<
  RoomConnectionOptions<Peer>,
  'clock' | 'network' | 'webRtc'
> {
  /** Returns a function that unsubscribes. Omitted where the network never changes. */
  subscribeToNetworkChanges?(listener: () => void): () => void;
  onUnexpectedError(error: unknown): void;
}

export interface RoomLinkOptions<Peer = AudioPeer> {
  fetchRoomAccess(): Promise<RoomAccess>;
  /** Configures each new peer before its offer is created. */
  preparePeer?(peer: Peer): Promise<void>;
  getRetryDelayMs(failureCount: number): number;
  onEvent(event: RoomEvent): void;
  onConnect(): void;
  onDisconnect(): void;
  /** The server or the media server has refused this device permanently. */
  onRefusal(error: ApiError): void;
}

/** Stays connected to a room, and reconnects until it is stopped or refused. */
export class RoomLink<Peer extends RoomPeer = AudioPeer> {
  private connection: RoomConnection<Peer> | null = null;
  /** Identifies the current attempt, so that a late result of an earlier one is ignored. */
  private attemptId = 0;
  private attempt = Promise.resolve();
  private failureCount = 0;
  private cancelRetry?: CancelTimer;
  private unsubscribeFromNetwork?: () => void;

  constructor(
    private readonly dependencies: RoomLinkDependencies<Peer>,
    private readonly options: RoomLinkOptions<Peer>,
  ) {}

  start(): void {
    this.unsubscribeFromNetwork = this.dependencies.subscribeToNetworkChanges?.(() => {
      this.startAttempt();
      this.options.onDisconnect();
    });
    this.startAttempt();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.endAttempt();
  }

  findOpenConnection(): RoomConnection<Peer> | null {
    return this.connection?.isOpen() ? this.connection : null;
  }

  /** Waits for an attempt in progress, but not for a retry. */
  async waitForConnection(): Promise<RoomConnection<Peer> | null> {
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
    const { clock, network, webRtc } = this.dependencies;
    const access = await this.options.fetchRoomAccess();
    if (attemptId !== this.attemptId) return;

    const connection = new RoomConnection({
      access,
      clock,
      network,
      webRtc,
      onEvent: (event) => this.options.onEvent(event),
      onDisconnect: (error) => this.handleFailure(attemptId, error),
    });
    this.connection = connection;
    await this.options.preparePeer?.(connection.peer);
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
    const isExpected = error instanceof ApiError || error instanceof NetworkError;
    if (!isExpected) this.dependencies.onUnexpectedError(error);
    const delayMs = this.options.getRetryDelayMs(this.failureCount++);
    this.cancelRetry = this.dependencies.clock.startTimer(delayMs, () => this.startAttempt());
    this.options.onDisconnect();
  }
}
