import type { NameAddress } from './message';

export type TransportName = 'UDP' | 'TCP' | 'TLS';

/**
 * The path that a message arrived on. Responses and later requests take the same path, whatever
 * Via and Contact say: that works through NAT, and no message can name another destination.
 */
export interface Flow {
  transport: TransportName;
  remoteAddress: string;
  remotePort: number;
  /** The `host:port` at which the remote side reaches this one. */
  localHostPort: string;
  sendData(data: Buffer): void;
}

export type MessageListener = (data: Buffer, flow: Flow) => void;

export function createContact({ localHostPort, transport }: Flow, scheme = 'sip'): NameAddress {
  return { uri: `${scheme}:${localHostPort};transport=${transport.toLowerCase()}`, params: {} };
}
