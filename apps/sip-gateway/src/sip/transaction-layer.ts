import type { Clock } from '@all-one/common';
import { ClientTransaction, type InviteListeners } from './client-transaction';
import type { Flow } from './flow';
import { parseMessage, type SipMessage, type SipRequest, type SipResponse } from './message';
import { getTransactionKey, ServerTransaction } from './server-transaction';
import { getBranch } from './via';

function getClientKey(message: SipMessage): string {
  return `${message.headers.cseq.method} ${getBranch(message)}`;
}

/**
 * Matches messages to transactions (RFC 3261 section 17). The layer in the sip package is not used:
 * it has no size limit, and never frees a request that got only a provisional response.
 */
export class TransactionLayer {
  private readonly serverTransactions = new Map<string, ServerTransaction>();
  private readonly clientTransactions = new Map<string, ClientTransaction>();

  /** `onRequest` receives each new request other than ACK and CANCEL. */
  constructor(
    private readonly clock: Clock,
    private readonly onRequest: (transaction: ServerTransaction) => void,
  ) {}

  /** Drops a malformed message, which lacks what a response would have to repeat. */
  receiveMessage(data: Buffer, flow: Flow): void {
    const message = parseMessage(data);
    if (!message) return;
    if ('status' in message) {
      return this.clientTransactions.get(getClientKey(message))?.handleResponse(message);
    }
    if (message.method === 'ACK') return this.receiveAck(message);
    this.receiveRequest(new ServerTransaction(message, flow, this.clock, this.serverTransactions));
  }

  /** Resolves with the final response, or with null after a timeout. */
  sendRequest(
    request: SipRequest,
    flow: Flow,
    inviteListeners: InviteListeners = {},
  ): Promise<SipResponse | null> {
    const key = getClientKey(request);
    return new Promise((resolve) => {
      const transaction = new ClientTransaction(request, flow, this.clock, {
        ...inviteListeners,
        onFinalResponse: resolve,
        onEnd: () => this.clientTransactions.delete(key),
      });
      this.clientTransactions.set(key, transaction);
      transaction.start();
    });
  }

  stop(): void {
    for (const transaction of this.serverTransactions.values()) transaction.releaseState();
    for (const transaction of this.clientTransactions.values()) transaction.stop();
  }

  private receiveAck(ack: SipRequest): void {
    const invite = this.serverTransactions.get(getTransactionKey(ack, 'INVITE'));
    if (invite && invite.localParty.params.tag === ack.headers.to.params.tag) invite.handleAck(ack);
  }

  private receiveRequest(transaction: ServerTransaction): void {
    const { request, flow } = transaction;
    const isCancel = request.method === 'CANCEL';
    const key = getTransactionKey(request, isCancel ? 'INVITE' : request.method);
    const original = this.serverTransactions.get(key);
    const isMatch =
      original?.flow.remoteAddress === flow.remoteAddress &&
      getBranch(original.request) === getBranch(request);

    if (isCancel) {
      transaction.sendResponse(isMatch ? 200 : 481);
      if (isMatch) original.handleCancel();
      return;
    }
    if (isMatch) return original.sendLatestResponse();
    // The same request has also arrived by another path (section 8.2.2.2).
    if (original) return transaction.sendResponse(482);
    this.onRequest(transaction);
  }
}
