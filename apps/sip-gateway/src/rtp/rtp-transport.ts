import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '@all-one/common';
import { hasRtpVersion, type ParsedRtpPacket, parseRtpPacket } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import { isRtcp, type RtcpPacket, RtcpPacketConverter, type RtpPacket } from 'werift-rtp';
import type { CallAddresses } from '../access/call-addresses';
import { RateCounter } from '../access/rate-counter';
import type { RemoteAudio } from '../sdp/remote-description';
import type { SocketAddress } from '../transport/udp-socket';
import { LatchedSocket } from './latched-socket';
import type { MediaSockets } from './port-pool';
import { SrtpReceiver, SrtpSender } from './srtp';

const MAX_PACKET_BYTES = 1500;
/** Three times the rate of a phone that sends 10 ms packets. */
export const MAX_PACKETS_PER_SECOND = 300;

export interface RtpTransportOptions {
  clock: Clock;
  sockets: MediaSockets;
  addresses: CallAddresses;
  localKeyingMaterial: Buffer;
  onRtp(packet: ParsedRtpPacket): void;
  onRtcp(packets: RtcpPacket[]): void;
}

/** Carries one call's RTP and RTCP between the gateway and the phone, encrypted if negotiated. */
export class RtpTransport {
  private readonly rtpSocket: LatchedSocket;
  private readonly rtcpSocket: LatchedSocket;
  private readonly packetRate: RateCounter;
  private remoteAudio: RemoteAudio | null = null;
  private srtpSender?: SrtpSender;
  private srtpReceiver?: SrtpReceiver;

  constructor(private readonly options: RtpTransportOptions) {
    const { clock, sockets, addresses } = options;
    this.packetRate = new RateCounter(clock, MAX_PACKETS_PER_SECOND, SECOND_MS);
    this.rtpSocket = new LatchedSocket(sockets.rtpSocket, addresses, clock);
    this.rtcpSocket = new LatchedSocket(sockets.rtcpSocket, addresses, clock);
    sockets.rtpSocket.on('message', (data, source) =>
      this.receiveData(this.rtpSocket, data, source),
    );
    sockets.rtcpSocket.on('message', (data, source) =>
      this.receiveData(this.rtcpSocket, data, source),
    );
  }

  setRemoteAudio(remoteAudio: RemoteAudio): void {
    const { rtpAddress, rtcpAddress, crypto } = remoteAudio;
    if (!isDeepStrictEqual(rtpAddress, this.remoteAudio?.rtpAddress)) {
      this.rtpSocket.resetAddress(rtpAddress);
      this.rtcpSocket.resetAddress(rtcpAddress);
    }
    if (crypto && !this.srtpReceiver?.keyingMaterial.equals(crypto.keyingMaterial)) {
      this.srtpReceiver = new SrtpReceiver(crypto.keyingMaterial);
      this.srtpSender ??= new SrtpSender(this.options.localKeyingMaterial);
    }
    this.remoteAudio = remoteAudio;
  }

  sendRtp(packet: RtpPacket): void {
    this.rtpSocket.sendData(this.srtpSender?.encryptRtp(packet) ?? packet.serialize());
  }

  sendRtcp(data: Buffer): void {
    const socket = this.remoteAudio?.isRtcpMultiplexed ? this.rtpSocket : this.rtcpSocket;
    socket.sendData(this.srtpSender?.encryptRtcp(data) ?? data);
  }

  private receiveData(socket: LatchedSocket, data: Buffer, source: SocketAddress): void {
    if (!this.remoteAudio || !socket.isAcceptedSource(source)) return;
    const packet = this.packetRate.countEvent() ? this.parsePacket(data) : null;
    if (!packet) return;
    socket.latchSource(source);
    if (Array.isArray(packet)) this.options.onRtcp(packet);
    else this.options.onRtp(packet);
  }

  /** Returns null for a malformed, forged or replayed packet. */
  private parsePacket(data: Buffer): ParsedRtpPacket | RtcpPacket[] | null {
    if (data.length > MAX_PACKET_BYTES || !hasRtpVersion(data)) return null;
    try {
      if (isRtcp(data)) {
        return RtcpPacketConverter.deSerialize(this.srtpReceiver?.decryptRtcp(data) ?? data);
      }
      return parseRtpPacket(this.srtpReceiver?.decryptRtp(data) ?? data);
    } catch {
      return null;
    }
  }
}
