import type { CancelTimer } from '@all-one/common';
import type { AudioPacket } from '@all-one/node-media';
import { MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import type { CallAddresses } from '../access/call-addresses';
import type { AudioOutput } from '../audio/audio-relay';
import type { CodecName } from '../audio/codecs';
import type { GatewayClocks } from '../gateway-clocks';
import { isOnHold } from '../sdp/remote-description';
import type { NegotiatedAudio } from '../sdp/sdp-negotiator';
import type { MediaSockets } from './port-pool';
import { type ReceiverListeners, RtpReceiver } from './rtp-receiver';
import { RtpSender } from './rtp-sender';
import { RtpTransport } from './rtp-transport';

export const REPORT_INTERVAL_MS = 5 * SECOND_MS;
export const INACTIVITY_TIMEOUT_MS = MINUTE_MS;

export interface RtpSessionOptions extends ReceiverListeners {
  sockets: MediaSockets;
  addresses: CallAddresses;
  localKeyingMaterial: Buffer;
  /** Called when a phone that is not on hold has sent neither RTP nor RTCP for the timeout. */
  onInactivity(): void;
}

/** The audio between the gateway and the phone in one call. */
export class RtpSession implements AudioOutput {
  private readonly transport: RtpTransport;
  private readonly sender: RtpSender;
  private readonly receiver: RtpReceiver;
  private audio: NegotiatedAudio | null = null;
  private inactiveDurationMs = 0;
  private cancelReportTimer?: CancelTimer;

  constructor(
    private readonly clocks: GatewayClocks,
    private readonly options: RtpSessionOptions,
  ) {
    this.sender = new RtpSender(clocks.audio);
    this.receiver = new RtpReceiver(clocks.audio, options);
    this.transport = new RtpTransport({
      ...options,
      clock: clocks.audio,
      onRtp: (packet) => {
        this.inactiveDurationMs = 0;
        this.receiver.receiveRtp(packet, this.audio?.localFormats ?? []);
      },
      onRtcp: (packets) => {
        this.inactiveDurationMs = 0;
        this.receiver.receiveRtcp(packets);
      },
    });
  }

  /** Applies the result of an offer and answer. The first call starts the session. */
  applyNegotiation(audio: NegotiatedAudio): void {
    if (!this.audio) this.scheduleReport();
    this.audio = audio;
    this.transport.setRemoteAudio(audio.remote);
  }

  stop(): void {
    this.cancelReportTimer?.();
    this.receiver.stop();
  }

  getCodecName(): CodecName {
    // Nothing is sent before the first negotiation, and Opus needs no transcoding.
    return this.audio?.remote.audioFormat.name ?? 'OPUS';
  }

  sendPacket(packet: AudioPacket): void {
    const remote = this.audio?.remote;
    if (!remote?.direction.includes('recv')) return this.sender.skipPacket();
    this.transport.sendRtp(this.sender.createPacket(packet, remote.audioFormat));
  }

  private scheduleReport(): void {
    this.cancelReportTimer = this.clocks.signalling.startTimer(REPORT_INTERVAL_MS, () => {
      this.scheduleReport();
      this.transport.sendRtcp(this.sender.createReport(this.receiver.createReportBlocks()));
      this.checkActivity();
    });
  }

  private checkActivity(): void {
    if (!this.audio || isOnHold(this.audio.remote)) return;
    this.inactiveDurationMs += REPORT_INTERVAL_MS;
    if (this.inactiveDurationMs > INACTIVITY_TIMEOUT_MS) this.options.onInactivity();
  }
}
