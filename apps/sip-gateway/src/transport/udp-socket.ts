import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Flow } from '../sip/flow';

export interface SocketAddress {
  address: string;
  port: number;
}

export async function bindUdpSocket({ address, port }: SocketAddress): Promise<Socket> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(port, address), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }
  // A later error concerns one datagram, which SIP and RTP both treat as lost.
  return socket.on('error', () => undefined);
}

export function sendDatagram(socket: Socket, data: Buffer, { address, port }: SocketAddress): void {
  try {
    socket.send(data, port, address);
  } catch {
    // The socket is closed, or the datagram that is being answered came from port 0.
  }
}

export function createUdpFlow(socket: Socket, localHostPort: string, remote: SocketAddress): Flow {
  return {
    transport: 'UDP',
    remoteAddress: remote.address,
    remotePort: remote.port,
    localHostPort,
    sendData: (data) => sendDatagram(socket, data, remote),
  };
}
