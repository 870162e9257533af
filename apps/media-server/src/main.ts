import {
  createLogger,
  exitWithError,
  loadEnvironmentFile,
  parseEnvironment,
  systemWallClock,
  waitForShutdownSignal,
} from '@all-one/node-service';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import { environmentSchema } from './config';
import { startMediaServer } from './start-media-server';

async function main(): Promise<void> {
  loadEnvironmentFile();
  const config = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startMediaServer({ config, logger, clock: systemWallClock });

  await waitForShutdownSignal();
  await server.stop();
  stopWebRtcThreads();
}

await main().catch(exitWithError);
