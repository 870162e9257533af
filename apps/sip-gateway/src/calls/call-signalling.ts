import type { SipSessionFailure } from '@all-one/protocol';
import type { GatewayContext } from '../gateway-context';
import { findInfoKey } from '../rtp/dtmf';
import type { SdpNegotiator } from '../sdp/sdp-negotiator';
import { CAPABILITY_HEADERS } from '../sip/capabilities';
import {
  createAck,
  createCalleeDialog,
  createDialogHeaders,
  createRequest,
  type Dialog,
} from '../sip/dialog';
import { findSdp, SDP_CONTENT_TYPE } from '../sip/find-sdp';
import { parseTokenList } from '../sip/header-values';
import type { MessageContent, SipMessage, SipResponse } from '../sip/message';
import type { ServerTransaction } from '../sip/server-transaction';
import { isSuccessStatus, type SipStatus } from '../sip/status';
import { SessionTimer } from './session-timer';

/** The responses that mean that the phone no longer has the call (RFC 3261 section 12.2.1.2). */
const LOST_DIALOG_STATUSES = [408, 481];

export interface SignallingListeners {
  /** The phone has hung up, if `failure` is null, or has stopped following the protocol. */
  onEnd(failure: SipSessionFailure): void;
  onKey(key: string): void;
}

/** The SIP side of one call, from its INVITE to its BYE. */
export class CallSignalling {
  private readonly dialog: Dialog;
  private readonly sessionTimer: SessionTimer;
  private state: 'early' | 'confirmed' | 'terminated' = 'early';
  private remoteSequenceNumber: number;
  private hasUnansweredOffer = false;
  /** Resolves when the first 200 response has been acknowledged, or has timed out. */
  private acknowledgement = Promise.resolve();

  constructor(
    private readonly context: GatewayContext,
    private readonly invite: ServerTransaction,
    private readonly negotiator: SdpNegotiator,
    private readonly listeners: SignallingListeners,
  ) {
    this.dialog = createCalleeDialog(invite);
    this.remoteSequenceNumber = invite.request.headers.cseq.seq;
    this.sessionTimer = new SessionTimer(context.clocks.signalling, {
      onRefreshDue: () => void this.refreshSession(),
      onExpiry: () => listeners.onEnd('no_ack'),
    });
    invite.onCancel = () => listeners.onEnd(null);
  }

  sendRinging(): void {
    this.invite.sendResponse(180, { headers: createDialogHeaders(this.invite) });
  }

  /** Does nothing if the INVITE already has its final response. */
  answerCall(): void {
    if (this.invite.hasFinalResponse) return;
    this.state = 'confirmed';
    this.acknowledgement = new Promise((resolve) => this.acceptSession(this.invite, resolve));
  }

  /** Refuses the call with `status`, or sends BYE if it has been answered. */
  async endCall(status: SipStatus): Promise<void> {
    const wasConfirmed = this.state === 'confirmed';
    this.state = 'terminated';
    this.sessionTimer.stop();
    if (!wasConfirmed) return this.invite.sendResponse(status);
    // A BYE must not arrive before the 200 response (RFC 3261 section 15).
    await this.acknowledgement;
    await this.sendRequest('BYE');
  }

  handleRequest(transaction: ServerTransaction): void {
    const { request, flow } = transaction;
    if (this.state === 'terminated') return transaction.sendResponse(481);
    if (request.headers.cseq.seq <= this.remoteSequenceNumber) return transaction.sendResponse(500);
    if (!transaction.retainState() && request.method !== 'BYE') {
      return transaction.sendResponse(503);
    }
    this.remoteSequenceNumber = request.headers.cseq.seq;
    // The phone may have opened a new connection, or its NAT a new port.
    this.dialog.flow = flow;

    if (['INVITE', 'UPDATE'].includes(request.method)) return this.updateSession(transaction);
    transaction.sendResponse(200);
    const key = findInfoKey(request);
    if (key) this.listeners.onKey(key);
    if (request.method === 'BYE') {
      this.state = 'terminated';
      this.listeners.onEnd(null);
    }
  }

  private updateSession(transaction: ServerTransaction): void {
    const { request } = transaction;
    const startsNegotiation = request.method === 'INVITE' || findSdp(request) !== null;
    const isNegotiating = this.state === 'early' || this.hasUnansweredOffer;
    if (startsNegotiation && isNegotiating) return transaction.sendResponse(491);
    this.acceptSession(transaction);
  }

  /** Responds to an INVITE or UPDATE. An INVITE without an offer gets one, and its ACK answers. */
  private acceptSession(transaction: ServerTransaction, onAcknowledgement?: () => void): void {
    const { request } = transaction;
    const offerSdp = findSdp(request);
    const answerSdp = offerSdp === null ? '' : this.negotiator.answerOffer(offerSdp);
    if (answerSdp === null) return transaction.sendResponse(488);
    const isLateOffer = request.method === 'INVITE' && offerSdp === null;
    const body = isLateOffer ? this.negotiator.createOffer() : answerSdp;

    this.hasUnansweredOffer ||= isLateOffer;
    this.dialog.remoteTarget = request.headers.contact?.[0]?.uri ?? this.dialog.remoteTarget;
    if (request.method === 'INVITE') {
      transaction.onAck = (ack) => {
        onAcknowledgement?.();
        if (!ack) this.listeners.onEnd('no_ack');
        else if (isLateOffer) this.acceptAnswer(ack);
      };
    }
    transaction.sendResponse(200, {
      headers: {
        ...createDialogHeaders(transaction),
        ...CAPABILITY_HEADERS,
        ...this.sessionTimer.acceptRefresh(request),
        'content-type': body ? SDP_CONTENT_TYPE : undefined,
      },
      body,
    });
  }

  private acceptAnswer(message: SipMessage): void {
    this.hasUnansweredOffer = false;
    if (this.state === 'terminated') return;
    if (!this.negotiator.acceptAnswer(findSdp(message))) this.listeners.onEnd('no_audio');
  }

  private async refreshSession(): Promise<void> {
    const headers = this.sessionTimer.createRefreshHeaders();
    const response = parseTokenList(this.invite.request.headers.allow).includes('update')
      ? await this.sendRequest('UPDATE', { headers })
      : await this.sendUnchangedOffer(headers);
    if (this.state === 'terminated') return;
    // No response may only mean that an idle connection or NAT mapping has closed. Except on hold,
    // the audio shows whether the phone is still there.
    const isLost = response
      ? LOST_DIALOG_STATUSES.includes(response.status)
      : this.negotiator.isOnHold();
    if (isLost) this.listeners.onEnd('no_ack');
    else this.sessionTimer.scheduleRefresh();
  }

  private async sendUnchangedOffer(
    headers: MessageContent['headers'],
  ): Promise<SipResponse | null> {
    this.hasUnansweredOffer = true;
    const response = await this.sendRequest('INVITE', {
      headers: { ...headers, 'content-type': SDP_CONTENT_TYPE },
      body: this.negotiator.repeatLocalSdp(),
    });
    this.hasUnansweredOffer = false;
    if (response && isSuccessStatus(response.status)) this.acceptAnswer(response);
    return response;
  }

  private sendRequest(method: string, content?: MessageContent): Promise<SipResponse | null> {
    const request = createRequest(this.dialog, method, content);
    return this.context.transactions.sendRequest(request, this.dialog.flow, {
      createAck: (response) => createAck(this.dialog, response),
    });
  }
}
