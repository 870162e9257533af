import { isIPv4 } from 'node:net';
import { parseEnvironment } from '@all-one/node-service';
import type { Config } from '@all-one/server/config';
import { type Config as SipConfig, environmentSchema } from '@all-one/sip-gateway/config';
import { getAnnouncedHost } from './development-config';
import { findFreePort } from './find-free-port';

const SIP_PORT = 5060;

/** Listens where the server does. The server takes `SIP_SECRET` and `SIP_DOMAIN` from the result. */
export async function createDevelopmentSipConfig({ HOST, SECRET_KEY }: Config): Promise<SipConfig> {
  const host = isIPv4(HOST) ? HOST : '127.0.0.1';
  const port = process.env.SIP_PORT ?? String(await findFreePort(host, SIP_PORT));
  return parseEnvironment(environmentSchema, {
    SIP_SECRET: SECRET_KEY,
    SIP_HOST: host,
    SIP_ANNOUNCED_IP: getAnnouncedHost(host),
    SIP_PORT: port,
    SIP_DOMAIN: `${getAnnouncedHost(host)}:${port}`,
    ...process.env,
  });
}
