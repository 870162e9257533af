import {
  type AudioPacket,
  PacketRewriter,
  parseOpusPacket,
  type RtpStream,
  serializeRtpPacket,
} from '@all-one/node-media';
import {
  Audio,
  type PeerConnection,
  RtcpReceivingSession,
  RtcpSrReporter,
  RtpPacketizationConfig,
  type Track,
} from 'node-datachannel';
import { RTP_EXTENSION_URI } from 'werift-rtp';
import { type Offer, OPUS_CLOCK_RATE_HZ } from './offer';

const OPUS_FORMAT_PARAMETERS = 'minptime=10;useinbandfec=1';
const DTX_PARAMETER = ';usedtx=1';

export interface AudioTrackOptions {
  offer: Offer;
  mid: string;
  ssrc: number;
  /** Asks the client for discontinuous transmission: a few packets a second during silence. */
  shouldUseDtx: boolean;
  /** Given only for the track that carries the client's microphone. */
  onPacket: ((packet: AudioPacket) => void) | null;
}

/** One audio section of a peer connection. */
export class AudioTrack {
  private readonly track: Track;
  private readonly stream: RtpStream;
  private readonly rewriter = new PacketRewriter();

  constructor(connection: PeerConnection, options: AudioTrackOptions) {
    const { offer, mid, ssrc, shouldUseDtx, onPacket } = options;
    this.stream = { payloadType: offer.opusPayloadType, ssrc };
    const name = `audio-${ssrc}`;
    const media = new Audio(mid, onPacket ? 'SendRecv' : 'SendOnly');
    media.addOpusCodec(
      offer.opusPayloadType,
      OPUS_FORMAT_PARAMETERS + (shouldUseDtx ? DTX_PARAMETER : ''),
    );
    media.addSSRC(ssrc, name, name, name);
    if (offer.audioLevelExtensionId !== undefined) {
      media.parseSdpLine(
        `a=extmap:${offer.audioLevelExtensionId} ${RTP_EXTENSION_URI.audioLevelIndication}`,
      );
    }
    this.track = connection.addTrack(media);

    // Without RTCP reports the client never learns of packet loss, and leaves Opus FEC off.
    const reporter = new RtcpSrReporter(
      new RtpPacketizationConfig(ssrc, name, offer.opusPayloadType, OPUS_CLOCK_RATE_HZ),
    );
    if (onPacket) reporter.addToChain(new RtcpReceivingSession());
    this.track.setMediaHandler(reporter);

    // node-datachannel unregisters a track only after this callback. The reference to `this` keeps
    // the track from being garbage-collected earlier, which would leave a dangling pointer.
    this.track.onClosed(() => this.close());
    this.track.onMessage((data) => {
      const packet = onPacket && parseOpusPacket(data, offer);
      if (packet) onPacket(packet);
    });
  }

  /** `sourceKey` identifies one uninterrupted run of packets from one sender. */
  sendPacket(sourceKey: object, packet: AudioPacket): void {
    const rewritten = this.rewriter.rewritePacket(sourceKey, packet, performance.now());
    if (!rewritten) return;
    try {
      this.track.sendMessageBinary(serializeRtpPacket(rewritten, this.stream));
    } catch {
      // A native thread has closed the track. The connection's state change follows.
    }
  }

  onOpen(callback: () => void): void {
    this.track.onOpen(callback);
  }

  close(): void {
    this.track.close();
  }
}
