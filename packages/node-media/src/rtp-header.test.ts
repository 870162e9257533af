import { expect, it } from 'vitest';
import { hasValidRtpHeaderSize } from './rtp-header';

function createPacket(extensionWordCount: number, sizeBytes: number) {
  const header = Buffer.from('906f00010000000100000001bede0000', 'hex');
  header.writeUInt16BE(extensionWordCount, 14);
  return Buffer.concat([header], sizeBytes);
}

it('accepts a header whose extension fits in the packet', () => {
  expect(hasValidRtpHeaderSize(createPacket(2, 24))).toBe(true);
});

it.each([
  ['extends past the packet', createPacket(2, 23)],
  ['is truncated', createPacket(0, 15)],
  ['fits but is 1 KiB long', createPacket(256, 1400)],
])('refuses a header whose extension %s', (_description, packet) => {
  expect(hasValidRtpHeaderSize(packet)).toBe(false);
});
