import { findFreePort } from '../../dev/find-free-port';

/** Returns the settings of a gateway on loopback that can run beside others. */
export async function createGatewayEnvironment(serverUrl: string, sipSecret: string) {
  return {
    SERVER_URL: serverUrl,
    SIP_SECRET: sipSecret,
    SIP_HOST: '127.0.0.1',
    SIP_PORT: String(await findFreePort()),
    // A wide range, so that gateways rarely choose the same port, and below that of findFreePort.
    SIP_RTP_MIN_PORT: '12000',
    SIP_RTP_MAX_PORT: '19999',
  };
}
