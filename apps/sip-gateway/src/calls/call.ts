import type { CancelTimer } from '@all-one/common';
import {
  CALL_RING_TIMEOUT_MS,
  SECOND_MS,
  type SipSessionFailure,
  type SipSessionStatus,
} from '@all-one/protocol';
import type { CallAddresses } from '../access/call-addresses';
import { getAnnouncedIp } from '../config';
import type { GatewayContext } from '../gateway-context';
import { SdpNegotiator } from '../sdp/sdp-negotiator';
import type { ServerTransaction } from '../sip/server-transaction';
import type { SipStatus } from '../sip/status';
import { CallMedia, type CallMediaOptions } from './call-media';
import type { RegisteredCall } from './call-registry';
import { CallSignalling } from './call-signalling';
import { watchSession } from './watch-session';

/** The server ends an unanswered call earlier than this, unless it has become unreachable. */
export const MAX_RINGING_MS = CALL_RING_TIMEOUT_MS + 15 * SECOND_MS;

export interface CallOptions extends CallMediaOptions {
  invite: ServerTransaction;
}

/** One call. It keeps the phone, the room and the server's session in the same state. */
export class Call implements RegisteredCall {
  readonly addresses: CallAddresses;
  readonly completion: Promise<unknown>;
  private readonly media: CallMedia;
  private readonly signalling: CallSignalling;
  private readonly endController = new AbortController();
  private resolveCompletion?: (notifications: Promise<unknown>) => void;
  private isAccepted: boolean;
  private cancelRingTimeout?: CancelTimer;

  constructor(
    private readonly context: GatewayContext,
    private readonly options: CallOptions,
  ) {
    const { invite, session, sockets } = options;
    this.addresses = options.addresses;
    this.completion = new Promise((resolve) => (this.resolveCompletion = resolve));
    this.isAccepted = session.state === 'live';
    this.media = new CallMedia(context, options, {
      onRoomConnect: () => this.answerIfReady(),
      onFailure: (failure) => this.endCall(503, failure),
    });
    const negotiator = new SdpNegotiator({
      rtpAddress: {
        address: getAnnouncedIp(context.config),
        port: sockets.rtpSocket.address().port,
      },
      localKeyingMaterial: this.media.localKeyingMaterial,
      shouldOfferEncryption: invite.flow.transport === 'TLS',
      onNegotiation: (audio) => this.media.applyNegotiation(audio),
    });
    this.signalling = new CallSignalling(context, invite, negotiator, {
      onEnd: (failure) => this.endCall(487, failure),
      onKey: (key) => this.media.pushToTalkKey?.handleKey(key, 'info'),
    });
  }

  /** Joins the room at once: the server ends a session that does not join in time. */
  start(): void {
    if (!this.isAccepted) this.startRinging();
    this.media.room.start();
    void watchSession(this.context, this.options.session, this.endController.signal, (status) =>
      this.handleStatus(status),
    );
  }

  stop(): void {
    this.endCall(503, null);
  }

  handleRequest(transaction: ServerTransaction): void {
    this.signalling.handleRequest(transaction);
  }

  private startRinging(): void {
    const clock = this.context.clocks.signalling;
    this.cancelRingTimeout = clock.startTimer(MAX_RINGING_MS, () => this.endCall(503, null));
    this.signalling.sendRinging();
  }

  private handleStatus({ state, endReason }: SipSessionStatus): void {
    if (state === 'ended') return this.endCall(endReason === 'declined' ? 603 : 480, null);
    if (state !== 'live') return;
    this.isAccepted = true;
    this.cancelRingTimeout?.();
    this.answerIfReady();
  }

  private answerIfReady(): void {
    if (this.isAccepted && this.media.room.isConnected()) this.signalling.answerCall();
  }

  /** `status` is the response to the INVITE, if it has none yet. */
  private endCall(status: SipStatus, failure: SipSessionFailure): void {
    if (this.endController.signal.aborted) return;
    this.endController.abort();
    this.cancelRingTimeout?.();
    this.media.stop();
    this.resolveCompletion?.(
      Promise.all([this.signalling.endCall(status), this.endSession(failure)]),
    );
  }

  /** A failed request is not repeated, because leaving the room also ends the session. */
  private async endSession(failure: SipSessionFailure): Promise<void> {
    const { serverApi, logger } = this.context;
    const { sessionId } = this.options.session;
    logger.debug({ sessionId, failure }, 'Call ended');
    await serverApi
      .endSession(sessionId, failure)
      .catch((error: unknown) => logger.warn({ err: error, sessionId }, 'End request failed'));
  }
}
