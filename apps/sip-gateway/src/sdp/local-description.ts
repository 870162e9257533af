import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { FRAME_DURATION_MS } from '@all-one/node-media';
import { write } from 'sdp-transform';
import { SRTP_SUITE } from '../rtp/srtp';
import type { SocketAddress } from '../transport/udp-socket';
import type { Format } from './formats';
import type { Direction, MediaSection, RemoteAudio } from './remote-description';

/** Names are case-insensitive, but some phones recognize only the usual spelling. */
const RTP_MAPPINGS: Record<Format['name'], { codec: string; encoding?: number }> = {
  OPUS: { codec: 'opus', encoding: 2 },
  PCMU: { codec: 'PCMU' },
  PCMA: { codec: 'PCMA' },
  'TELEPHONE-EVENT': { codec: 'telephone-event' },
};
const FORMAT_PARAMETERS: Partial<Record<Format['name'], string>> = {
  OPUS: 'useinbandfec=1',
  'TELEPHONE-EVENT': '0-15',
};

export interface LocalAudio extends Pick<RemoteAudio, 'crypto' | 'isRtcpMultiplexed'> {
  protocol: string;
  formats: Format[];
  direction: Direction;
}

/** An answer has one section for each of the offer's. Port 0 declines one (RFC 3264 section 6). */
export function createDeclinedSection({ type, protocol, payloads }: MediaSection): MediaSection {
  const [firstFormat = '0'] = /^[\w*-]+/.exec(String(payloads)) ?? [];
  return { type, port: 0, protocol, payloads: firstFormat, rtp: [], fmtp: [] };
}

/** Writes the successive SDPs of one side of a call. */
export class LocalDescription {
  private readonly sessionId = randomInt(2 ** 31);
  private sessionVersion = 0;
  private sections: MediaSection[] = [];

  constructor(private readonly rtpAddress: SocketAddress) {}

  createAudioSection(audio: LocalAudio): MediaSection {
    const { protocol, formats, direction, crypto } = audio;
    return {
      type: 'audio',
      port: this.rtpAddress.port,
      protocol,
      payloads: formats.map(({ payloadType }) => payloadType).join(' '),
      rtp: formats.map(({ name, payloadType, clockRateHz }) => ({
        payload: payloadType,
        rate: clockRateHz,
        ...RTP_MAPPINGS[name],
      })),
      fmtp: formats.flatMap(({ name, payloadType }) => {
        const config = FORMAT_PARAMETERS[name];
        return config ? { payload: payloadType, config } : [];
      }),
      ptime: FRAME_DURATION_MS,
      direction,
      rtcpMux: audio.isRtcpMultiplexed ? 'rtcp-mux' : undefined,
      crypto: crypto && [
        {
          id: crypto.tag,
          suite: SRTP_SUITE,
          config: `inline:${crypto.keyingMaterial.toString('base64')}`,
        },
      ],
    };
  }

  /** The version increases only if `sections` have changed (RFC 3264 section 8). */
  writeSdp(sections = this.sections): string {
    if (!isDeepStrictEqual(sections, this.sections)) this.sessionVersion += 1;
    this.sections = sections;
    const { sessionId, sessionVersion } = this;
    const { address } = this.rtpAddress;
    return write({
      version: 0,
      origin: { username: '-', sessionId, sessionVersion, netType: 'IN', ipVer: 4, address },
      name: '-',
      connection: { version: 4, ip: address },
      timing: { start: 0, stop: 0 },
      media: sections,
    });
  }
}
