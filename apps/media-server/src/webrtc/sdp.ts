import { isIPv6 } from 'node:net';
import { ApiError } from '@all-one/protocol';
import { parse, write } from 'sdp-transform';
import { RTP_EXTENSION_URI } from 'werift-rtp';

export interface Offer {
  sdp: string;
  /** The media id of each track, in order. */
  mids: string[];
  opusPayloadType: number;
  /** The id of the RFC 6464 header extension, if the client offers it. */
  audioLevelExtensionId: number | undefined;
}

/** Validates a client's offer, which must have `trackCount` audio sections with Opus. */
export function parseOffer(offerSdp: string, trackCount: number): Offer {
  const description = parse(offerSdp);
  const sections = description.media;
  const mids = sections.filter((section) => section.type === 'audio').map(({ mid }) => String(mid));
  if (sections.length !== trackCount || new Set(mids).size !== trackCount) {
    throw new ApiError(
      'invalid_request',
      `offerSdp must have ${trackCount} audio sections with distinct mids`,
    );
  }

  const opus = sections[0]?.rtp.find(({ codec }) => String(codec).toLowerCase() === 'opus');
  if (!opus) throw new ApiError('invalid_request', 'offerSdp does not offer Opus');
  const audioLevel = sections[0]?.ext?.find(
    ({ uri }) => uri === RTP_EXTENSION_URI.audioLevelIndication,
  );

  // The client's address is learned from its connectivity checks. Its own candidates would make
  // this server send packets to any address that the client names.
  for (const section of [description, ...sections])
    Object.assign(section, { candidates: [], invalid: [] });
  return {
    sdp: write(description),
    mids,
    opusPayloadType: opus.payload,
    audioLevelExtensionId: audioLevel?.value,
  };
}

/** Replaces the answer's local candidates with the public address of a server behind 1:1 NAT. */
export function announceAddress(answerSdp: string, ip: string): string {
  const description = parse(answerSdp);
  for (const section of description.media) {
    section.connection = { version: isIPv6(ip) ? 6 : 4, ip };
    section.candidates = section.candidates?.slice(0, 1).map((candidate) => ({ ...candidate, ip }));
  }
  return write(description);
}
