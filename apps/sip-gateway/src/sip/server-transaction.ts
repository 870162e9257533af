import { createHmac, randomBytes } from 'node:crypto';
import type { CancelTimer, Clock } from '@all-one/common';
import type { Flow } from './flow';
import {
  type MessageContent,
  type NameAddress,
  serializeMessage,
  type SipRequest,
} from './message';
import { startRetransmission, TRANSACTION_TIMEOUT_MS } from './retransmission';
import { isFinalStatus, isSuccessStatus, REASON_PHRASES, type SipStatus } from './status';
import { addSourceToVia, getBranch } from './via';

const MAX_RETAINED_TRANSACTIONS = 10_000;
const TAG_KEY = randomBytes(32);
const TAG_LENGTH = 24;

/** Omits the branch, so that the ACK of a 2xx response, which has its own, finds its INVITE. */
export function getTransactionKey({ headers }: SipRequest, method: string): string {
  return [method, headers.cseq.seq, headers.from.params.tag, headers['call-id']].join(' ');
}

/** Is the same for each copy of a request, and for its CANCEL. */
export function getRequestId(request: SipRequest): string {
  return getTransactionKey(request, '') + getBranch(request);
}

/** The tag cannot be guessed, and is the same for each copy of a request (RFC 3261 section 8.2.7). */
function addLocalTag(request: SipRequest): NameAddress {
  const { to } = request.headers;
  if (to.params.tag) return to;
  const tag = createHmac('sha256', TAG_KEY)
    .update(getRequestId(request))
    .digest('hex')
    .slice(0, TAG_LENGTH);
  return { ...to, params: { ...to.params, tag } };
}

/**
 * One received request and its responses. It is stateless until `retainState` is called, so that a
 * request without credentials costs no memory and gets only one response.
 */
export class ServerTransaction {
  /** The To header of the responses. */
  readonly localParty: NameAddress;
  hasFinalResponse = false;
  /** Called after a CANCEL has ended this INVITE with 487. */
  onCancel?: () => void;
  /** Called once, with the ACK of the final response, or with null if none arrives in time. */
  onAck?: (ack: SipRequest | null) => void;
  private latestResponse: Buffer | null = null;
  private isRetained = false;
  private cancelRetransmission?: CancelTimer;
  private cancelTimeout?: CancelTimer;

  constructor(
    readonly request: SipRequest,
    readonly flow: Flow,
    private readonly clock: Clock,
    private readonly retainedTransactions: Map<string, ServerTransaction>,
  ) {
    this.localParty = addLocalTag(request);
  }

  /** Makes retransmissions, ACK and CANCEL reach this transaction. Returns false at the limit. */
  retainState(): boolean {
    this.isRetained = this.retainedTransactions.size < MAX_RETAINED_TRANSACTIONS;
    if (this.isRetained) this.retainedTransactions.set(this.getKey(), this);
    return this.isRetained;
  }

  releaseState(): void {
    if (this.isRetained) this.retainedTransactions.delete(this.getKey());
    this.isRetained = false;
    this.cancelRetransmission?.();
    this.cancelTimeout?.();
  }

  /** Does nothing after a final response. */
  sendResponse(status: SipStatus, { headers, body = '' }: MessageContent = {}): void {
    if (this.hasFinalResponse) return;
    const { via, from, cseq, 'call-id': callId } = this.request.headers;
    this.latestResponse = serializeMessage({
      status,
      reason: REASON_PHRASES[status],
      headers: {
        via: addSourceToVia(via, this.flow),
        from,
        to: this.localParty,
        'call-id': callId,
        cseq,
        ...headers,
      },
      body,
    });
    this.sendLatestResponse();
    if (!isFinalStatus(status)) return;
    this.hasFinalResponse = true;
    this.onCancel = undefined;
    if (this.isRetained) this.startTimers(status);
  }

  sendLatestResponse(): void {
    if (this.latestResponse) this.flow.sendData(this.latestResponse);
  }

  handleAck(ack: SipRequest | null): void {
    const { onAck } = this;
    this.onAck = undefined;
    this.cancelRetransmission?.();
    onAck?.(ack);
  }

  handleCancel(): void {
    const { onCancel } = this;
    this.sendResponse(487);
    onCancel?.();
  }

  private getKey(): string {
    return getTransactionKey(this.request, this.request.method);
  }

  private startTimers(status: SipStatus): void {
    // A 2xx response is repeated on TCP too, because a later hop may be UDP (section 13.3.1.4).
    const canBeLost = this.flow.transport === 'UDP' || isSuccessStatus(status);
    if (this.request.method === 'INVITE' && canBeLost) {
      this.cancelRetransmission = startRetransmission(this.clock, () => this.sendLatestResponse());
    }
    this.cancelTimeout = this.clock.startTimer(TRANSACTION_TIMEOUT_MS, () => {
      this.releaseState();
      this.handleAck(null);
    });
  }
}
