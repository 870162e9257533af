import { once } from 'node:events';
import { bindUdpSocket } from '@all-one/sip-gateway/transport/udp-socket';
import getPort from 'get-port';

const MAX_ATTEMPTS = 10;

/** Returns a port that is free for both TCP and UDP: `preferredPort`, if it is. */
export async function findFreeSipPort(host = '127.0.0.1', preferredPort?: number): Promise<number> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount++) {
    // get-port does not return the same port twice in a row.
    const port = await getPort({ host, port: preferredPort });
    const socket = await bindUdpSocket({ address: host, port }).catch(() => null);
    if (!socket) continue;
    await once(socket.close(), 'close');
    return port;
  }
  throw new Error(`No port of host=${host} is free for both TCP and UDP`);
}
