import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { Flow, MessageListener } from '../sip/flow';
import { StreamFramer } from './stream-framer';

/** A peer that leaves this much unread is disconnected. */
const MAX_UNSENT_BYTES = 64 * 1024;
const PONG = Buffer.from('\r\n');

/** Exchanges SIP messages over a TCP or TLS connection. */
export function createStreamFlow(
  socket: Socket,
  localHostPort: string,
  onMessage: MessageListener,
): Flow {
  const flow: Flow = {
    transport: socket instanceof TLSSocket ? 'TLS' : 'TCP',
    remoteAddress: socket.remoteAddress ?? '',
    remotePort: socket.remotePort ?? 0,
    localHostPort,
    sendData(data) {
      if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
      if (socket.writable) socket.write(data);
    },
  };
  const framer = new StreamFramer({
    onMessage: (data) => onMessage(data, flow),
    onPing: () => flow.sendData(PONG),
  });
  socket.on('data', (data) => {
    if (!framer.addData(data)) socket.destroy();
  });
  socket.on('error', () => socket.destroy());
  return flow;
}
