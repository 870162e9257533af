import type { Direction } from '@all-one/sip-gateway/sdp/remote-description';
import { createAck, createDialogHeaders, type Dialog } from '@all-one/sip-gateway/sip/dialog';
import { SDP_CONTENT_TYPE } from '@all-one/sip-gateway/sip/find-sdp';
import type { MessageContent, SipRequest, SipResponse } from '@all-one/sip-gateway/sip/message';
import type { ServerTransaction } from '@all-one/sip-gateway/sip/server-transaction';
import type { FakePhoneAudio } from './fake-phone-audio';
import type { FakeUserAgent } from './fake-user-agent';

export type FakeCallState = 'dialling' | 'ringing' | 'connected' | 'rejected' | 'ended';

export function createSdpContent(sdp: string, headers?: MessageContent['headers']): MessageContent {
  return { headers: { 'content-type': sdp ? SDP_CONTENT_TYPE : undefined, ...headers }, body: sdp };
}

/** One outgoing call of a fake phone. */
export class FakeSipCall {
  state: FakeCallState = 'dialling';
  /** The final response to the first INVITE. */
  response: SipResponse | null = null;
  readonly receivedRequests: SipRequest[] = [];
  /** The latest INVITE that was sent. */
  invite?: SipRequest;
  private invitePromise = Promise.resolve();

  constructor(
    private readonly userAgent: FakeUserAgent,
    readonly dialog: Dialog,
    readonly audio: FakePhoneAudio,
  ) {}

  start(content: MessageContent): void {
    this.invitePromise = this.sendInvite(content).then((response) => {
      this.response = response;
      if (response?.status !== 200) this.stop('rejected');
      else if (this.isActive()) this.state = 'connected';
    });
  }

  /** Ends the call on this side only. */
  stop(state: 'rejected' | 'ended' = 'ended'): void {
    if (!this.isActive()) return;
    this.state = state;
    this.audio.socket.close();
  }

  isActive(): boolean {
    return this.state !== 'rejected' && this.state !== 'ended';
  }

  /** An INVITE without a body asks the gateway for an offer, which the ACK answers. */
  sendInvite(content: MessageContent): Promise<SipResponse | null> {
    return this.userAgent.sendAuthenticatedRequest(this.dialog, 'INVITE', content, {
      onSend: (invite) => (this.invite = invite),
      onProvisionalResponse: ({ status }) => {
        if (status === 180 && this.state === 'dialling') this.state = 'ringing';
      },
      createAck: (response) => {
        const { to, contact } = response.headers;
        this.dialog.remoteParty = to;
        this.dialog.remoteTarget = contact?.[0]?.uri ?? this.dialog.remoteTarget;
        if (this.isActive()) this.audio.acceptSdp(response.body);
        const answerSdp = content.body ? '' : this.audio.createSdp();
        return createAck(this.dialog, response, createSdpContent(answerSdp));
      },
    });
  }

  /** `sendonly` puts the call on hold, and `sendrecv` resumes it. */
  setDirection(direction: Direction): Promise<SipResponse | null> {
    return this.sendInvite(createSdpContent(this.audio.createSdp(direction)));
  }

  sendRequest(method: string, content?: MessageContent): Promise<SipResponse | null> {
    return this.userAgent.sendAuthenticatedRequest(this.dialog, method, content);
  }

  sendCancel(): Promise<SipResponse | null> {
    if (!this.invite) throw new Error('The call has not been started');
    const { uri, headers } = this.invite;
    const cseq = { ...headers.cseq, method: 'CANCEL' };
    const request = { method: 'CANCEL', uri, headers: { ...headers, cseq }, body: '' };
    return this.userAgent.sendRequest(request);
  }

  async hangUp(): Promise<void> {
    // A CANCEL finds nothing to cancel if its INVITE has meanwhile been challenged.
    if (this.state === 'dialling') await this.sendCancel();
    if (this.isActive() && !this.response) await this.sendCancel();
    await this.invitePromise;
    if (this.state !== 'connected') return;
    this.stop();
    await this.sendRequest('BYE');
  }

  handleRequest(transaction: ServerTransaction): void {
    const { request } = transaction;
    this.receivedRequests.push(request);
    const answerSdp = request.body ? this.audio.createSdp() : '';
    transaction.retainState();
    transaction.sendResponse(200, createSdpContent(answerSdp, createDialogHeaders(transaction)));
    if (request.method === 'BYE') this.stop();
  }
}
