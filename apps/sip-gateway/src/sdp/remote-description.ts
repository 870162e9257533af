import { isIPv4 } from 'node:net';
import { parse, parsePayloads, type SessionDescription } from 'sdp-transform';
import type { CodecName } from '../audio/codecs';
import { SRTP_SUITE } from '../rtp/srtp';
import type { SocketAddress } from '../transport/udp-socket';
import { type Format, isAudioFormat, STATIC_FORMATS, SUPPORTED_FORMATS } from './formats';

const MAX_PAYLOAD_TYPE = 127;
/** One key, with an optional lifetime and no master key identifier (RFC 4568 section 6.1). */
const INLINE_KEY_PATTERN = /^inline:([A-Za-z\d+/]{40})(\|[\d^]+)?$/;
/** RFC 2543's way to put a call on hold. */
const HOLD_ADDRESS = '0.0.0.0';

export type MediaSection = SessionDescription['media'][number];
export type Direction = NonNullable<MediaSection['direction']>;
export type SdpRefusal = 'no_common_codec' | 'unsupported_encryption';

/** The audio stream that the gateway has selected from the phone's SDP. */
export interface RemoteAudio {
  rtpAddress: SocketAddress;
  rtcpAddress: SocketAddress;
  isRtcpMultiplexed: boolean;
  /** From the phone's point of view. */
  direction: Direction;
  /** The phone's most preferred codec that the gateway supports. */
  audioFormat: Format<CodecName>;
  eventFormat: Format | undefined;
  crypto: { tag: number; keyingMaterial: Buffer } | undefined;
}

export interface RemoteDescription {
  sections: MediaSection[];
  audioSection: MediaSection;
  audio: RemoteAudio;
}

export function isOnHold({ direction }: RemoteAudio): boolean {
  return direction !== 'sendrecv';
}

function findFormat(section: MediaSection, payloadType: number): Format | undefined {
  const mapping = section.rtp.find(({ payload }) => payload === payloadType);
  if (!mapping) return STATIC_FORMATS.find((format) => format.payloadType === payloadType);
  const format = SUPPORTED_FORMATS.find(
    ({ name, clockRateHz }) =>
      name === String(mapping.codec).toUpperCase() && clockRateHz === mapping.rate,
  );
  return format && { ...format, payloadType };
}

function listSupportedFormats(section: MediaSection): Format[] {
  return parsePayloads(section.payloads ?? '')
    .filter((payloadType) => payloadType <= MAX_PAYLOAD_TYPE)
    .flatMap((payloadType) => findFormat(section, payloadType) ?? []);
}

function findCrypto(section: MediaSection): RemoteAudio['crypto'] {
  for (const { id, suite, config, sessionConfig } of section.crypto ?? []) {
    const [, key] = INLINE_KEY_PATTERN.exec(config) ?? [];
    if (suite === SRTP_SUITE && key && !sessionConfig) {
      return { tag: id, keyingMaterial: Buffer.from(key, 'base64') };
    }
  }
  return undefined;
}

function readAudio(session: SessionDescription, section: MediaSection): RemoteAudio | SdpRefusal {
  const formats = listSupportedFormats(section);
  const audioFormat = formats.find(isAudioFormat);
  const address = String((section.connection ?? session.connection)?.ip);
  if (!audioFormat || !isIPv4(address)) return 'no_common_codec';
  // A key on RTP/AVP means that the phone prefers encryption but does not require it (RFC 8643).
  const crypto = findCrypto(section);
  const isSupported = section.protocol === 'RTP/AVP' || (section.protocol === 'RTP/SAVP' && crypto);
  if (!isSupported) return 'unsupported_encryption';

  const eventFormats = formats.filter((format) => !isAudioFormat(format));
  const direction = section.direction ?? session.direction ?? 'sendrecv';
  const holdDirection = direction.includes('send') ? 'sendonly' : 'inactive';
  return {
    rtpAddress: { address, port: section.port },
    rtcpAddress: { address, port: section.rtcp?.port ?? section.port + 1 },
    isRtcpMultiplexed: Boolean(section.rtcpMux),
    direction: address === HOLD_ADDRESS ? holdDirection : direction,
    audioFormat,
    eventFormat:
      eventFormats.find(({ clockRateHz }) => clockRateHz === audioFormat.clockRateHz) ??
      eventFormats[0],
    crypto,
  };
}

/** Selects the first audio stream that the gateway supports, or returns why there is none. */
export function parseRemoteDescription(sdp: string): RemoteDescription | SdpRefusal {
  const session = parse(sdp);
  let refusal: SdpRefusal = 'no_common_codec';
  for (const section of session.media.filter(({ type, port }) => type === 'audio' && port > 0)) {
    const audio = readAudio(session, section);
    if (typeof audio !== 'string') return { sections: session.media, audioSection: section, audio };
    refusal = audio;
  }
  return refusal;
}
