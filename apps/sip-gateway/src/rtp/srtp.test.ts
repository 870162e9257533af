import { expect, it } from 'vitest';
import { RtcpRrPacket, RtpHeader, RtpPacket } from 'werift-rtp';
import { REPLAY_WINDOW_SIZE } from './replay-window';
import { KEYING_MATERIAL_BYTES, SrtpReceiver, SrtpSender } from './srtp';

const KEYING_MATERIAL = Buffer.alloc(KEYING_MATERIAL_BYTES, 7);

/** Each packet's payload is its index. */
function encryptPackets(indexes: number[]) {
  const sender = new SrtpSender(KEYING_MATERIAL);
  return indexes.map((index) => {
    const header = new RtpHeader({ ssrc: 1, sequenceNumber: index & 0xffff });
    return sender.encryptRtp(new RtpPacket(header, Buffer.from(String(index))));
  });
}

function decryptPackets(packets: Buffer[], receiver = new SrtpReceiver(KEYING_MATERIAL)) {
  return packets.map((data) => Number(RtpPacket.deSerialize(receiver.decryptRtp(data)).payload));
}

it('decrypts packets that are reordered or lost across a wrap-around', () => {
  const indexes = [65_000, 65_537, 65_535, 90_000, 120_000, 140_000];

  expect(decryptPackets(encryptPackets(indexes))).toEqual(indexes);
});

it.each([
  ['within the window', [5, 6]],
  ['from before the window', [5, 5 + REPLAY_WINDOW_SIZE]],
  ['from half a cycle ago', [5, 20_000, 40_000]],
])('refuses a replay %s', (_description, indexes) => {
  const receiver = new SrtpReceiver(KEYING_MATERIAL);
  const packets = encryptPackets(indexes);
  decryptPackets(packets, receiver);

  expect(() => receiver.decryptRtp(packets[0])).toThrow();
});

it('refuses a forged packet, and does not move the window for it', () => {
  const receiver = new SrtpReceiver(KEYING_MATERIAL);
  const [first, second, forged] = encryptPackets([1, 2, 1000]);
  forged[12] ^= 1;

  expect(() => decryptPackets([first, forged], receiver)).toThrow('authenticate');
  expect(decryptPackets([second], receiver)).toEqual([2]);
});

it('decrypts a report once', () => {
  const receiver = new SrtpReceiver(KEYING_MATERIAL);
  const report = new RtcpRrPacket({ ssrc: 1 }).serialize();
  const data = new SrtpSender(KEYING_MATERIAL).encryptRtcp(report);

  expect(receiver.decryptRtcp(data)).toEqual(report);
  expect(() => receiver.decryptRtcp(data)).toThrow('replay');
});
