import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Clock } from '@all-one/client';
import { createLogger } from '@all-one/node-service';
import { environmentSchema } from '@all-one/sip-gateway/config';
import { startSipGateway } from '@all-one/sip-gateway/start-sip-gateway';
import { afterAll, expect, onTestFinished } from 'vitest';
import {
  type FakeSipPhone,
  type FakeSipPhoneOptions,
  startFakeSipPhone,
} from '../../dev/fakes/sip-phone/fake-sip-phone';
import { findFreePort } from '../../dev/find-free-port';
import { generateLoopbackCertificate } from '../../dev/loopback-certificate';
import { FakeClock } from './fake-clock';
import { createGatewayEnvironment } from './sip-gateway-environment';
import { createTestDirectory } from './test-directory';
import { startTestMediaServer } from './test-media-server';
import { startTestServer, type TestServer } from './test-server';

const ERROR_LOG_LEVEL = 50;
const certificate = await generateLoopbackCertificate();

/** Starts the server and a media server for one test file. */
export async function startServersForFile() {
  const server = await startTestServer();
  const mediaServer = await startTestMediaServer(server);
  afterAll(async () => {
    await mediaServer.stop();
    await server.stop();
  });
  return { server, mediaServer };
}

async function createTlsEnvironment() {
  const path = join(await createTestDirectory(), 'gateway.pem');
  await writeFile(path, `${certificate.cert}\n${certificate.key}`);
  return {
    SIP_TLS_PORT: await findFreePort(),
    SIP_TLS_CERTIFICATE_PATH: path,
    SIP_TLS_KEY_PATH: path,
  };
}

/**
 * Starts the real gateway on loopback for one test, which fails if the gateway logs an error. By
 * default its signalling clock does not advance, so it has no retransmission and no timeout.
 */
export async function startTestSipGateway(
  server: TestServer,
  settings: object = {},
  clock: Clock = new FakeClock(server.getTime().getTime()),
) {
  const config = environmentSchema.parse({
    ...(await createTlsEnvironment()),
    ...(await createGatewayEnvironment(server.url, server.config.SIP_SECRET)),
    ...settings,
  });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const gateway = await startSipGateway({ config, logger, clock });
  const phones: FakeSipPhone[] = [];
  let stopResult: Promise<void> | undefined;
  const stopGateway = () => (stopResult ??= gateway.stop());
  onTestFinished(async () => {
    await stopGateway();
    for (const phone of phones) phone.stop();
    expect(logLines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL)).toEqual([]);
  });

  return {
    server,
    config,
    clock,
    logLines,
    address: { address: config.SIP_HOST, port: config.SIP_PORT },
    stop: stopGateway,
    async startPhone({ sipUsername, password }, options: Partial<FakeSipPhoneOptions> = {}) {
      const port = options.transport === 'TLS' ? config.SIP_TLS_PORT : config.SIP_PORT;
      const phone = await startFakeSipPhone({
        gateway: { address: config.SIP_HOST, port },
        trustedCertificate: certificate.cert,
        sipUsername,
        password,
        ...options,
      });
      phones.push(phone);
      return phone;
    },
  };
}

export type TestSipGateway = Awaited<ReturnType<typeof startTestSipGateway>>;
