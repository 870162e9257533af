import { expect, it, onTestFinished } from 'vitest';
import { PortPool } from './port-pool';

/** Two pairs, outside the ranges of the development gateway and of other tests. */
const createPool = () => new PortPool('127.0.0.1', 11_001, 11_005);

async function openPort(pool: PortPool) {
  const sockets = await pool.openSockets();
  onTestFinished(() => sockets?.close());
  return sockets?.rtpSocket.address().port;
}

it('allocates even ports until none is free', async () => {
  const pool = createPool();

  const ports = [await openPort(pool), await openPort(pool), await openPort(pool)];

  expect(ports.sort()).toEqual([11_002, 11_004, undefined]);
});

it('reuses a released port last', async () => {
  const pool = createPool();
  const sockets = await pool.openSockets();
  const { port } = sockets.rtpSocket.address();
  sockets.close();

  const ports = [await openPort(pool), await openPort(pool)];

  expect(ports[1]).toBe(port);
});

it('skips a port that another process uses', async () => {
  const usedPort = await openPort(createPool());
  const pool = createPool();

  const ports = [usedPort, await openPort(pool), await openPort(pool)];

  expect(ports.sort()).toEqual([11_002, 11_004, undefined]);
});
