import { randomBytes, randomInt } from 'node:crypto';
import type { Clock } from '@all-one/common';
import type { AudioPacket } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import {
  type RtcpReceiverInfo,
  RtcpRrPacket,
  RtcpSenderInfo,
  RtcpSourceDescriptionPacket,
  RtcpSrPacket,
  RtpHeader,
  RtpPacket,
  SourceDescriptionChunk,
  SourceDescriptionItem,
} from 'werift-rtp';
import { TIMESTAMP_RATE_HZ } from '../audio/codecs';
import type { Format } from '../sdp/formats';

const NTP_EPOCH_OFFSET_MS = -Date.UTC(1900, 0, 1);
const CNAME_ITEM_TYPE = 1;
/** As RFC 7022 advises. werift-rtp omits the end marker of a name that needs no padding. */
const CNAME_BYTES = 12;

function convertToNtpTimestamp(timeMs: number): bigint {
  return (BigInt(timeMs + NTP_EPOCH_OFFSET_MS) << 32n) / BigInt(SECOND_MS);
}

/** Builds the RTP packets and RTCP reports of the stream that the phone receives. */
export class RtpSender {
  private readonly ssrc = randomInt(1, 2 ** 32);
  private readonly cname = randomBytes(CNAME_BYTES).toString('base64');
  /** Reused, because constructing one is slow. */
  private readonly rtpPacket = new RtpPacket(new RtpHeader({ ssrc: this.ssrc }), Buffer.alloc(0));
  private latestInput: { timestamp: number; clockRateHz: number; timeMs: number } | null = null;
  private packetCount = 0;
  private octetCount = 0;
  private skippedPacketCount = 0;
  private reportedPacketCount = 0;

  constructor(private readonly clock: Clock) {}

  /** The result is valid until the next call. */
  createPacket(packet: AudioPacket, { payloadType, clockRateHz }: Format): RtpPacket {
    const { header } = this.rtpPacket;
    const elapsedTicks = (packet.timestamp - (this.latestInput?.timestamp ?? 0)) | 0;
    header.timestamp = (header.timestamp + (elapsedTicks * clockRateHz) / TIMESTAMP_RATE_HZ) >>> 0;
    header.sequenceNumber = (packet.sequenceNumber - this.skippedPacketCount) & 0xffff;
    header.payloadType = payloadType;
    header.marker = packet.marker;
    this.rtpPacket.payload = packet.payload;

    const timeMs = this.clock.getMonotonicTime();
    this.latestInput = { timestamp: packet.timestamp, clockRateHz, timeMs };
    this.packetCount += 1;
    this.octetCount += packet.payload.length;
    return this.rtpPacket;
  }

  /** Omits a packet without a gap in the sequence numbers, which would count as loss. */
  skipPacket(): void {
    this.skippedPacketCount += 1;
  }

  /** Returns a compound RTCP packet: a sender or receiver report, and the source's name. */
  createReport(reports: RtcpReceiverInfo[]): Buffer {
    const { ssrc } = this;
    const senderInfo = this.createSenderInfo();
    const report = senderInfo
      ? new RtcpSrPacket({ ssrc, senderInfo, reports })
      : new RtcpRrPacket({ ssrc, reports });
    const items = [new SourceDescriptionItem({ type: CNAME_ITEM_TYPE, text: this.cname })];
    const description = new RtcpSourceDescriptionPacket({
      chunks: [new SourceDescriptionChunk({ source: ssrc, items })],
    });
    this.reportedPacketCount = this.packetCount;
    return Buffer.concat([report.serialize(), description.serialize()]);
  }

  /** Returns null if nothing was sent since the previous report. */
  private createSenderInfo(): RtcpSenderInfo | null {
    if (!this.latestInput || this.packetCount === this.reportedPacketCount) return null;
    const elapsedMs = this.clock.getMonotonicTime() - this.latestInput.timeMs;
    const elapsedTicks = (elapsedMs * this.latestInput.clockRateHz) / SECOND_MS;
    return new RtcpSenderInfo({
      ntpTimestamp: convertToNtpTimestamp(this.clock.now()),
      rtpTimestamp: (this.rtpPacket.header.timestamp + elapsedTicks) >>> 0,
      packetCount: this.packetCount >>> 0,
      octetCount: this.octetCount >>> 0,
    });
  }
}
