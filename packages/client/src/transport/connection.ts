import { type CancelTimer, type Clock, getBackoffDelayMs, NetworkError } from '@all-one/common';
import type { Command, EventFrame, Message } from '@all-one/protocol';
import type { TokenManager } from '../auth/token-manager';
import type { Network, Unsubscribe } from '../platform';
import { SocketChannel } from './socket-channel';

/** `offline` means that the device has no network. `syncing` is connected and catching up. */
export type ConnectionState = 'offline' | 'connecting' | 'syncing' | 'online';

/** A rejection from `onReady` or `onEvent` may have lost a change, so it causes a reconnect. */
interface ConnectionHandlers {
  onReady(serverTimeMs: number): Promise<void>;
  onEvent(frame: EventFrame): Promise<void>;
  onStateChange(): void;
  onAttemptError(error: unknown): void;
}

export interface ConnectionOptions {
  serverUrl: string;
  network: Network;
  clock: Clock;
  tokens: TokenManager;
  handlers: ConnectionHandlers;
}

/** Keeps one socket open, and reconnects with backoff. */
export class Connection {
  private state: ConnectionState = 'connecting';
  private channel: SocketChannel | null = null;
  /** Identifies the current attempt, so that a late result of an earlier one is ignored. */
  private attemptId = 0;
  private failureCount = 0;
  private cancelRetry?: CancelTimer;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(private readonly options: ConnectionOptions) {}

  start(): void {
    this.unsubscribeFromNetwork = this.options.network.subscribe(() => this.reconnect());
    this.reconnect();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.endAttempt();
  }

  /** Replaces the socket without waiting for the backoff delay. Does nothing after `stop`. */
  reconnect(): void {
    if (!this.unsubscribeFromNetwork) return;
    this.failureCount = 0;
    this.startAttempt();
  }

  getState(): ConnectionState {
    return this.state;
  }

  isConnected(): boolean {
    return this.state === 'syncing' || this.state === 'online';
  }

  async executeCommand(command: Command): Promise<Message | undefined> {
    this.assertConnected();
    return this.channel?.executeCommand(command);
  }

  /** Sends an unacknowledged command, or drops it if there is no connection. */
  sendCommand(command: Command): void {
    if (this.isConnected()) this.channel?.sendCommand(command);
  }

  assertConnected(): void {
    if (!this.isConnected()) throw new NetworkError(`Connection has state=${this.state}`);
  }

  private startAttempt(): void {
    this.endAttempt();
    if (this.state === 'offline') return;
    const { attemptId } = this;
    this.connectAndSync(attemptId).catch((error: unknown) => {
      this.options.handlers.onAttemptError(error);
      this.handleFailure(attemptId);
    });
  }

  private endAttempt(): void {
    this.attemptId += 1;
    this.cancelRetry?.();
    this.channel?.close();
    this.channel = null;
    this.setState(this.options.network.isOnline() ? 'connecting' : 'offline');
  }

  private handleFailure(attemptId: number): void {
    if (attemptId !== this.attemptId) return;
    this.endAttempt();
    const delayMs = getBackoffDelayMs(this.failureCount++);
    this.cancelRetry = this.options.clock.startTimer(delayMs, () => this.startAttempt());
  }

  private async connectAndSync(attemptId: number): Promise<void> {
    const { tokens, handlers } = this.options;
    const serverTimeMs = await tokens.runWithAccessToken((accessToken) =>
      this.openChannel(attemptId, accessToken),
    );
    this.assertCurrentAttempt(attemptId);
    this.setState('syncing');

    await handlers.onReady(serverTimeMs);
    this.assertCurrentAttempt(attemptId);
    this.failureCount = 0;
    this.setState('online');
  }

  private async openChannel(attemptId: number, accessToken: string): Promise<number> {
    this.assertCurrentAttempt(attemptId);
    const { serverUrl, network, clock, handlers } = this.options;
    const handleFailure = (): void => this.handleFailure(attemptId);
    this.channel = new SocketChannel({
      network,
      clock,
      onEvent: (frame) => void handlers.onEvent(frame).catch(handleFailure),
      onDisconnect: handleFailure,
    });
    return this.channel.open(`${serverUrl.replace(/^http/, 'ws')}/v1/socket`, accessToken);
  }

  private assertCurrentAttempt(attemptId: number): void {
    if (attemptId !== this.attemptId) throw new NetworkError(`attemptId=${attemptId} was replaced`);
  }

  private setState(state: ConnectionState): void {
    if (state === this.state) return;
    this.state = state;
    this.options.handlers.onStateChange();
  }
}
