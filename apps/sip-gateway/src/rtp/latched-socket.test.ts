import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it } from 'vitest';
import { createCallAddresses } from '../access/call-addresses';
import { LatchedSocket, RELATCH_DELAY_MS } from './latched-socket';

const SIGNALLED = { address: '192.0.2.1', port: 4000 };
const LATCHED = { address: '192.0.2.2', port: 5000 };

function createSocket(clock = new FakeClock(0)) {
  const addresses = createCallAddresses(['192.0.2.0/24'], SIGNALLED.address, []);
  const socket = new LatchedSocket(null, addresses, clock);
  socket.resetAddress(SIGNALLED);
  return socket;
}

it.each([
  ['192.0.2.9', true],
  ['198.51.100.1', false],
])('before latching, accepts %s: %s', (address, expected) => {
  expect(createSocket().isAcceptedSource({ address, port: 4000 })).toBe(expected);
});

it('refuses a signalled address that is not listed', () => {
  const socket = createSocket();
  const unlistedAddress = { address: '198.51.100.1', port: 4000 };

  socket.resetAddress(unlistedAddress);

  expect(socket.isAcceptedSource(unlistedAddress)).toBe(false);
});

it.each([
  ['accepts the signalled address', SIGNALLED, 0, true],
  ['refuses another port while the latched one is active', { ...LATCHED, port: 1 }, 0, false],
  [
    'accepts another port once the latched one is idle',
    { ...LATCHED, port: 1 },
    RELATCH_DELAY_MS,
    true,
  ],
  ['refuses another listed address', { ...LATCHED, address: '192.0.2.9' }, RELATCH_DELAY_MS, false],
])('after latching, %s', (_description, source, idleMs, expected) => {
  const clock = new FakeClock(0);
  const socket = createSocket(clock);
  socket.latchSource(LATCHED);

  clock.advanceTime(idleMs);

  expect(socket.isAcceptedSource(source)).toBe(expected);
});
