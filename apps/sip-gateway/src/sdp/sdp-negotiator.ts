import { OPPOSITE_DIRECTIONS } from '@all-one/room-client';
import type { SocketAddress } from '../transport/udp-socket';
import { type Format, SUPPORTED_FORMATS } from './formats';
import { createDeclinedSection, LocalDescription } from './local-description';
import {
  type Direction,
  isOnHold,
  parseRemoteDescription,
  type RemoteAudio,
  type RemoteDescription,
} from './remote-description';

export interface NegotiatedAudio {
  remote: RemoteAudio;
  /** The formats of the gateway's latest SDP, any of which the phone may send. */
  localFormats: Format[];
}

export interface NegotiatorOptions {
  rtpAddress: SocketAddress;
  localKeyingMaterial: Buffer;
  /** Whether a first offer includes an SRTP key, which only TLS keeps secret. */
  shouldOfferEncryption: boolean;
  /** Called each time an offer has been answered. */
  onNegotiation(audio: NegotiatedAudio): void;
}

/** The offers and answers of one call (RFC 3264). An SDP that is refused changes nothing. */
export class SdpNegotiator {
  private readonly localDescription: LocalDescription;
  private localFormats = SUPPORTED_FORMATS;
  private remote: RemoteDescription | null = null;

  constructor(private readonly options: NegotiatorOptions) {
    this.localDescription = new LocalDescription(options.rtpAddress);
  }

  /** Returns the answer, or null if the offer is refused. */
  answerOffer(offerSdp: string): string | null {
    const remote = this.parseSdp(offerSdp);
    if (!remote) return null;
    const answerSdp = this.writeSdp(remote, OPPOSITE_DIRECTIONS[remote.audio.direction]);
    this.completeNegotiation(remote);
    return answerSdp;
  }

  /** For an INVITE without SDP. It offers both directions, which lets the phone end a hold. */
  createOffer(): string {
    if (this.remote) return this.writeSdp(this.remote, 'sendrecv');
    const { shouldOfferEncryption, localKeyingMaterial } = this.options;
    const section = this.localDescription.createAudioSection({
      protocol: 'RTP/AVP',
      formats: SUPPORTED_FORMATS,
      direction: 'sendrecv',
      isRtcpMultiplexed: false,
      crypto: shouldOfferEncryption ? { tag: 1, keyingMaterial: localKeyingMaterial } : undefined,
    });
    return this.localDescription.writeSdp([section]);
  }

  /** Returns the latest SDP unchanged, as the offer of a session refresh. */
  repeatLocalSdp(): string {
    return this.localDescription.writeSdp();
  }

  /** Returns false if the answer is missing or refused. */
  acceptAnswer(answerSdp: string | null): boolean {
    const remote = answerSdp === null ? null : this.parseSdp(answerSdp);
    if (remote) this.completeNegotiation(remote);
    return remote !== null;
  }

  isOnHold(): boolean {
    return this.remote !== null && isOnHold(this.remote.audio);
  }

  private parseSdp(sdp: string): RemoteDescription | null {
    const remote = parseRemoteDescription(sdp);
    if (typeof remote === 'string') return null;
    const removesEncryption = this.remote?.audio.crypto && !remote.audio.crypto;
    return removesEncryption ? null : remote;
  }

  private writeSdp(
    { sections, audioSection, audio }: RemoteDescription,
    direction: Direction,
  ): string {
    const { audioFormat, eventFormat, isRtcpMultiplexed, crypto } = audio;
    this.localFormats = eventFormat ? [audioFormat, eventFormat] : [audioFormat];
    const localSection = this.localDescription.createAudioSection({
      protocol: audioSection.protocol,
      formats: this.localFormats,
      direction,
      isRtcpMultiplexed,
      crypto: crypto && { tag: crypto.tag, keyingMaterial: this.options.localKeyingMaterial },
    });
    return this.localDescription.writeSdp(
      sections.map((section) =>
        section === audioSection ? localSection : createDeclinedSection(section),
      ),
    );
  }

  private completeNegotiation(remote: RemoteDescription): void {
    this.remote = remote;
    this.options.onNegotiation({ remote: remote.audio, localFormats: this.localFormats });
  }
}
