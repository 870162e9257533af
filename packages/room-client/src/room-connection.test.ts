import { NetworkError } from '@all-one/common';
import { ROOM_CONNECT_TIMEOUT_MS } from '@all-one/protocol';
import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it, vi } from 'vitest';
import { ROOM_IDLE_TIMEOUT_MS, RoomConnection } from './room-connection';

function createConnection() {
  const clock = new FakeClock(0);
  const socket = { send: vi.fn(), close: vi.fn() };
  const peer = { createOffer: async () => 'offer', close: vi.fn() };
  const openSocket = vi.fn(() => socket);
  const createPeer = vi.fn(() => peer);
  const onDisconnect = vi.fn();
  const connection = new RoomConnection({
    access: { mode: 'call', url: 'ws://127.0.0.1', token: 'token', iceServers: [] },
    clock,
    network: { openSocket },
    webRtc: { createPeer },
    onEvent: vi.fn(),
    onDisconnect,
  });
  return {
    connection,
    clock,
    socket,
    peer,
    openSocket,
    onDisconnect,
    receiveFrame: (frame) => openSocket.mock.lastCall[1].onFrame(JSON.stringify(frame)),
    dropSocket: () => openSocket.mock.lastCall[1].onClose(1006),
    dropPeer: () => createPeer.mock.lastCall[0].onDisconnect(),
  };
}

async function openConnection() {
  const fixture = createConnection();
  const result = fixture.connection.open();
  fixture.receiveFrame({ type: 'participants', participants: [] });
  await result;
  return fixture;
}

it('times out while opening, although heartbeats arrive', async () => {
  const { connection, clock, receiveFrame } = createConnection();
  const result = connection.open();

  clock.advanceTime(ROOM_CONNECT_TIMEOUT_MS - 1);
  receiveFrame({ type: 'heartbeat' });
  clock.advanceTime(1);

  await expect(result).rejects.toThrow(NetworkError);
});

it('reports a failure while opening only through open', async () => {
  const { connection, dropSocket, onDisconnect } = createConnection();
  const result = connection.open();

  dropSocket();

  await expect(result).rejects.toThrow(NetworkError);
  expect(onDisconnect).not.toHaveBeenCalled();
});

it('opens no socket after close', async () => {
  const { connection, openSocket } = createConnection();
  connection.close();

  await expect(connection.open()).rejects.toThrow(NetworkError);

  expect(openSocket).not.toHaveBeenCalled();
});

it.each([
  ['the socket closes', ({ dropSocket }) => dropSocket()],
  ['the peer connection fails', ({ dropPeer }) => dropPeer()],
  ['heartbeats stop', ({ clock }) => clock.advanceTime(ROOM_IDLE_TIMEOUT_MS)],
])('closes both parts and reports one disconnect when %s', async (_description, causeFailure) => {
  const fixture = await openConnection();

  causeFailure(fixture);

  expect(fixture.socket.close).toHaveBeenCalledOnce();
  expect(fixture.peer.close).toHaveBeenCalledOnce();
  expect(fixture.onDisconnect).toHaveBeenCalledOnce();
});

it('stays open while heartbeats arrive', async () => {
  const { connection, clock, receiveFrame } = await openConnection();

  clock.advanceTime(ROOM_IDLE_TIMEOUT_MS - 1);
  receiveFrame({ type: 'heartbeat' });
  clock.advanceTime(ROOM_IDLE_TIMEOUT_MS - 1);

  expect(connection.isOpen()).toBe(true);
});

it('reports no disconnect after close', async () => {
  const { connection, dropSocket, onDisconnect } = await openConnection();

  connection.close();
  dropSocket();

  expect(onDisconnect).not.toHaveBeenCalled();
});
