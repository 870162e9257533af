import type { MessageContent, SipResponse } from '@all-one/sip-gateway/sip/message';
import type { ServerTransaction } from '@all-one/sip-gateway/sip/server-transaction';
import { bindUdpSocket } from '@all-one/sip-gateway/transport/udp-socket';
import { type AudioOptions, FakePhoneAudio } from './fake-phone-audio';
import { createSdpContent, FakeSipCall } from './fake-sip-call';
import { FakeUserAgent, type UserAgentOptions } from './fake-user-agent';

const DEFAULT_OPTIONS = {
  transport: 'UDP',
  localAddress: '127.0.0.1',
  displayName: 'Reception',
} as const;

export type FakeSipPhoneOptions = Partial<UserAgentOptions> &
  Pick<UserAgentOptions, 'gateway' | 'sipUsername' | 'password'>;

export interface DialOptions extends Partial<AudioOptions>, Pick<MessageContent, 'headers'> {
  /** Returns the INVITE's body in place of `offerSdp`. An empty body makes a late offer. */
  createBody?(offerSdp: string): string;
}

/** A desk phone without hardware: real SIP and RTP, with a tone in place of a handset. */
export class FakeSipPhone {
  readonly userAgent: FakeUserAgent;
  private calls: FakeSipCall[] = [];

  constructor(private readonly options: UserAgentOptions) {
    this.userAgent = new FakeUserAgent(options, (transaction) => this.handleRequest(transaction));
  }

  /** Sends a request outside any call, such as REGISTER or OPTIONS. */
  sendRequest(method: string, content?: MessageContent): Promise<SipResponse | null> {
    return this.userAgent.sendAuthenticatedRequest(this.userAgent.createDialog(), method, content);
  }

  /** Resolves once the INVITE has been sent. */
  async dialNumber(dialledNumber: string, options: DialOptions = {}): Promise<FakeSipCall> {
    const socket = await bindUdpSocket({ address: this.options.localAddress, port: 0 });
    const audio = new FakePhoneAudio(socket, this.options.gateway.address, {
      codecName: 'PCMU',
      ...options,
    });
    const call = new FakeSipCall(this.userAgent, this.userAgent.createDialog(dialledNumber), audio);
    this.calls = [...this.calls.filter((item) => item.isActive()), call];
    const offerSdp = audio.createSdp();
    call.start(createSdpContent(options.createBody?.(offerSdp) ?? offerSdp, options.headers));
    return call;
  }

  /** Closes the sockets without hanging up, as a loss of power does. */
  stop(): void {
    for (const call of this.calls) call.stop();
    this.userAgent.stop();
  }

  private handleRequest(transaction: ServerTransaction): void {
    const callId = transaction.request.headers['call-id'];
    const call = this.calls.find(({ dialog }) => dialog.callId === callId);
    if (call?.isActive()) call.handleRequest(transaction);
    else transaction.sendResponse(481);
  }
}

export async function startFakeSipPhone(options: FakeSipPhoneOptions): Promise<FakeSipPhone> {
  const phone = new FakeSipPhone({ ...DEFAULT_OPTIONS, ...options });
  await phone.userAgent.start();
  return phone;
}
