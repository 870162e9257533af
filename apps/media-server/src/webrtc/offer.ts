import { ApiError, parseRequest } from '@all-one/protocol';
import { parse, write } from 'sdp-transform';
import { RTP_EXTENSION_URI } from 'werift-rtp';
import { z } from 'zod';

export const OPUS_CLOCK_RATE_HZ = 48_000;

/** sdp-transform returns a number for any value that consists of digits. */
function createTextSchema(pattern: RegExp): z.ZodType<string> {
  return z.union([z.string(), z.number()]).transform(String).pipe(z.string().regex(pattern));
}

// node-datachannel ends the process on some invalid values, so it sees only these validated ones.
const offerSchema = z.object({
  iceUfrag: createTextSchema(/^[\w+/]{4,256}$/),
  icePwd: createTextSchema(/^[\w+/]{22,256}$/),
  fingerprint: z.object({
    type: z.literal('sha-256'),
    hash: z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i),
  }),
  /** The media id of each track, in order. */
  mids: z.array(createTextSchema(/^[\w-]{1,32}$/)),
  opusPayloadType: z.int().min(96).max(127),
  /** The id of the RFC 6464 header extension, if the client offers it. */
  audioLevelExtensionId: z.int().min(1).max(255).optional(),
  microphoneSsrc: z.uint32().optional(),
});
export type Offer = z.infer<typeof offerSchema>;

/** Validates a client's offer, which must have `trackCount` audio sections with Opus. */
export function parseOffer(offerSdp: string, trackCount: number): Offer {
  const description = parse(offerSdp);
  const sections = description.media;
  const mids = sections.filter(({ type }) => type === 'audio').map(({ mid }) => mid);
  const [section] = sections;
  if (!section || sections.length !== trackCount || new Set(mids).size !== trackCount) {
    const message = `offerSdp must have ${trackCount} audio sections with distinct mids`;
    throw new ApiError('invalid_request', message);
  }

  const opus = section.rtp.find(({ codec }) => String(codec).toLowerCase() === 'opus');
  const audioLevel = section.ext?.find(({ uri }) => uri === RTP_EXTENSION_URI.audioLevelIndication);
  return parseRequest(offerSchema, {
    iceUfrag: section.iceUfrag ?? description.iceUfrag,
    icePwd: section.icePwd ?? description.icePwd,
    fingerprint: section.fingerprint ?? description.fingerprint,
    mids,
    opusPayloadType: opus?.payload,
    audioLevelExtensionId: audioLevel?.value,
    microphoneSsrc: section.ssrcs?.[0]?.id,
  });
}

/**
 * The SDP has no candidates: the client's address is learned from its connectivity checks. Its own
 * candidates would make this server send packets to any address that the client names.
 */
export function serializeOffer(offer: Offer): string {
  const { iceUfrag, icePwd, fingerprint, mids, opusPayloadType, microphoneSsrc } = offer;
  const microphoneSsrcs =
    microphoneSsrc === undefined
      ? []
      : [{ id: microphoneSsrc, attribute: 'cname', value: 'client' }];
  return write({
    version: 0,
    name: '-',
    origin: {
      username: '-',
      sessionId: 0,
      sessionVersion: 0,
      netType: 'IN',
      ipVer: 4,
      address: '0.0.0.0',
    },
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: mids.join(' ') }],
    setup: 'actpass',
    iceUfrag,
    icePwd,
    fingerprint,
    media: mids.map((mid, index) => ({
      type: 'audio',
      port: 9,
      protocol: 'UDP/TLS/RTP/SAVPF',
      payloads: String(opusPayloadType),
      rtp: [{ payload: opusPayloadType, codec: 'opus', rate: OPUS_CLOCK_RATE_HZ, encoding: 2 }],
      fmtp: [],
      mid,
      direction: index === 0 ? 'sendrecv' : 'recvonly',
      ssrcs: index === 0 ? microphoneSsrcs : [],
    })),
  });
}
