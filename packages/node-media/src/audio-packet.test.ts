import { assert, property, uint8Array } from 'fast-check';
import { expect, it } from 'vitest';
import { RtcpRrPacket, RtpHeader, RtpPacket } from 'werift-rtp';
import { parseOpusPacket, parseRtpPacket, serializeRtpPacket } from './audio-packet';

const PAYLOAD = Buffer.from('audio');
const STREAM = { payloadType: 111, ssrc: 0xfedc_ba98 };
const FIELDS = { ...STREAM, sequenceNumber: 0xfffe, timestamp: 0xffff_fffe, marker: true };
const LEVEL_EXTENSION_ID = 3;
/** The voice activity flag, and a level of -30 dB. */
const LEVEL_EXTENSION = { id: LEVEL_EXTENSION_ID, payload: Buffer.from([0x80 | 30]) };
/** Its value looks like the start of the level extension. */
const OTHER_EXTENSION = { id: 2, payload: Buffer.alloc(3, LEVEL_EXTENSION_ID << 4) };

/** werift-rtp is the reference implementation. */
function createData(fields = {}, payload = PAYLOAD) {
  return new RtpPacket(new RtpHeader({ ...FIELDS, ...fields }), payload).serialize();
}

it.each([true, false])('serializes a packet with marker=%s', (marker) => {
  const actual = serializeRtpPacket({ ...FIELDS, marker, payload: PAYLOAD }, STREAM);

  expect(actual).toEqual(createData({ marker }));
});

it.each([
  ['a fixed header', {}],
  ['contributing sources', { csrc: [1, 2] }],
  ['padding', { padding: true, paddingSize: 3 }],
  ['a one-byte extension', { extensions: [OTHER_EXTENSION] }],
  ['a two-byte extension', { extensions: [OTHER_EXTENSION], extensionProfile: 0x1000 }],
])('parses a packet with %s', (_description, fields) => {
  const actual = parseRtpPacket(createData(fields), LEVEL_EXTENSION_ID);

  expect(actual).toEqual({ ...FIELDS, payload: PAYLOAD });
});

it('finds the audio level after a contributing source and another extension', () => {
  const data = createData({ csrc: [1], extensions: [OTHER_EXTENSION, LEVEL_EXTENSION] });

  expect(parseRtpPacket(data, LEVEL_EXTENSION_ID).levelDecibels).toBe(-30);
});

it.each([
  ['another version', createData({ version: 1 })],
  ['a truncated header', createData().subarray(0, 11)],
  ['more padding than payload', createData({ padding: true, paddingSize: 1 }).fill(7, 12)],
])('refuses a packet with %s', (_description, data) => {
  expect(parseRtpPacket(data)).toBeNull();
});

it.each([
  ['another codec', createData({ payloadType: 0 })],
  ['only padding', createData({ padding: true, paddingSize: 4 }, Buffer.alloc(0))],
  ['an RTCP report', Buffer.concat([new RtcpRrPacket({ ssrc: 1 }).serialize(), PAYLOAD])],
])('finds no Opus in a packet with %s', (_description, data) => {
  expect(parseOpusPacket(data, { opusPayloadType: STREAM.payloadType })).toBeNull();
});

it('does not throw for any bytes after the start of an extension', () => {
  const prefix = createData({ extensions: [OTHER_EXTENSION, LEVEL_EXTENSION] }).subarray(0, 16);

  const isParsed = property(uint8Array(), (bytes) => {
    expect(() => parseRtpPacket(Buffer.concat([prefix, bytes]), LEVEL_EXTENSION_ID)).not.toThrow();
  });
  assert(isParsed, { seed: 1 });
});
