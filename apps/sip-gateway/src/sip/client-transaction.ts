import type { CancelTimer, Clock } from '@all-one/common';
import { MINUTE_MS } from '@all-one/protocol';
import type { Flow } from './flow';
import { serializeMessage, type SipRequest, type SipResponse } from './message';
import { startRetransmission, TRANSACTION_TIMEOUT_MS } from './retransmission';
import { isFinalStatus, isSuccessStatus } from './status';

/** How long an INVITE waits after a provisional response: Timer C of RFC 3261. */
const PROCEEDING_TIMEOUT_MS = 3 * MINUTE_MS;

export interface InviteListeners {
  onProvisionalResponse?(response: SipResponse): void;
  /** Returns the ACK of a 2xx response, which belongs to the dialog. */
  createAck?(response: SipResponse): SipRequest;
}

export interface ClientTransactionListeners extends InviteListeners {
  /** Called once, with null if no final response arrives in time. */
  onFinalResponse(response: SipResponse | null): void;
  onEnd(): void;
}

/** RFC 3261 section 17.1.1.3. */
function createFailureAck({ uri, headers }: SipRequest, response: SipResponse): SipRequest {
  const { via, from, route, cseq } = headers;
  return {
    method: 'ACK',
    uri,
    headers: {
      via,
      from,
      to: response.headers.to,
      'call-id': headers['call-id'],
      cseq: { ...cseq, method: 'ACK' },
      'max-forwards': headers['max-forwards'],
      route,
    },
    body: '',
  };
}

/** One sent request, which is repeated over UDP until it is answered. */
export class ClientTransaction {
  private hasFinalResponse = false;
  private ack: Buffer | null = null;
  private cancelRetransmission?: CancelTimer;
  private cancelTimeout?: CancelTimer;

  constructor(
    private readonly request: SipRequest,
    private readonly flow: Flow,
    private readonly clock: Clock,
    private readonly listeners: ClientTransactionListeners,
  ) {}

  start(): void {
    const data = serializeMessage(this.request);
    if (this.flow.transport === 'UDP') {
      this.cancelRetransmission = startRetransmission(this.clock, () => this.flow.sendData(data));
    }
    this.restartTimeout(TRANSACTION_TIMEOUT_MS);
    this.flow.sendData(data);
  }

  stop(): void {
    this.cancelRetransmission?.();
    this.cancelTimeout?.();
    if (!this.hasFinalResponse) this.listeners.onFinalResponse(null);
    this.listeners.onEnd();
  }

  handleResponse(response: SipResponse): void {
    if (this.request.method === 'INVITE') return this.handleInviteResponse(response);
    if (!isFinalStatus(response.status)) return;
    this.reportFinalResponse(response);
    this.stop();
  }

  private handleInviteResponse(response: SipResponse): void {
    // The remote side repeats its final response until the ACK arrives.
    if (this.hasFinalResponse) return this.sendAck();
    this.cancelRetransmission?.();
    if (!isFinalStatus(response.status)) {
      this.restartTimeout(PROCEEDING_TIMEOUT_MS);
      return this.listeners.onProvisionalResponse?.(response);
    }

    const ack = isSuccessStatus(response.status)
      ? this.listeners.createAck?.(response)
      : createFailureAck(this.request, response);
    this.ack = ack ? serializeMessage(ack) : null;
    this.sendAck();
    this.restartTimeout(TRANSACTION_TIMEOUT_MS);
    this.reportFinalResponse(response);
  }

  private sendAck(): void {
    if (this.ack) this.flow.sendData(this.ack);
  }

  private reportFinalResponse(response: SipResponse): void {
    this.hasFinalResponse = true;
    this.listeners.onFinalResponse(response);
  }

  private restartTimeout(timeoutMs: number): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.clock.startTimer(timeoutMs, () => this.stop());
  }
}
