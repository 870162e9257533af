import { systemClock } from '@all-one/common';
import {
  createLogger,
  exitWithError,
  loadEnvironmentFile,
  parseEnvironment,
  waitForShutdownSignal,
} from '@all-one/node-service';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import { environmentSchema } from './config';
import { startSipGateway } from './start-sip-gateway';

async function main(): Promise<void> {
  loadEnvironmentFile();
  const config = parseEnvironment(environmentSchema, process.env);
  const gateway = await startSipGateway({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
  });

  await waitForShutdownSignal();
  await gateway.stop();
  stopWebRtcThreads();
}

await main().catch(exitWithError);
