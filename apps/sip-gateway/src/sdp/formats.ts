import type { CodecName } from '../audio/codecs';

export const EVENT_FORMAT_NAME = 'TELEPHONE-EVENT';

/** An RTP payload format. */
export interface Format<Name = CodecName | typeof EVENT_FORMAT_NAME> {
  name: Name;
  payloadType: number;
  clockRateHz: number;
}

/** An SDP may list these without an rtpmap line. */
export const STATIC_FORMATS: Format[] = [
  { name: 'PCMU', payloadType: 0, clockRateHz: 8000 },
  { name: 'PCMA', payloadType: 8, clockRateHz: 8000 },
];

/** In order of preference, with the payload types of the gateway's own offer. */
export const SUPPORTED_FORMATS: Format[] = [
  { name: 'OPUS', payloadType: 111, clockRateHz: 48_000 },
  ...STATIC_FORMATS,
  { name: EVENT_FORMAT_NAME, payloadType: 101, clockRateHz: 8000 },
  { name: EVENT_FORMAT_NAME, payloadType: 110, clockRateHz: 48_000 },
];

export function isAudioFormat(format: Format): format is Format<CodecName> {
  return format.name !== EVENT_FORMAT_NAME;
}
