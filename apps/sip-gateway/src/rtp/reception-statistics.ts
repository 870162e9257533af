import { estimatePacketIndex, type ParsedRtpPacket } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import { RtcpReceiverInfo } from 'werift-rtp';

const JITTER_SMOOTHING_FACTOR = 16;
const MAX_LOST_COUNT = 0x7f_ffff;
const FRACTION_UNIT_COUNT = 256;
const DELAY_UNITS_PER_SECOND = 65_536;

/** The loss and jitter of one received stream, as RFC 3550 section 6.4.1 defines them. */
export class ReceptionStatistics {
  readonly ssrc: number;
  private readonly firstIndex: number;
  private highestIndex: number;
  private receivedCount = 0;
  private previousCounts = { expectedCount: 0, lostCount: 0 };
  private transitTicks: number | null = null;
  private jitterTicks = 0;
  private senderReport: { ntpTimestamp: bigint; arrivalTimeMs: number } | null = null;

  constructor({ ssrc, sequenceNumber }: ParsedRtpPacket) {
    this.ssrc = ssrc;
    this.firstIndex = sequenceNumber;
    this.highestIndex = sequenceNumber;
  }

  recordPacket({ sequenceNumber }: ParsedRtpPacket): void {
    const index = estimatePacketIndex(sequenceNumber, this.highestIndex);
    this.highestIndex = Math.max(this.highestIndex, index);
    this.receivedCount += 1;
  }

  recordArrivalTime({ timestamp }: ParsedRtpPacket, clockRateHz: number, timeMs: number): void {
    const transitTicks = Math.round((timeMs * clockRateHz) / SECOND_MS) - timestamp;
    const deviationTicks = Math.abs((transitTicks - (this.transitTicks ?? transitTicks)) | 0);
    this.jitterTicks += (deviationTicks - this.jitterTicks) / JITTER_SMOOTHING_FACTOR;
    this.transitTicks = transitTicks;
  }

  recordSenderReport(ntpTimestamp: bigint, arrivalTimeMs: number): void {
    this.senderReport = { ntpTimestamp, arrivalTimeMs };
  }

  /** The fraction lost covers the time since the previous call. */
  createReportBlock(timeMs: number): RtcpReceiverInfo {
    const expectedCount = this.highestIndex - this.firstIndex + 1;
    const lostCount = Math.max(0, expectedCount - this.receivedCount);
    const newLostCount = Math.max(0, lostCount - this.previousCounts.lostCount);
    const newExpectedCount = Math.max(1, expectedCount - this.previousCounts.expectedCount);
    this.previousCounts = { expectedCount, lostCount };

    const { ntpTimestamp = 0n, arrivalTimeMs = timeMs } = this.senderReport ?? {};
    return new RtcpReceiverInfo({
      ssrc: this.ssrc,
      fractionLost: Math.floor((FRACTION_UNIT_COUNT * newLostCount) / newExpectedCount),
      packetsLost: Math.min(lostCount, MAX_LOST_COUNT),
      highestSequence: this.highestIndex >>> 0,
      jitter: Math.round(this.jitterTicks),
      lsr: Number(BigInt.asUintN(32, ntpTimestamp >> 16n)),
      dlsr: (((timeMs - arrivalTimeMs) * DELAY_UNITS_PER_SECOND) / SECOND_MS) >>> 0,
    });
  }
}
