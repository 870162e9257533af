import { deserializeAudioLevelIndication, RtpHeader, RtpPacket } from 'werift-rtp';
import { hasValidRtpHeaderSize } from './rtp-header';

/** One audio packet, with the RTP header fields that forwarding needs. */
export interface AudioPacket {
  sequenceNumber: number;
  timestamp: number;
  marker: boolean;
  payload: Buffer;
  /** The sender's measure of the loudness, from -127 (silence) to 0. */
  levelDecibels?: number;
}

interface OpusFormat {
  opusPayloadType: number;
  audioLevelExtensionId?: number;
}

/** Returns null for RTCP, other codecs, padding and malformed packets. */
export function parseAudioPacket(
  buffer: Buffer,
  { opusPayloadType, audioLevelExtensionId }: OpusFormat,
): AudioPacket | null {
  if (!hasValidRtpHeaderSize(buffer)) return null;
  try {
    const { header, payload } = RtpPacket.deSerialize(buffer);
    if (header.payloadType !== opusPayloadType || payload.length === 0) return null;
    const extension = header.extensions.find(({ id }) => id === audioLevelExtensionId);
    const levelDecibels = extension && -deserializeAudioLevelIndication(extension.payload).level;
    const { sequenceNumber, timestamp, marker } = header;
    return { sequenceNumber, timestamp, marker, payload, levelDecibels };
  } catch {
    return null;
  }
}

export type SerializePacket = (packet: AudioPacket) => Buffer;

/** Serves one outgoing stream. It reuses one RtpPacket, because constructing one is slow. */
export function createPacketSerializer(payloadType: number, ssrc: number): SerializePacket {
  const header = new RtpHeader({ payloadType, ssrc });
  const rtpPacket = new RtpPacket(header, Buffer.alloc(0));
  return ({ sequenceNumber, timestamp, marker, payload }) => {
    Object.assign(header, { sequenceNumber, timestamp, marker });
    rtpPacket.payload = payload;
    return rtpPacket.serialize();
  };
}
