import { randomBytes, randomInt } from 'node:crypto';
import type { Socket } from 'node:dgram';
import { systemClock } from '@all-one/common';
import { FRAME_DURATION_MS } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import { type Codec, type CodecName, createCodec } from '@all-one/sip-gateway/audio/codecs';
import { FrameGenerator } from '@all-one/sip-gateway/audio/frame-generator';
import { DTMF_KEYS } from '@all-one/sip-gateway/rtp/dtmf';
import { KEYING_MATERIAL_BYTES, SrtpReceiver, SrtpSender } from '@all-one/sip-gateway/rtp/srtp';
import { EVENT_FORMAT_NAME, type Format } from '@all-one/sip-gateway/sdp/formats';
import { LocalDescription } from '@all-one/sip-gateway/sdp/local-description';
import {
  type Direction,
  parseRemoteDescription,
  type RemoteAudio,
} from '@all-one/sip-gateway/sdp/remote-description';
import { sendDatagram, type SocketAddress } from '@all-one/sip-gateway/transport/udp-socket';
import { isRtcp, RtpHeader, RtpPacket } from 'werift-rtp';
import { ToneDetector } from './tone-detector';
import { createToneSource } from './tone-source';

/** One of the preview's test tones. */
export const DESK_PHONE_TONE_HZ = 1300;

/** The dynamic payload types differ from the gateway's own, as a real phone's do. */
const AUDIO_FORMATS: Record<CodecName, Format> = {
  PCMU: { name: 'PCMU', payloadType: 0, clockRateHz: 8000 },
  PCMA: { name: 'PCMA', payloadType: 8, clockRateHz: 8000 },
  OPUS: { name: 'OPUS', payloadType: 96, clockRateHz: 48_000 },
};
const EVENT_FORMAT: Format = { name: EVENT_FORMAT_NAME, payloadType: 97, clockRateHz: 8000 };
/** A press is a start packet and three copies of its end packet (RFC 4733 section 2.5.1.4). */
const EVENT_END_FLAGS = [0, 0x80, 0x80, 0x80];
const EVENT_DURATION_TICKS = 160;

export interface AudioOptions {
  codecName: CodecName;
  isEncrypted?: boolean;
  /** Replaces the socket's address in the SDP, as the private address of a phone behind NAT does. */
  advertisedAddress?: SocketAddress;
}

/** The RTP side of a fake phone's call. It sends a tone, and recognizes the tones it receives. */
export class FakePhoneAudio {
  readonly toneDetector = new ToneDetector();
  /** False sends no packets at all. */
  isSending = true;
  private readonly codec: Codec;
  private readonly readFrame: () => Buffer;
  private readonly description: LocalDescription;
  private readonly keyingMaterial = randomBytes(KEYING_MATERIAL_BYTES);
  private readonly generator = new FrameGenerator(systemClock, () => this.sendFrame());
  private readonly ssrc = randomInt(2 ** 32);
  private sequenceNumber = randomInt(2 ** 15);
  private timestamp = randomInt(2 ** 32);
  private remote?: RemoteAudio;
  private srtpSender?: SrtpSender;
  private srtpReceiver?: SrtpReceiver;

  constructor(
    readonly socket: Socket,
    private readonly gatewayAddress: string,
    private readonly options: AudioOptions,
  ) {
    this.codec = createCodec(options.codecName);
    this.readFrame = createToneSource(options.codecName, DESK_PHONE_TONE_HZ);
    this.description = new LocalDescription(options.advertisedAddress ?? socket.address());
    socket.on('message', (data, source) => this.receiveData(data, source));
    socket.on('close', () => this.generator.stop());
  }

  createSdp(direction: Direction = 'sendrecv'): string {
    const { codecName, isEncrypted } = this.options;
    const section = this.description.createAudioSection({
      protocol: isEncrypted ? 'RTP/SAVP' : 'RTP/AVP',
      formats: [AUDIO_FORMATS[codecName], EVENT_FORMAT],
      direction,
      isRtcpMultiplexed: true,
      crypto: isEncrypted ? { tag: 1, keyingMaterial: this.keyingMaterial } : undefined,
    });
    return this.description.writeSdp([section]);
  }

  acceptSdp(sdp: string): void {
    const description = parseRemoteDescription(sdp);
    if (typeof description === 'string') throw new Error(`The gateway's SDP has ${description}`);
    this.remote = description.audio;
    if (this.options.isEncrypted && this.remote.crypto) {
      this.srtpSender ??= new SrtpSender(this.keyingMaterial);
      this.srtpReceiver ??= new SrtpReceiver(this.remote.crypto.keyingMaterial);
    }
    this.generator.start();
  }

  pressKey(key: string): void {
    this.timestamp += EVENT_DURATION_TICKS;
    for (const endFlag of EVENT_END_FLAGS) {
      const payload = Buffer.from([DTMF_KEYS.indexOf(key), endFlag, 0, EVENT_DURATION_TICKS]);
      this.sendData(this.createPacket(this.remote?.eventFormat ?? EVENT_FORMAT, payload));
    }
  }

  /** Ignores the address that the gateway announces, which a loopback socket may not reach. */
  sendData(data: Buffer): void {
    if (!this.remote) return;
    sendDatagram(this.socket, data, { ...this.remote.rtpAddress, address: this.gatewayAddress });
  }

  private sendFrame(): void {
    const format = AUDIO_FORMATS[this.options.codecName];
    this.timestamp += (format.clockRateHz * FRAME_DURATION_MS) / SECOND_MS;
    if (!this.isSending || !this.remote?.direction.includes('recv')) return;
    this.sendData(this.createPacket(format, this.readFrame()));
  }

  private createPacket({ payloadType }: Format, payload: Buffer): Buffer {
    const header = new RtpHeader({
      payloadType,
      ssrc: this.ssrc,
      sequenceNumber: this.sequenceNumber++ & 0xffff,
      timestamp: this.timestamp >>> 0,
    });
    const packet = new RtpPacket(header, payload);
    return this.srtpSender?.encryptRtp(packet) ?? packet.serialize();
  }

  private receiveData(data: Buffer, source: SocketAddress): void {
    if (source.port !== this.remote?.rtpAddress.port || isRtcp(data)) return;
    const { header, payload } = RtpPacket.deSerialize(this.srtpReceiver?.decryptRtp(data) ?? data);
    if (header.payloadType !== AUDIO_FORMATS[this.options.codecName].payloadType) return;
    this.toneDetector.addSamples(this.codec.decodePayload(payload));
  }
}
