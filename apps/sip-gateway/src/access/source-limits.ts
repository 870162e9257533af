import type { Socket } from 'node:net';
import type { Clock } from '@all-one/common';
import { SECOND_MS } from '@all-one/protocol';
import type { AddressList } from './address-list';
import { ConcurrencyLimit } from './concurrency-limit';
import { RateCounter } from './rate-counter';

const MAX_AUTHENTICATED_ADDRESSES = 10_000;
const MAX_AUTHENTICATED_CONNECTIONS = 2000;
const MAX_ANONYMOUS_CONNECTIONS = 500;
export const MAX_CONNECTIONS_PER_ADDRESS = 50;
/** All anonymous addresses together get the message rate of this many addresses. */
export const ANONYMOUS_RATE_FACTOR = 5;
export const ANONYMOUS_CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Bounds the messages and connections of each source address, before any parsing. An address is
 * anonymous until it has authenticated. Anonymous addresses share one quota, so that a flood
 * from many of them does not affect the others.
 */
export class SourceLimits {
  /** The most recently authenticated is last. */
  private readonly authenticatedAddresses = new Set<string>();
  private readonly authenticatedConnections = new ConcurrencyLimit(
    MAX_AUTHENTICATED_CONNECTIONS,
    MAX_CONNECTIONS_PER_ADDRESS,
  );
  private readonly anonymousConnections = new ConcurrencyLimit(
    MAX_ANONYMOUS_CONNECTIONS,
    MAX_CONNECTIONS_PER_ADDRESS,
  );
  private readonly messagesByAddress: RateCounter;
  private readonly anonymousMessages: RateCounter;

  constructor(
    private readonly clock: Clock,
    private readonly trustedProxies: AddressList,
    maxMessagesPerSecond: number,
  ) {
    const maxAnonymousCount = ANONYMOUS_RATE_FACTOR * maxMessagesPerSecond;
    this.messagesByAddress = new RateCounter(clock, maxMessagesPerSecond, SECOND_MS);
    this.anonymousMessages = new RateCounter(clock, maxAnonymousCount, SECOND_MS);
  }

  markAuthenticated(address: string): void {
    const addresses = this.authenticatedAddresses;
    addresses.delete(address);
    addresses.add(address);
    const [oldestAddress = address] = addresses;
    if (addresses.size > MAX_AUTHENTICATED_ADDRESSES) addresses.delete(oldestAddress);
  }

  admitMessage(address: string): boolean {
    // A proxy carries the traffic of many phones, and limits each of them itself.
    if (this.trustedProxies.hasAddress(address)) return true;
    if (this.messagesByAddress.isAtLimit(address)) return false;
    if (this.isAnonymous(address) && !this.anonymousMessages.countEvent()) return false;
    return this.messagesByAddress.countEvent(address);
  }

  /** Counts `socket` until it closes, and closes it if its address stays anonymous. */
  admitConnection(socket: Socket): boolean {
    const address = socket.remoteAddress;
    if (!address || !this.admitMessage(address)) return false;
    const connections = this.isAnonymous(address)
      ? this.anonymousConnections
      : this.authenticatedConnections;
    const releaseSlot = connections.acquireSlot(address);
    if (!releaseSlot) return false;

    const cancelTimeout = this.clock.startTimer(ANONYMOUS_CONNECTION_TIMEOUT_MS, () => {
      if (this.isAnonymous(address)) socket.destroy();
    });
    socket.once('close', () => {
      cancelTimeout();
      releaseSlot();
    });
    return true;
  }

  private isAnonymous(address: string): boolean {
    return !this.authenticatedAddresses.has(address);
  }
}
