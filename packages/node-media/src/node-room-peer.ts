import { randomInt } from 'node:crypto';
import type { AudioPeerOptions, RoomPeer } from '@all-one/room-client';
import { Audio, PeerConnection, type Track } from 'node-datachannel';
import { type AudioPacket, parseOpusPacket, serializeRtpPacket } from './audio-packet';

const OPUS_FORMAT = { opusPayloadType: 111 };

export interface NodeRoomPeerOptions extends Omit<AudioPeerOptions, 'iceServers'> {
  /** Undefined binds every interface. */
  bindAddress: string | undefined;
  onPacket(packet: AudioPacket, trackIndex: number): void;
}

/** A Node process's peer connection to a media server. It carries Opus packets, and uses no TURN. */
export class NodeRoomPeer implements RoomPeer {
  private readonly connection: PeerConnection;
  private readonly stream = {
    payloadType: OPUS_FORMAT.opusPayloadType,
    ssrc: randomInt(1, 2 ** 31),
  };
  private readonly tracks: Track[];

  constructor(private readonly options: NodeRoomPeerOptions) {
    this.connection = new PeerConnection('room', {
      iceServers: [],
      bindAddress: options.bindAddress,
      disableAutoNegotiation: true,
    });
    this.tracks = Array.from({ length: options.trackCount }, (_, index) => this.addTrack(index));
    this.connection.onStateChange((state) => {
      if (state === 'failed') options.onDisconnect();
    });
  }

  createOffer(): Promise<string> {
    this.connection.setLocalDescription('offer');
    return Promise.resolve(this.connection.localDescription()?.sdp ?? '');
  }

  acceptAnswer(answerSdp: string): Promise<void> {
    this.connection.setRemoteDescription(answerSdp, 'answer');
    return Promise.resolve();
  }

  isOpen(): boolean {
    return this.tracks[0]?.isOpen() ?? false;
  }

  sendPacket(packet: AudioPacket): void {
    try {
      this.tracks[0]?.sendMessageBinary(serializeRtpPacket(packet, this.stream));
    } catch {
      // The track is not open. A native thread can close it even after isOpen().
    }
  }

  close(): void {
    for (const track of this.tracks) track.close();
    this.connection.close();
  }

  private addTrack(trackIndex: number): Track {
    const media = new Audio(String(trackIndex), trackIndex === 0 ? 'SendRecv' : 'RecvOnly');
    media.addOpusCodec(OPUS_FORMAT.opusPayloadType);
    if (trackIndex === 0) media.addSSRC(this.stream.ssrc, 'microphone');
    const track = this.connection.addTrack(media);
    // As in the media server's AudioTrack, the callback keeps the track alive until it is closed.
    track.onClosed(() => track.close());
    track.onMessage((data) => {
      const packet = parseOpusPacket(data, OPUS_FORMAT);
      if (packet) this.options.onPacket(packet, trackIndex);
    });
    return track;
  }
}
