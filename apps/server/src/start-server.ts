import { randomUUID } from 'node:crypto';
import { type Logger, StartupError } from '@all-one/node-service';
import { startBackgroundWork } from './background-work';
import { type Config, createMediaSettings, getMailSender } from './config';
import { createEventHandlers } from './event-handlers';
import { createSipSettings } from './features/sip-endpoints/sip-settings';
import { registerHttpRoutes } from './http-routes';
import { type ApnsSettings, createApnsProvider } from './infrastructure/apns-provider';
import type { Clock } from './infrastructure/clock';
import { checkDatabaseConnection } from './infrastructure/database/connect-client';
import { createDatabase, createPool } from './infrastructure/database/database';
import { migrateDatabase } from './infrastructure/database/migrate-database';
import { EventListener } from './infrastructure/events/event-listener';
import { createDiskStorage } from './infrastructure/file-storage';
import { type App, createApp } from './infrastructure/http/create-app';
import { createSmtpMailer } from './infrastructure/mailer';
import { RateLimiter } from './infrastructure/rate-limiter';
import { deriveSecretKeys } from './infrastructure/secret-keys';
import type { ServerContext } from './infrastructure/server-context';
import { ConnectionRegistry } from './infrastructure/socket/connection-registry';
import { registerSocketRoute } from './infrastructure/socket/socket-route';
import { createServices } from './services';
import { createSocketHandlers } from './socket-handlers';

export interface ServerOptions {
  config: Config;
  /** Without it, an iPhone is notified only while the app is open. */
  apns?: ApnsSettings;
  clock: Clock;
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
  return {
    processId: randomUUID(),
    clock,
    logger,
    pool,
    keys,
    database: createDatabase(pool),
    media: createMediaSettings(config),
    sip: createSipSettings(config),
    storage: createDiskStorage(config.STORAGE_DIRECTORY),
    mailer: createSmtpMailer(config.SMTP_URL, getMailSender(config)),
    pushProvider: apns ? createApnsProvider(apns, logger) : null,
    rateLimiter: new RateLimiter(pool, keys.rateLimit, config.RATE_LIMIT_MULTIPLIER),
    connections: new ConnectionRegistry(),
  };
}

function startListening(app: App, { HOST, PORT }: Config): Promise<string> {
  return app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`${HOST}:${PORT} is in use. Stop the other program, or set PORT.`);
  });
}

/** Migrates the database and starts one server process. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  await checkDatabaseConnection(config.DATABASE_URL);
  const context = createContext(options);
  await migrateDatabase(context.database);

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

  const app = createApp(logger, config.TRUSTED_PROXIES);
  options.extendApp?.(app);
  await registerSocketRoute(app, context, createSocketHandlers(context, services, assertReady));
  registerHttpRoutes(app, context, services, assertReady);
  const url = await startListening(app, config);

  return {
    url,
    context,
    async stop() {
      await app.close();
      await stopBackgroundWork();
      await context.pushProvider?.close();
      await services.presencePublisher.stop();
      await listener.stop();
      await context.database.destroy();
    },
  };
}
