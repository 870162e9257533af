import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { type SecureContext, TLSSocket } from 'node:tls';
import { HOUR_MS, SECOND_MS } from '@all-one/protocol';
import type { SourceLimits } from '../access/source-limits';
import type { MessageListener } from '../sip/flow';
import { createStreamFlow } from './stream-flow';
import type { SocketAddress } from './udp-socket';

const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;
/** Longer than the intervals at which registrations and calls are refreshed. */
const IDLE_TIMEOUT_MS = HOUR_MS;

export interface StreamListenerOptions extends SocketAddress {
  announcedHost: string;
  /** Null listens for plain TCP. */
  secureContext: SecureContext | null;
  sourceLimits: SourceLimits;
  onMessage: MessageListener;
}

/** Accepts TCP or TLS connections. Returns a function that closes the listener and all of them. */
export async function startStreamListener(options: StreamListenerOptions): Promise<() => void> {
  const { address, port, announcedHost, secureContext, sourceLimits, onMessage } = options;
  const sockets = new Set<Socket>();

  function handleConnection(tcpSocket: Socket): void {
    if (!sourceLimits.admitConnection(tcpSocket)) return void tcpSocket.destroy();
    const socket = secureContext
      ? new TLSSocket(tcpSocket, { isServer: true, secureContext })
      : tcpSocket;
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy());
    createStreamFlow(socket, `${announcedHost}:${port}`, (data, flow) => {
      // Nothing is retransmitted on a connection, so closing it is the only way to signal a drop.
      if (sourceLimits.admitMessage(flow.remoteAddress)) onMessage(data, flow);
      else socket.destroy();
    });
  }

  const server = createServer(
    { noDelay: true, keepAlive: true, keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS },
    handleConnection,
  );
  await once(server.listen(port, address), 'listening');
  // A later error is a failure to accept one connection, which its client retries.
  server.on('error', () => undefined);
  return () => {
    server.close();
    for (const socket of sockets) socket.destroy();
  };
}
