import type { Socket } from 'node:dgram';
import type { Clock } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import type { CallAddresses } from '../access/call-addresses';
import { sendDatagram, type SocketAddress } from '../transport/udp-socket';

/** A NAT may give the phone another port, which is accepted once the old one has been idle. */
export const RELATCH_DELAY_MS = SECOND_MS;

function isSameAddress(first: SocketAddress, second: SocketAddress | null): boolean {
  return first.address === second?.address && first.port === second.port;
}

/**
 * Sends to where the phone's packets come from (symmetric RTP, RFC 4961), because the address in
 * the SDP of a phone behind NAT is unreachable. Sources and destinations must be allowed.
 */
export class LatchedSocket {
  private signalledAddress: SocketAddress | null = null;
  private initialDestination: SocketAddress | null = null;
  private latchedAddress: SocketAddress | null = null;
  private latestPacketTimeMs = 0;

  constructor(
    private readonly socket: Socket,
    private readonly addresses: CallAddresses,
    private readonly clock: Clock,
  ) {}

  /** Sets the address from a new SDP, and releases the latch. */
  resetAddress(signalledAddress: SocketAddress): void {
    const { allowed, verified } = this.addresses;
    this.signalledAddress = allowed.hasAddress(signalledAddress.address) ? signalledAddress : null;
    this.initialDestination = verified.hasAddress(signalledAddress.address)
      ? signalledAddress
      : null;
    this.latchedAddress = null;
  }

  isAcceptedSource(source: SocketAddress): boolean {
    const { latchedAddress, signalledAddress } = this;
    if (isSameAddress(source, latchedAddress) || isSameAddress(source, signalledAddress)) {
      return true;
    }
    if (!latchedAddress) return this.addresses.allowed.hasAddress(source.address);
    const idleMs = this.clock.getMonotonicTime() - this.latestPacketTimeMs;
    return source.address === latchedAddress.address && idleMs >= RELATCH_DELAY_MS;
  }

  /** Called for each valid packet from an accepted source. */
  latchSource(source: SocketAddress): void {
    this.latchedAddress = source;
    this.latestPacketTimeMs = this.clock.getMonotonicTime();
  }

  sendData(data: Buffer): void {
    const destination = this.latchedAddress ?? this.initialDestination;
    if (destination) sendDatagram(this.socket, data, destination);
  }
}
