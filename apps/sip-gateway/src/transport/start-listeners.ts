import { readFileSync } from 'node:fs';
import { createSecureContext, type SecureContext } from 'node:tls';
import { StartupError } from '@all-one/node-service';
import type { SourceLimits } from '../access/source-limits';
import { type Config, getAnnouncedIp } from '../config';
import type { MessageListener } from '../sip/flow';
import { startStreamListener } from './stream-listener';
import { bindUdpSocket, createUdpFlow } from './udp-socket';

function loadSecureContext(config: Config): SecureContext | null {
  if (!config.SIP_TLS_CERTIFICATE_PATH || !config.SIP_TLS_KEY_PATH) return null;
  try {
    return createSecureContext({
      cert: readFileSync(config.SIP_TLS_CERTIFICATE_PATH),
      key: readFileSync(config.SIP_TLS_KEY_PATH),
    });
  } catch (error) {
    throw new StartupError(
      `Cannot load SIP_TLS_CERTIFICATE_PATH and SIP_TLS_KEY_PATH as PEM files (${String(error)}).`,
    );
  }
}

/** Listens for SIP on UDP, TCP and, with a certificate, TLS. Returns a function that stops. */
export async function startListeners(
  config: Config,
  sourceLimits: SourceLimits,
  onMessage: MessageListener,
): Promise<() => void> {
  const { SIP_HOST: address, SIP_PORT: port } = config;
  const announcedHost = getAnnouncedIp(config);
  const secureContext = loadSecureContext(config);
  const stopFunctions: (() => void)[] = [];
  const stopListeners = (): void => stopFunctions.forEach((stopListener) => stopListener());

  try {
    const udpSocket = await bindUdpSocket({ address, port });
    stopFunctions.push(() => udpSocket.close());
    udpSocket.on('message', (data, source) => {
      if (!sourceLimits.admitMessage(source.address)) return;
      onMessage(data, createUdpFlow(udpSocket, `${announcedHost}:${port}`, source));
    });

    const options = { address, port, announcedHost, secureContext: null, sourceLimits, onMessage };
    stopFunctions.push(await startStreamListener(options));
    if (secureContext) {
      const tlsOptions = {
        port: config.SIP_TLS_PORT,
        // A phone checks the certificate against the host in Contact.
        announcedHost: config.SIP_DOMAIN?.split(':')[0] ?? announcedHost,
        secureContext,
      };
      stopFunctions.push(await startStreamListener({ ...options, ...tlsOptions }));
    }
    return stopListeners;
  } catch (error) {
    stopListeners();
    throw new StartupError(
      `Cannot listen for SIP (${String(error)}). Set SIP_HOST, SIP_PORT or SIP_TLS_PORT.`,
    );
  }
}
