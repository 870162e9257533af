import type { Clock } from '@all-one/common';
import { type AuthenticatedSipEndpoint, MINUTE_MS } from '@all-one/protocol';
import type { ServerApi } from '../server-api';
import { getRequestId, type ServerTransaction } from '../sip/server-transaction';
import { findDigest, formatChallenge } from './digest';
import { NonceStore } from './nonce-store';
import { RateCounter } from './rate-counter';

/** Far above the retry rate of a misconfigured phone, which may share its address with others. */
export const MAX_REFUSALS_PER_MINUTE = 60;

/** Challenges requests and checks their nonces. The server checks the address and the digest. */
export class Authenticator {
  private readonly nonces: NonceStore;
  private readonly refusalsByAddress: RateCounter;

  constructor(
    clock: Clock,
    private readonly serverApi: ServerApi,
  ) {
    this.nonces = new NonceStore(clock);
    this.refusalsByAddress = new RateCounter(clock, MAX_REFUSALS_PER_MINUTE, MINUTE_MS);
  }

  /** Returns null after it has challenged or refused the request. */
  async authenticateRequest(
    transaction: ServerTransaction,
    sourceAddress: string,
  ): Promise<AuthenticatedSipEndpoint | null> {
    const digest = findDigest(transaction.request);
    const nonceCount = digest?.qop?.nonceCount ?? '0';
    if (!digest || !this.nonces.consumeNonce(digest.nonce, nonceCount, sourceAddress)) {
      const nonce = this.nonces.issueNonce(sourceAddress, getRequestId(transaction.request));
      const challenge = formatChallenge(nonce, digest !== null);
      transaction.sendResponse(401, { headers: { 'www-authenticate': challenge } });
      return null;
    }
    if (this.refusalsByAddress.isAtLimit(sourceAddress) || !transaction.retainState()) {
      transaction.sendResponse(503);
      return null;
    }

    if (digest.method === 'INVITE') transaction.sendResponse(100);
    const endpoint = await this.serverApi.authenticateEndpoint({ sourceAddress, digest });
    if (!endpoint) {
      this.refusalsByAddress.countEvent(sourceAddress);
      transaction.sendResponse(403);
    }
    return endpoint;
  }
}
