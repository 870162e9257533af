import type { Clock } from '@all-one/common';
import type { AudioPacket, ParsedRtpPacket } from '@all-one/node-media';
import { type RtcpPacket, type RtcpReceiverInfo, RtcpSrPacket } from 'werift-rtp';
import type { InputPacket } from '../audio/audio-relay';
import { TIMESTAMP_RATE_HZ } from '../audio/codecs';
import { type Format, isAudioFormat } from '../sdp/formats';
import { DtmfEventDecoder } from './dtmf';
import { ReceptionStatistics } from './reception-statistics';
import { ReorderBuffer } from './reorder-buffer';

export interface ReceiverListeners {
  onAudio(packet: InputPacket): void;
  onKey(key: string): void;
}

interface ReceivedPacket extends AudioPacket {
  /** Undefined for a payload type that was not negotiated, such as comfort noise. */
  format: Format | undefined;
}

/** Converts the phone's decrypted packets to ordered audio and key presses. */
export class RtpReceiver {
  private readonly reorderBuffer: ReorderBuffer<ReceivedPacket>;
  private readonly dtmfDecoder = new DtmfEventDecoder();
  private statistics: ReceptionStatistics | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly listeners: ReceiverListeners,
  ) {
    this.reorderBuffer = new ReorderBuffer(clock, (packet, sourceKey) =>
      this.deliverPacket(packet, sourceKey),
    );
  }

  receiveRtp(packet: ParsedRtpPacket, formats: Format[]): void {
    const { ssrc, sequenceNumber, timestamp, marker, payload } = packet;
    const format = formats.find(({ payloadType }) => payloadType === packet.payloadType);
    if (this.statistics?.ssrc !== ssrc) this.statistics = new ReceptionStatistics(packet);
    this.statistics.recordPacket(packet);
    if (format && isAudioFormat(format)) {
      this.statistics.recordArrivalTime(packet, format.clockRateHz, this.clock.getMonotonicTime());
    }
    this.reorderBuffer.addPacket(ssrc, { sequenceNumber, timestamp, marker, payload, format });
  }

  receiveRtcp(packets: RtcpPacket[]): void {
    const [report] = packets;
    if (!(report instanceof RtcpSrPacket) || report.ssrc !== this.statistics?.ssrc) return;
    const { ntpTimestamp } = report.senderInfo;
    this.statistics.recordSenderReport(ntpTimestamp, this.clock.getMonotonicTime());
  }

  createReportBlocks(): RtcpReceiverInfo[] {
    return this.statistics
      ? [this.statistics.createReportBlock(this.clock.getMonotonicTime())]
      : [];
  }

  stop(): void {
    this.reorderBuffer.clear();
  }

  private deliverPacket(packet: ReceivedPacket, sourceKey: object): void {
    const { format, sequenceNumber, marker, payload } = packet;
    if (!format || payload.length === 0) return;
    if (isAudioFormat(format)) {
      const timestamp = (packet.timestamp * (TIMESTAMP_RATE_HZ / format.clockRateHz)) >>> 0;
      const codecName = format.name;
      return this.listeners.onAudio({
        sequenceNumber,
        timestamp,
        marker,
        payload,
        codecName,
        sourceKey,
      });
    }
    const key = this.dtmfDecoder.findNewKey(packet);
    if (key) this.listeners.onKey(key);
  }
}
