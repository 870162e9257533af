import type { KeyObject } from 'node:crypto';
import type { Logger, MediaKeys, WallClock } from '@all-one/node-service';
import type pg from 'pg';
import type { AlexaSettings } from './alexa-settings';
import type { Database } from './database/database';
import type { FileStorage } from './file-storage';
import type { Mailer } from './mailer';
import type { Metrics } from './metrics';
import type { PushProvider } from './push-provider';
import type { RateLimiter } from './rate-limiter';
import type { SecretKeys } from './secret-keys';
import type { ConnectionRegistry } from './socket/connection-registry';

export interface MediaSettings {
  keys: MediaKeys;
  turn: { urls: string[]; secret: string } | null;
}

export interface SipSettings {
  domain: string;
  gatewayTokenKey: KeyObject;
}

/** The dependencies that every feature shares. `startServer` builds them once per process. */
export interface ServerContext {
  processId: string;
  clock: WallClock;
  logger: Logger;
  metrics: Metrics;
  database: Database;
  /** The pool behind `database`, for named prepared statements. */
  pool: pg.Pool;
  keys: SecretKeys;
  /** Null if the operator runs no media server. */
  media: MediaSettings | null;
  /** Null if the operator runs no SIP gateway. */
  sip: SipSettings | null;
  storage: FileStorage;
  mailer: Mailer;
  /** Null if the operator has supplied no APNs key. */
  pushProvider: PushProvider | null;
  /** Null if the operator has supplied no Alexa credentials. */
  alexa: AlexaSettings | null;
  rateLimiter: RateLimiter;
  connections: ConnectionRegistry;
}
