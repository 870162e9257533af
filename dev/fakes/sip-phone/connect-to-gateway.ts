import { once } from 'node:events';
import { connect as connectTcp } from 'node:net';
import { connect as connectTls } from 'node:tls';
import type { Flow, MessageListener, TransportName } from '@all-one/sip-gateway/sip/flow';
import { createStreamFlow } from '@all-one/sip-gateway/transport/stream-flow';
import {
  bindUdpSocket,
  createUdpFlow,
  type SocketAddress,
} from '@all-one/sip-gateway/transport/udp-socket';

export interface ConnectionOptions {
  gateway: SocketAddress;
  transport: TransportName;
  localAddress: string;
  /** The certificate that a TLS connection trusts, in PEM format. */
  trustedCertificate?: string;
}

export interface GatewayConnection {
  flow: Flow;
  close(): void;
}

export async function connectToGateway(
  { gateway, transport, localAddress, trustedCertificate }: ConnectionOptions,
  onMessage: MessageListener,
): Promise<GatewayConnection> {
  if (transport === 'UDP') {
    const socket = await bindUdpSocket({ address: localAddress, port: 0 });
    const flow = createUdpFlow(socket, `${localAddress}:${socket.address().port}`, gateway);
    socket.on('message', (data) => onMessage(data, flow));
    return { flow, close: () => socket.close() };
  }

  const options = { host: gateway.address, port: gateway.port, localAddress };
  const socket =
    transport === 'TLS' ? connectTls({ ...options, ca: trustedCertificate }) : connectTcp(options);
  await once(socket, transport === 'TLS' ? 'secureConnect' : 'connect');
  const flow = createStreamFlow(socket, `${localAddress}:${socket.localPort}`, onMessage);
  return { flow, close: () => socket.destroy() };
}
