import {
  createLogger,
  exitWithError,
  loadEnvironmentFile,
  parseEnvironment,
  systemWallClock,
  waitForShutdownSignal,
} from '@all-one/node-service';
import { createApnsSettings, environmentSchema } from './config';
import { startServer } from './start-server';

async function main(): Promise<void> {
  loadEnvironmentFile();
  const config = parseEnvironment(environmentSchema, process.env);
  const server = await startServer({
    config,
    apns: createApnsSettings(config),
    clock: systemWallClock,
    logger: createLogger(config.LOG_LEVEL),
  });

  await waitForShutdownSignal();
  await server.stop();
}

await main().catch(exitWithError);
