import {
  type AudioPacket,
  FRAME_DURATION_MS,
  FRAME_SAMPLE_COUNT,
  NodeRoomPeer,
} from '@all-one/node-media';
import type {
  AudioDirection,
  AudioPeer,
  AudioPeerOptions,
  MicrophoneTrack,
  WebRtc,
} from '@all-one/room-client';

/** One Opus frame of silence. */
const SILENT_PAYLOAD = Buffer.from([0xf8, 0xff, 0xfe]);
const MICROPHONE_LEVEL = 0.5;

export interface FakeAudioDevice {
  /** Returns the payload of the next 20 ms of microphone audio. */
  readFrame(): Buffer;
  playPacket(packet: AudioPacket, trackIndex: number): void;
}

/** A real peer connection on loopback, which takes its audio from a `FakeAudioDevice`. */
class LoopbackAudioPeer extends NodeRoomPeer implements AudioPeer {
  private sentFrameCount = 0;
  private sendTimer?: NodeJS.Timeout;
  private direction: AudioDirection = 'sendrecv';
  private isClosed = false;

  constructor(
    options: AudioPeerOptions,
    private readonly device: FakeAudioDevice,
  ) {
    super({
      ...options,
      bindAddress: '127.0.0.1',
      onPacket: (packet, trackIndex) => {
        if (this.direction.includes('recv')) device.playPacket(packet, trackIndex);
      },
    });
  }

  setMicrophone(microphone: MicrophoneTrack | null): Promise<void> {
    clearInterval(this.sendTimer);
    if (microphone && !this.isClosed) {
      let nextFrameTimeMs = performance.now() + FRAME_DURATION_MS;
      // Timers run late, so each tick sends every frame that is due.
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

  override close(): void {
    this.isClosed = true;
    clearInterval(this.sendTimer);
    super.close();
  }

  private sendFrame(microphone: MicrophoneTrack): void {
    if (!this.isOpen() || !this.direction.includes('send')) return;
    const frameIndex = this.sentFrameCount++;
    this.sendPacket({
      sequenceNumber: frameIndex & 0xffff,
      timestamp: frameIndex * FRAME_SAMPLE_COUNT,
      marker: false,
      payload: microphone.enabled ? this.device.readFrame() : SILENT_PAYLOAD,
    });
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
