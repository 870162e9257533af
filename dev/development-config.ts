import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import {
  type Config as MediaConfig,
  environmentSchema as mediaEnvironmentSchema,
} from '@all-one/media-server/config';
import { parseEnvironment } from '@all-one/node-service';
import { type Config, environmentSchema } from '@all-one/server/config';

const DATA_DIRECTORY = join(import.meta.dirname, '../.data');
const ALL_INTERFACES_HOST = '0.0.0.0';

/** The key is stored, so that sessions survive a restart. */
function loadOrCreateSecretKey(): string {
  const path = join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(path)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

/** Listens on every interface unless `HOST` is set, so that a phone on the network can connect. */
export function createDevelopmentConfig(databaseUrl: string, smtpUrl: string): Config {
  return parseEnvironment(environmentSchema, {
    HOST: ALL_INTERFACES_HOST,
    SECRET_KEY: loadOrCreateSecretKey(),
    MEDIA_SECRET: loadOrCreateSecretKey(),
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
  });
}

export function createDevelopmentMediaConfig(
  { HOST, MEDIA_SECRET }: Config,
  serverUrl: string,
  port: number,
): MediaConfig {
  return mediaEnvironmentSchema.parse({
    HOST,
    MEDIA_SECRET,
    SERVER_URL: serverUrl,
    MEDIA_PUBLIC_URL: `ws://${getAnnouncedHost(HOST)}:${port}`,
    MEDIA_PORT: port,
    MEDIA_UDP_PORT: port,
    MEDIA_UDP_HOST: getAnnouncedHost(HOST),
  });
}

/** Returns the address at which a phone reaches a server that listens on `host`. */
export function getAnnouncedHost(host: string): string {
  if (host === 'localhost') return '127.0.0.1';
  if (host !== ALL_INTERFACES_HOST) return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}
