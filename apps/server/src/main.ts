import { config as loadEnvironmentFile } from 'dotenv';
import { environmentSchema, parseEnvironment } from './config';
import { systemClock } from './infrastructure/clock';
import { createLogger } from './infrastructure/logger';
import { waitForShutdownSignal } from './infrastructure/shutdown-signal';
import { exitWithError } from './infrastructure/startup-error';
import { startServer } from './start-server';

async function main(): Promise<void> {
  loadEnvironmentFile({ quiet: true });
  const config = parseEnvironment(environmentSchema, process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
  });

  await waitForShutdownSignal();
  await server.stop();
}

await main().catch(exitWithError);
