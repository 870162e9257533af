// werift-rtp is not used here: its parser would take a fifth of the media server's CPU time.

import {
  findRtpExtensionByte,
  FIXED_RTP_HEADER_BYTES,
  getRtpHeaderSizeBytes,
  hasValidRtpHeaderSize,
} from './rtp-header';

// The fixed header of RFC 3550 section 5.1.
const VERSION_MASK = 0xc0;
const VERSION_BITS = 0x80;
const PADDING_FLAG = 0x20;
const MARKER_FLAG = 0x80;
const PAYLOAD_TYPE_MASK = 0x7f;
const PAYLOAD_TYPE_OFFSET = 1;
const SEQUENCE_NUMBER_OFFSET = 2;
const TIMESTAMP_OFFSET = 4;
const SSRC_OFFSET = 8;
/** RFC 6464 section 3. */
const AUDIO_LEVEL_MASK = 0x7f;

/** One audio packet, with the RTP header fields that forwarding needs. */
export interface AudioPacket {
  sequenceNumber: number;
  timestamp: number;
  marker: boolean;
  payload: Buffer;
  /** The sender's measure of the loudness, from -127 (silence) to 0. */
  levelDecibels?: number;
}

/** The header fields that identify a stream's source and codec. */
export interface RtpStream {
  payloadType: number;
  ssrc: number;
}

export type ParsedRtpPacket = AudioPacket & RtpStream;

/** RTCP packets have the same version field. */
export function hasRtpVersion(data: Buffer): boolean {
  return ((data[0] ?? 0) & VERSION_MASK) === VERSION_BITS;
}

function findLevelDecibels(data: Buffer, extensionId: number | undefined): number | undefined {
  const value = extensionId === undefined ? undefined : findRtpExtensionByte(data, extensionId);
  return value === undefined ? undefined : -(value & AUDIO_LEVEL_MASK);
}

/** Returns null for a malformed packet. The payload is a view of `data`, and can be empty. */
export function parseRtpPacket(
  data: Buffer,
  audioLevelExtensionId?: number,
): ParsedRtpPacket | null {
  if (!hasRtpVersion(data) || !hasValidRtpHeaderSize(data)) return null;
  const paddingBytes = data.readUInt8(0) & PADDING_FLAG ? data.readUInt8(data.length - 1) : 0;
  const payloadStart = getRtpHeaderSizeBytes(data);
  const payloadEnd = data.length - paddingBytes;
  if (payloadEnd < payloadStart) return null;

  const markerAndPayloadType = data.readUInt8(PAYLOAD_TYPE_OFFSET);
  return {
    payloadType: markerAndPayloadType & PAYLOAD_TYPE_MASK,
    ssrc: data.readUInt32BE(SSRC_OFFSET),
    sequenceNumber: data.readUInt16BE(SEQUENCE_NUMBER_OFFSET),
    timestamp: data.readUInt32BE(TIMESTAMP_OFFSET),
    marker: (markerAndPayloadType & MARKER_FLAG) !== 0,
    payload: data.subarray(payloadStart, payloadEnd),
    levelDecibels: findLevelDecibels(data, audioLevelExtensionId),
  };
}

/** Returns null for RTCP, other codecs, padding and malformed packets. */
export function parseOpusPacket(
  data: Buffer,
  format: { opusPayloadType: number; audioLevelExtensionId?: number },
): AudioPacket | null {
  const packet = parseRtpPacket(data, format.audioLevelExtensionId);
  const isOpus = packet?.payloadType === format.opusPayloadType;
  return isOpus && packet.payload.length > 0 ? packet : null;
}

export function serializeRtpPacket(packet: AudioPacket, { payloadType, ssrc }: RtpStream): Buffer {
  const data = Buffer.allocUnsafe(FIXED_RTP_HEADER_BYTES + packet.payload.length);
  data.writeUInt8(VERSION_BITS, 0);
  data.writeUInt8(payloadType | (packet.marker ? MARKER_FLAG : 0), PAYLOAD_TYPE_OFFSET);
  data.writeUInt16BE(packet.sequenceNumber, SEQUENCE_NUMBER_OFFSET);
  data.writeUInt32BE(packet.timestamp, TIMESTAMP_OFFSET);
  data.writeUInt32BE(ssrc, SSRC_OFFSET);
  data.set(packet.payload, FIXED_RTP_HEADER_BYTES);
  return data;
}
