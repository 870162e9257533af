import { type Logger, startPeriodicTask, type StopTask } from '@all-one/node-service';
import { ApiError, SECOND_MS } from '@all-one/protocol';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/database';
import { EVENT_CHANNEL, type ServerEvent } from './publish-event';

export const LISTENER_APPLICATION_NAME = 'event-listener';
const CHECK_INTERVAL_MS = SECOND_MS;
const MAX_EVENTS_PER_DISPATCH = 100;

export interface EventHandlers {
  /** Receives events in commit order. Those that arrive during one call share the next. */
  onEvents(events: ServerEvent[]): Promise<void>;
  /** Called when the connection is lost or `onEvents` fails. */
  onEventsLost(): void;
}

/** Receives server events over one PostgreSQL connection, and replaces it when it is lost. */
export class EventListener {
  private client: pg.Client | null = null;
  private readonly pendingPayloads: string[] = [];
  private lastDispatch = Promise.resolve();
  private stopChecks?: StopTask;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly handlers: EventHandlers,
  ) {}

  async start(): Promise<void> {
    await this.openConnection();
    this.stopChecks = startPeriodicTask(this.logger, 'checkEventListener', CHECK_INTERVAL_MS, () =>
      this.checkConnection(),
    );
  }

  async stop(): Promise<void> {
    await this.stopChecks?.();
    await this.client?.end();
    this.client = null;
    await this.lastDispatch;
  }

  assertListening(): void {
    if (!this.client) throw new ApiError('internal_error', 'The event listener is not connected');
  }

  private async openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('error', (error) => this.handleConnectionLoss(client, error));
    client.on('notification', ({ payload = '' }) => this.enqueueEvent(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      this.client = client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  /** A connection that only receives cannot notice a dead peer, so this sends a query. */
  private async checkConnection(): Promise<void> {
    const { client } = this;
    if (!client) return this.openConnection();
    await client
      .query('SELECT')
      .catch((error: unknown) => this.handleConnectionLoss(client, error));
  }

  private handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.client = null;
    void client.end();
    this.reportLostEvents(error);
  }

  private enqueueEvent(payload: string): void {
    this.pendingPayloads.push(payload);
    this.lastDispatch = this.lastDispatch
      .then(() => this.dispatchEvents())
      .catch((error: unknown) => this.reportLostEvents(error));
  }

  private async dispatchEvents(): Promise<void> {
    const payloads = this.pendingPayloads.splice(0, MAX_EVENTS_PER_DISPATCH);
    if (payloads.length === 0) return;
    await this.handlers.onEvents(payloads.map((payload) => JSON.parse(payload) as ServerEvent));
  }

  private reportLostEvents(error: unknown): void {
    this.logger.error({ err: error }, 'Server events were lost');
    this.handlers.onEventsLost();
  }
}
