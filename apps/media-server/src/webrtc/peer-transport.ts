import { randomInt } from 'node:crypto';
import type { AudioPacket } from '@all-one/node-media';
import { PeerConnection } from 'node-datachannel';
import type { Config } from '../config';
import type { OverloadDetector } from '../overload-detector';
import { announceAddress } from './announce-address';
import { AudioTrack } from './audio-track';
import { type Offer, serializeOffer } from './offer';

const FINAL_STATES = ['disconnected', 'failed', 'closed'];

export interface TransportListeners {
  onConnect: () => void;
  onPacket: (packet: AudioPacket) => void;
  onDisconnect: () => void;
}

/** One client's WebRTC connection. All connections share one UDP port. */
export class PeerTransport {
  private readonly connection: PeerConnection;
  private readonly tracks: AudioTrack[] = [];

  constructor(
    private readonly config: Config,
    private readonly overloadDetector: OverloadDetector,
    private readonly listeners: TransportListeners,
  ) {
    this.connection = new PeerConnection('participant', {
      iceServers: [],
      bindAddress: config.MEDIA_UDP_HOST,
      enableIceUdpMux: true,
      portRangeBegin: config.MEDIA_UDP_PORT,
      portRangeEnd: config.MEDIA_UDP_PORT,
      disableAutoNegotiation: true,
    });
    // node-datachannel frees a connection only if it has this callback, so it is set at once.
    this.connection.onStateChange((state) => {
      if (FINAL_STATES.includes(state)) listeners.onDisconnect();
    });
  }

  /** Returns the answer's SDP, with all candidates. */
  async acceptOffer(offer: Offer, shouldUseDtx: boolean): Promise<string> {
    const { connection, config } = this;
    const gatheringComplete = new Promise<void>((resolve) => {
      connection.onGatheringStateChange((state) => {
        if (state === 'complete') resolve();
      });
    });

    this.addTracks(offer, shouldUseDtx);
    connection.setRemoteDescription(serializeOffer(offer), 'offer');
    connection.setLocalDescription('answer');
    await gatheringComplete;

    const answerSdp = connection.localDescription()?.sdp ?? '';
    return config.MEDIA_ANNOUNCED_IP
      ? announceAddress(answerSdp, config.MEDIA_ANNOUNCED_IP)
      : answerSdp;
  }

  sendPacket(trackIndex: number, sourceKey: object, packet: AudioPacket): void {
    if (this.overloadDetector.isOverloaded()) return;
    this.tracks[trackIndex]?.sendPacket(sourceKey, packet);
  }

  close(): void {
    for (const track of this.tracks) track.close();
    this.connection.close();
  }

  private addTracks(offer: Offer, shouldUseDtx: boolean): void {
    const { onConnect, onPacket } = this.listeners;
    const firstSsrc = randomInt(1, 2 ** 31);
    for (const [index, mid] of offer.mids.entries()) {
      const options = {
        offer,
        mid,
        ssrc: firstSsrc + index,
        shouldUseDtx,
        onPacket: index === 0 ? onPacket : null,
      };
      this.tracks.push(new AudioTrack(this.connection, options));
    }
    this.tracks[0]?.onOpen(onConnect);
  }
}
