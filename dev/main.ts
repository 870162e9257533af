import { systemClock } from '@all-one/common';
import { startMediaServer } from '@all-one/media-server/start-media-server';
import {
  createLogger,
  exitWithError,
  systemWallClock,
  waitForShutdownSignal,
} from '@all-one/node-service';
import { startServer } from '@all-one/server/start-server';
import { startSipGateway } from '@all-one/sip-gateway/start-sip-gateway';
import getPort from 'get-port';
import { cleanup as stopWebRtcThreads } from 'node-datachannel';
import createPrettyStream from 'pino-pretty';
import { copySqliteAssets } from '../scripts/copy-sqlite-assets';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from '../scripts/run-expo';
import { adaptAppForPreview } from './adapt-app-for-preview';
import { startControlServer } from './control-server';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './database';
import { createSampleDeskPhone } from './desk-phone/sample-desk-phone';
import {
  createDevelopmentConfig,
  createDevelopmentMediaConfig,
  getAnnouncedHost,
} from './development-config';
import { createDevelopmentSipConfig } from './development-sip-config';
import { startExpoServer } from './expo-server';
import { startFakeAmazon } from './fakes/amazon/fake-amazon';
import { FakeApnsServer } from './fakes/fake-apns-server';
import { FakeSmtpServer } from './fakes/fake-smtp-server';
import { printAddresses } from './print-addresses';
import { loadSampleDataOnce } from './sample-data/load-sample-data';
import { startSampleCirclePings } from './sample-data/sample-circle-pings';
import { startSampleNeighbors } from './sample-data/sample-nearby';

const MEDIA_PORT = 3001;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const CONTROL_PORT = 8083;

async function main(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const smtpServer = new FakeSmtpServer(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const apnsServer = new FakeApnsServer(({ payload }) =>
    console.log(`APNs push, not delivered: ${JSON.stringify(payload.aps)}`),
  );
  const config = createDevelopmentConfig(databaseUrl, await smtpServer.start());
  const sipConfig = await createDevelopmentSipConfig(config);
  const amazon = await startFakeAmazon(`http://${getAnnouncedHost(config.HOST)}:${config.PORT}`);
  const logger = createLogger('warn', createPrettyStream());
  const server = await startServer({
    config: {
      ...config,
      ...amazon.environment,
      SIP_SECRET: sipConfig.SIP_SECRET,
      SIP_DOMAIN: sipConfig.SIP_DOMAIN,
    },
    apns: await apnsServer.start(),
    clock: systemWallClock,
    logger,
    extendApp: adaptAppForPreview,
  });
  await loadSampleDataOnce(server.context);
  const stopSampleNeighbors = await startSampleNeighbors(server.context);
  const mediaPort = await getPort({ port: MEDIA_PORT, host: config.HOST });
  const mediaServer = await startMediaServer({
    config: createDevelopmentMediaConfig(config, server.url, mediaPort),
    logger,
    clock: systemWallClock,
  });
  const stopSampleCirclePings = await startSampleCirclePings(server.context);
  const sipGateway = await startSipGateway({
    config: { ...sipConfig, SERVER_URL: server.url },
    logger,
    clock: systemClock,
  });
  const controlServer = await startControlServer(
    amazon,
    smtpServer,
    await createSampleDeskPhone(server.context, sipConfig),
    await getPort({ port: CONTROL_PORT, host: '127.0.0.1' }),
  );

  const announcedHost = getAnnouncedHost(config.HOST);
  const serverUrl = `http://${announcedHost}:${new URL(server.url).port}`;
  await copySqliteAssets();
  const [metro, preview] = await Promise.all([
    startExpoServer({
      projectDirectory: MOBILE_DIRECTORY,
      preferredPort: METRO_PORT,
      isLoopbackOnly: announcedHost === '127.0.0.1',
      shouldPrintLogs: true,
      environment: {},
    }),
    startExpoServer({
      projectDirectory: PREVIEW_DIRECTORY,
      preferredPort: PREVIEW_PORT,
      isLoopbackOnly: true,
      // The browser has its own console, and these lines would bury the sign-in codes.
      shouldPrintLogs: false,
      environment: {
        EXPO_PUBLIC_SERVER_URL: server.url,
        EXPO_PUBLIC_CONTROL_URL: controlServer.url,
      },
    }),
  ]);
  printAddresses({
    serverUrl,
    sipAddress: `${sipConfig.SIP_ANNOUNCED_IP}:${sipConfig.SIP_PORT}`,
    metroUrl: `http://${announcedHost}:${metro.port}`,
    previewUrl: `http://localhost:${preview.port}`,
  });

  await waitForShutdownSignal();
  await sipGateway.stop();
  await stopSampleNeighbors();
  await mediaServer.stop();
  stopWebRtcThreads();
  await stopSampleCirclePings();
  await Promise.all(
    [metro, preview, controlServer, server, smtpServer, apnsServer, amazon].map((service) =>
      service.stop(),
    ),
  );
}

await main().catch(exitWithError);
