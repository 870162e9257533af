import type { Clock } from '@all-one/common';
import type { AudioPacket } from '@all-one/node-media';
import { type RtcpPacket, type RtcpReceiverInfo, RtcpSrPacket, type RtpPacket } from 'werift-rtp';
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

/** Turns the phone's decrypted packets into ordered audio and key presses. */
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

  receiveRtp({ header, payload }: RtpPacket, formats: Format[]): void {
    const { ssrc, sequenceNumber, timestamp, marker } = header;
    const format = formats.find(({ payloadType }) => payloadType === header.payloadType);
    if (this.statistics?.ssrc !== ssrc) this.statistics = new ReceptionStatistics(header);
    this.statistics.recordPacket(header);
    if (format && isAudioFormat(format)) {
      this.statistics.recordArrivalTime(header, format.clockRateHz, this.clock.getMonotonicTime());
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

  private deliverPacket({ format, ...packet }: ReceivedPacket, sourceKey: object): void {
    if (!format || packet.payload.length === 0) return;
    if (isAudioFormat(format)) {
      const timestamp = (packet.timestamp * (TIMESTAMP_RATE_HZ / format.clockRateHz)) >>> 0;
      return this.listeners.onAudio({ ...packet, timestamp, codecName: format.name, sourceKey });
    }
    const key = this.dtmfDecoder.findNewKey(packet);
    if (key) this.listeners.onKey(key);
  }
}
