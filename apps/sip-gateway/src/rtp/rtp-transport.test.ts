import { EventEmitter } from 'node:events';
import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it, vi } from 'vitest';
import { RtpHeader, RtpPacket } from 'werift-rtp';
import { createCallAddresses } from '../access/call-addresses';
import { MAX_PACKETS_PER_SECOND, RtpTransport } from './rtp-transport';
import { KEYING_MATERIAL_BYTES } from './srtp';

const PHONE_ADDRESS = { address: '192.0.2.1', port: 4000 };
const CRYPTO = { tag: 1, keyingMaterial: Buffer.alloc(KEYING_MATERIAL_BYTES, 7) };
const PACKET = new RtpPacket(new RtpHeader(), Buffer.alloc(160));

/** The sockets are fakes, so nothing reaches the network. */
function createTransport(crypto?: typeof CRYPTO) {
  const rtpSocket = Object.assign(new EventEmitter(), { send: vi.fn() });
  const onRtp = vi.fn();
  const transport = new RtpTransport({
    clock: new FakeClock(0),
    sockets: { rtpSocket, rtcpSocket: new EventEmitter() },
    addresses: createCallAddresses(['192.0.2.0/24'], PHONE_ADDRESS.address, []),
    localKeyingMaterial: Buffer.alloc(KEYING_MATERIAL_BYTES),
    onRtp,
  });
  transport.setRemoteAudio({ rtpAddress: PHONE_ADDRESS, rtcpAddress: PHONE_ADDRESS, crypto });
  const receivePacket = (source) => rtpSocket.emit('message', PACKET.serialize(), source);
  return { transport, rtpSocket, onRtp, receivePacket };
}

it.each([
  ['a packet from an unlisted address', undefined, { address: '198.51.100.1', port: 4000 }],
  ['an unencrypted packet in an encrypted call', CRYPTO, PHONE_ADDRESS],
])('drops %s', (_description, crypto, source) => {
  const { onRtp, receivePacket } = createTransport(crypto);

  receivePacket(source);

  expect(onRtp).not.toHaveBeenCalled();
});

it('does not latch onto the source of a packet that fails authentication', () => {
  const { transport, rtpSocket, receivePacket } = createTransport(CRYPTO);
  receivePacket({ address: '192.0.2.9', port: 5000 });

  transport.sendRtp(PACKET);

  const { port, address } = PHONE_ADDRESS;
  expect(rtpSocket.send).toHaveBeenCalledExactlyOnceWith(expect.any(Buffer), port, address);
});

it('drops the packets past MAX_PACKETS_PER_SECOND', () => {
  const { onRtp, receivePacket } = createTransport();

  Array.from({ length: MAX_PACKETS_PER_SECOND + 1 }, () => receivePacket(PHONE_ADDRESS));

  expect(onRtp).toHaveBeenCalledTimes(MAX_PACKETS_PER_SECOND);
});
