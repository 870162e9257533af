import { randomInt } from 'node:crypto';
import {
  type AudioPacket,
  createPacketSerializer,
  parseAudioPacket,
} from '@all-one/media-server/webrtc/audio-packet';
import {
  FRAME_DURATION_MS,
  FRAME_SAMPLE_COUNT,
} from '@all-one/media-server/webrtc/packet-rewriter';
import type {
  AudioDirection,
  AudioPeer,
  AudioPeerOptions,
  MicrophoneTrack,
  WebRtc,
} from '@all-one/room-client';
import { Audio, PeerConnection, type Track } from 'node-datachannel';

const CODEC = { opusPayloadType: 111, audioLevelExtensionId: undefined };
/** One Opus frame of silence. */
const SILENT_PAYLOAD = Buffer.from([0xf8, 0xff, 0xfe]);
const MICROPHONE_LEVEL = 0.5;

export interface FakeAudioDevice {
  /** Returns the payload of the next 20 ms of microphone audio. */
  readFrame(): Buffer;
  playPacket(packet: AudioPacket, trackIndex: number): void;
}

/** A real peer connection on loopback, which takes its audio from a `FakeAudioDevice`. */
class LoopbackAudioPeer implements AudioPeer {
  private readonly connection = new PeerConnection('fake', {
    iceServers: [],
    bindAddress: '127.0.0.1',
    disableAutoNegotiation: true,
  });
  private readonly ssrc = randomInt(1, 2 ** 31);
  private readonly serializePacket = createPacketSerializer(CODEC.opusPayloadType, this.ssrc);
  private readonly tracks: Track[];
  private sentFrameCount = 0;
  private sendTimer?: NodeJS.Timeout;
  private direction: AudioDirection = 'sendrecv';
  private isClosed = false;

  constructor(
    options: AudioPeerOptions,
    private readonly device: FakeAudioDevice,
  ) {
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

  setMicrophone(microphone: MicrophoneTrack | null): Promise<void> {
    clearInterval(this.sendTimer);
    if (microphone && !this.isClosed) {
      let nextFrameTimeMs = performance.now() + FRAME_DURATION_MS;
      // Timers run late, so each turn sends every frame that is due.
      this.sendTimer = setInterval(() => {
        while (nextFrameTimeMs <= performance.now()) {
          this.sendFrame(microphone);
          nextFrameTimeMs += FRAME_DURATION_MS;
        }
      }, FRAME_DURATION_MS / 4);
    }
    return Promise.resolve();
  }

  setDirection(direction: AudioDirection): Promise<void> {
    this.direction = direction;
    return Promise.resolve();
  }

  getMicrophoneLevel(): Promise<number> {
    return Promise.resolve(MICROPHONE_LEVEL);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.sendTimer);
    for (const track of this.tracks) track.close();
    this.connection.close();
  }

  private addTrack(trackIndex: number): Track {
    const media = new Audio(String(trackIndex), trackIndex === 0 ? 'SendRecv' : 'RecvOnly');
    media.addOpusCodec(CODEC.opusPayloadType);
    if (trackIndex === 0) media.addSSRC(this.ssrc, 'microphone');
    const track = this.connection.addTrack(media);
    // As in the media server's AudioTrack, the callback keeps the track alive until it is closed.
    track.onClosed(() => track.close());
    track.onMessage((buffer) => {
      const packet = parseAudioPacket(buffer, CODEC);
      if (packet && this.direction.includes('recv')) this.device.playPacket(packet, trackIndex);
    });
    return track;
  }

  private sendFrame(microphone: MicrophoneTrack): void {
    const [track] = this.tracks;
    if (!track?.isOpen() || !this.direction.includes('send')) return;
    const frameIndex = this.sentFrameCount++;
    const packet = {
      sequenceNumber: frameIndex & 0xffff,
      timestamp: frameIndex * FRAME_SAMPLE_COUNT,
      marker: false,
      payload: microphone.enabled ? this.device.readFrame() : SILENT_PAYLOAD,
    };
    try {
      track.sendMessageBinary(this.serializePacket(packet));
    } catch {
      // A native thread can close the track after isOpen().
    }
  }
}

/** Real WebRTC in Node, with a fake microphone and speaker. */
export class FakeWebRtc implements WebRtc {
  isMicrophoneAllowed = true;
  readonly openMicrophones = new Set<MicrophoneTrack>();

  constructor(private readonly device: FakeAudioDevice) {}

  openMicrophone(): Promise<MicrophoneTrack | null> {
    if (!this.isMicrophoneAllowed) return Promise.resolve(null);
    const microphone: MicrophoneTrack = {
      enabled: true,
      stop: () => this.openMicrophones.delete(microphone),
    };
    this.openMicrophones.add(microphone);
    return Promise.resolve(microphone);
  }

  createPeer(options: AudioPeerOptions): AudioPeer {
    return new LoopbackAudioPeer(options, this.device);
  }
}
