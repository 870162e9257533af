import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { bindUdpSocket } from '@all-one/sip-gateway/transport/udp-socket';
import getPort from 'get-port';

// Below the ephemeral ports. The system could give one of those to another socket before the
// caller's server has started, or while it restarts.
const MIN_PORT = 20_000;
const MAX_PORT = 32_767;
const MAX_ATTEMPTS = 10;

/** Returns a port that is free for both TCP and UDP: `preferredPort`, if it is. */
export async function findFreePort(
  host = '127.0.0.1',
  preferredPort = randomInt(MIN_PORT, MAX_PORT),
): Promise<number> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount++) {
    // get-port checks only TCP, and does not return the same port twice in a row.
    const port = await getPort({ host, port: preferredPort });
    const socket = await bindUdpSocket({ address: host, port }).catch(() => null);
    if (!socket) continue;
    await once(socket.close(), 'close');
    return port;
  }
  throw new Error(`No port of host=${host} is free for both TCP and UDP`);
}
