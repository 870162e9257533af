import { randomUUID } from 'node:crypto';
import { type Logger, StartupError, type WallClock } from '@all-one/node-service';
import { startBackgroundWork } from './background-work';
import { type Config, createMediaSettings, createS3Settings, getMailSender } from './config';
import { createEventHandlers } from './event-handlers';
import { createSipSettings } from './features/sip-endpoints/sip-settings';
import { registerGauges } from './gauges';
import { registerHttpRoutes } from './http-routes';
import { createAlexaSettings } from './infrastructure/alexa-settings';
import { type ApnsSettings, createApnsProvider } from './infrastructure/apns-provider';
import { checkDatabaseConnection } from './infrastructure/database/connect-client';
import { createDatabase, createPool } from './infrastructure/database/database';
import { migrateDatabase } from './infrastructure/database/migrate-database';
import { createDiskStorage } from './infrastructure/disk-storage';
import { EventListener } from './infrastructure/events/event-listener';
import { convertStorageFailures } from './infrastructure/file-storage';
import { type App, createApp } from './infrastructure/http/create-app';
import { registerOpenApi } from './infrastructure/http/open-api';
import { createSmtpMailer } from './infrastructure/mailer';
import { Metrics } from './infrastructure/metrics';
import { RateLimiter } from './infrastructure/rate-limiter';
import { createS3Storage } from './infrastructure/s3-storage';
import { deriveSecretKeys } from './infrastructure/secret-keys';
import type { ServerContext } from './infrastructure/server-context';
import { AdmissionQueue } from './infrastructure/socket/admission-queue';
import { ConnectionRegistry } from './infrastructure/socket/connection-registry';
import { registerSocketRoute } from './infrastructure/socket/socket-route';
import { createServices } from './services';
import { createSocketHandlers } from './socket-handlers';

/** Node's default of 511 overflows in a mass reconnect. Linux caps it at `net.core.somaxconn`. */
const LISTEN_BACKLOG = 65_535;

export interface ServerOptions {
  config: Config;
  /** Without it, an iPhone is notified only while the app is open. */
  apns?: ApnsSettings;
  clock: WallClock;
  logger: Logger;
  /** Adds plugins or hooks before any route is registered. */
  extendApp?: (app: App) => void;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes pending requests and jobs, then releases every resource. */
  stop(): Promise<void>;
}

function createContext({ config, apns, clock, logger }: ServerOptions): ServerContext {
  const pool = createPool(config.DATABASE_URL, logger);
  const keys = deriveSecretKeys(config.SECRET_KEY);
  const s3Settings = createS3Settings(config);
  const storage = s3Settings
    ? createS3Storage(s3Settings)
    : createDiskStorage(config.STORAGE_DIRECTORY);
  return {
    processId: randomUUID(),
    clock,
    logger,
    pool,
    keys,
    database: createDatabase(pool),
    media: createMediaSettings(config),
    metrics: new Metrics(),
    storage: convertStorageFailures(storage, logger),
    sip: createSipSettings(config),
    mailer: createSmtpMailer(config.SMTP_URL, getMailSender(config)),
    pushProvider: apns ? createApnsProvider(apns, logger) : null,
    alexa: createAlexaSettings(config),
    rateLimiter: new RateLimiter(pool, keys.rateLimit, config.RATE_LIMIT_MULTIPLIER),
    connections: new ConnectionRegistry(),
  };
}

function startListening(app: App, { HOST, PORT }: Config): Promise<string> {
  return app
    .listen({ host: HOST, port: PORT, backlog: LISTEN_BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new StartupError(`${HOST}:${PORT} is in use. Stop the other program, or set PORT.`);
    });
}

async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await checkDatabaseConnection(databaseUrl);
  // A migration, or the wait for another server's, can take any length of time.
  const database = createDatabase(createPool(databaseUrl, logger, { stallTimeoutMs: 0 }));
  await migrateDatabase(database).finally(() => database.destroy());
}

/** Migrates the database and starts one server process. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  await prepareDatabase(config.DATABASE_URL, logger);
  const context = createContext(options);

  const services = createServices(context);
  const listener = new EventListener(
    config.DATABASE_URL,
    logger,
    createEventHandlers(context, services),
  );
  const assertReady = (): void => listener.assertListening();
  await listener.start();
  await services.presencePublisher.start();
  const stopBackgroundWork = await startBackgroundWork(context, config.DATABASE_URL);
  services.assistantRequests.start();

  const app = createApp(logger, config.TRUSTED_PROXIES);
  options.extendApp?.(app);
  context.metrics.observeRequests(app);
  const admissionQueue = new AdmissionQueue(app.server);
  const socketHandlers = createSocketHandlers(context, services, admissionQueue, assertReady);
  await registerSocketRoute(app, context, socketHandlers);
  await registerOpenApi(app);
  registerHttpRoutes(app, context, services, assertReady);
  const url = await startListening(app, config);

  registerGauges(context);
  const stopMetrics = config.METRICS_PORT
    ? await context.metrics.startServing(config.METRICS_HOST, config.METRICS_PORT)
    : null;

  return {
    url,
    context,
    async stop() {
      await app.close();
      await stopMetrics?.();
      await services.assistantRequests.stop();
      await stopBackgroundWork();
      await context.pushProvider?.close();
      await services.presencePublisher.stop();
      await listener.stop();
      await context.database.destroy();
    },
  };
}
