import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** get-port checks only TCP, and a port that is free for TCP can be in use for UDP. */
export async function findFreeUdpPort(): Promise<number> {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}
